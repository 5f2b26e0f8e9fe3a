import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { PRESSED, useStillness } from './motion';
import type { SinkingProps } from './SinkingPressable';

/** In CSS, since in a browser `Animated` renders again for every frame. */
export function SinkingPressable({ style, ...pressable }: SinkingProps): ReactElement {
  const down = useStillness() ? styles.faded : styles.sunk;
  return (
    <Pressable {...pressable} style={({ pressed }) => [styles.eased, pressed && down, style]} />
  );
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform', transitionDuration: '100ms' } as ViewStyle,
  sunk: { transform: [{ scale: PRESSED.scale }] },
  faded: { opacity: PRESSED.opacity },
});
