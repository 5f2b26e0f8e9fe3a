import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants';
import { SinkingPressable } from './SinkingPressable';

export interface TapProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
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

/** react-native-web answers the space bar only on buttons. */
function spaceBar(role: TapProps['role'], press: () => void): object | undefined {
  if (Platform.OS !== 'web' || role === 'button' || role === 'link') return undefined;
  return {
    onKeyDown: (event: { key: string; repeat: boolean; preventDefault: () => void }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}

/** The one pressable. */
export function Tap({
  label,
  onPress,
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
      {...spaceBar(role, press)}
      disabled={inert}
      testID={testID}
      onPress={press}
      style={[
        { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
        style,
        disabled && { opacity: 0.5 },
      ]}
    >
      {children}
    </SinkingPressable>
  );
}
