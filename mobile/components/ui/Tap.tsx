import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants';
import { SinkingPressable } from './SinkingPressable';

export interface TapProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Called as the finger lands, which may yet turn out to be a scroll. */
  onPressIn?: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** Whether it is chosen. Exposed as the state that its role has: checked, selected or pressed. */
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  busy?: boolean;
  hint?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function choiceState(role: TapProps['role'], selected: boolean | undefined): object {
  if (role === 'checkbox' || role === 'radio' || role === 'switch') {
    return { 'aria-checked': selected ?? false };
  }
  return role === 'button' && Platform.OS === 'web'
    ? { 'aria-pressed': selected }
    : { 'aria-selected': selected };
}

/** The one pressable. */
export function Tap({
  label,
  onPress,
  onPressIn,
  role = 'button',
  selected,
  expanded,
  disabled,
  busy,
  hint,
  testID,
  style,
  children,
}: TapProps): ReactElement {
  const inert = Boolean(disabled || busy);

  const press = (): void => {
    if (inert) return;
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };

  return (
    <SinkingPressable
      role={role}
      aria-label={label}
      aria-expanded={expanded}
      aria-busy={busy}
      accessibilityHint={hint}
      {...choiceState(role, selected)}
      disabled={inert}
      testID={testID}
      onPress={press}
      onPressIn={onPressIn}
      style={[styles.target, style, disabled && styles.disabled]}
    >
      {children}
    </SinkingPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.5 },
});
