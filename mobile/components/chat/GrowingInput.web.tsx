import type { ReactElement } from 'react';
import { TextInput, type TextStyle } from 'react-native';
import type { GrowingInputProps } from './GrowingInput';

const GROWS = { fieldSizing: 'content' } as TextStyle;
/** What Safari reports for the Enter that picks a word in an input method. */
const COMPOSING_KEY_CODE = 229;

export function GrowingInput({ onEnter, style, ...input }: GrowingInputProps): ReactElement {
  return (
    <TextInput
      {...input}
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      style={[style, GROWS]}
      onKeyPress={(event) => {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
        if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING_KEY_CODE) return;
        event.preventDefault();
        onEnter();
      }}
    />
  );
}
