import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { PRESSED, useStillness } from './motion';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

export interface SinkingProps extends Pick<
  PressableProps,
  'role' | 'accessibilityHint' | 'testID'
> {
  'aria-label': string;
  'aria-expanded'?: boolean;
  'aria-busy'?: boolean;
  disabled: boolean;
  onPress: () => void;
  onPressIn: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Sinks under the finger, or fades where the user wants less motion. */
export function SinkingPressable({ style, onPressIn, ...pressable }: SinkingProps): ReactElement {
  const [depth] = useState(() => new Animated.Value(0));
  const still = useStillness();
  const springTo = (toValue: number): void =>
    Animated.spring(depth, { toValue, speed: 40, useNativeDriver: true }).start();
  const down = (to: number): Animated.AnimatedInterpolation<number> =>
    depth.interpolate({ inputRange: [0, 1], outputRange: [1, to] });

  return (
    <SpringPressable
      {...pressable}
      onPressIn={() => {
        springTo(1);
        onPressIn?.();
      }}
      onPressOut={() => springTo(0)}
      style={[
        still
          ? { opacity: down(PRESSED.opacity) }
          : { transform: [{ scale: down(PRESSED.scale) }] },
        style,
      ]}
    />
  );
}
