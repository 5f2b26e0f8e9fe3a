import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { messageTextField } from '@nearpaw/domain';
import { useDiscardGuard } from '@/components/shell';
import { FieldFrame, Icon, Tap, Txt } from '@/components/ui';
import { MAX_TEXT_SCALE, palette, radius, space, TOUCH_TARGET, typeScale } from '@/constants';
import { GrowingInput } from './GrowingInput';

interface Props {
  /** The other person has deleted their account. */
  closed: boolean;
  onSend: (text: string) => void;
}

export function SendBox({ closed, onSend }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const blank = typed.trim() === '';
  const checked = messageTextField.safeParse(typed);
  const error = blank ? undefined : checked.error?.issues[0]?.message;
  useDiscardGuard(!blank);

  const send = (): void => {
    if (!checked.success) return;
    onSend(checked.data);
    setTyped('');
    input.current?.focus();
  };

  // Words that were being typed as the thread closed stay in reach.
  if (closed && blank) {
    return (
      <Txt variant="small" color="muted" center>
        This person has deleted their account, so you can’t write to them.
      </Txt>
    );
  }
  return (
    <FieldFrame label="Message" hideLabel error={error}>
      <View style={styles.row}>
        <GrowingInput
          ref={input}
          aria-label="Your message"
          aria-invalid={Boolean(error)}
          placeholder="Message"
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          value={typed}
          onChangeText={setTyped}
          onEnter={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && styles.focused, Boolean(error) && styles.wrong]}
        />
        <Tap label="Send" disabled={!checked.success} onPress={send} style={styles.send}>
          <Icon name="send" color={palette.onBrand} />
        </Tap>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET * 3,
    paddingHorizontal: space.md,
    paddingTop: space.sm + space.xxs,
    paddingBottom: space.sm + space.xxs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
    color: palette.text,
    ...typeScale.body,
  },
  focused: { borderColor: palette.brand, outlineColor: palette.brand },
  wrong: { borderColor: palette.error, outlineColor: palette.error },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.brand,
  },
});
