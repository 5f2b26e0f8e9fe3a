import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  MAX_TEXT_SCALE,
  palette,
  radius,
  space,
  TOUCH_TARGET,
  typeScale,
  type IconName,
} from '@/constants';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface FrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above and the error or hint below any input. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  style,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Txt variant="small" bold>
          {label}
        </Txt>
      )}
      {children}
      {error ? (
        <Txt role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </Txt>
      ) : hint ? (
        <Txt variant="small" color="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

interface Props extends FrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Inside the box, after the text: a unit or a button. */
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  icon,
  right,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, style }}>
      <View
        style={[
          styles.box,
          hideLabel && styles.bare,
          focused && styles.focused,
          Boolean(error) && styles.wrong,
          Boolean(error) && focused && styles.wrongRing,
        ]}
      >
        {icon && <Icon name={icon} color={palette.brand} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall]}
        />
        {typeof right === 'string' ? (
          <Txt color="muted" style={styles.unit}>
            {right}
          </Txt>
        ) : (
          right
        )}
      </View>
    </FieldFrame>
  );
}

const INSET = space.sm + space.xs;

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: INSET,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  bare: { backgroundColor: palette.card },
  focused: {
    borderColor: palette.brand,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.brand}`,
  },
  wrong: { borderColor: palette.error },
  wrongRing: { boxShadow: `0 0 0 1px ${palette.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: INSET,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    // The box shows the focus, so the browser's ring would double it.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // When a browser scrolls to the field, its label and its error come too.
    ...Platform.select({ web: { scrollMarginBlock: space.xxl } as object }),
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  unit: { paddingRight: INSET },
});
