import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants';
import { NATIVE_DRIVER, useStillness } from './motion';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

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
  const [depth] = useState(() => new Animated.Value(0));
  const still = useStillness();
  const inert = Boolean(disabled || busy);

  const springTo = (toValue: number): void =>
    Animated.spring(depth, { toValue, speed: 40, useNativeDriver: NATIVE_DRIVER }).start();
  const down = (to: number): Animated.AnimatedInterpolation<number> =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [1, to] });

  const press = (): void => {
    if (inert) return;
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };

  return (
    <SpringPressable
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
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      style={[
        { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
        style,
        still ? { opacity: down(0.7) } : { transform: [{ scale: down(0.96) }] },
        disabled && { opacity: 0.5 },
      ]}
    >
      {children}
    </SpringPressable>
  );
}
