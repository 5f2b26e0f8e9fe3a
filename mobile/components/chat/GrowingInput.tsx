import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface GrowingInputProps extends TextInputProps {
  /** Called in a browser only: on a phone, Return starts a new line. */
  onEnter: () => void;
  ref?: Ref<TextInput>;
}

export function GrowingInput({ onEnter, ...input }: GrowingInputProps): ReactElement {
  return <TextInput {...input} multiline />;
}
