import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { PULSE, useStillness } from './motion';

/** In CSS, since in a browser `Animated` renders again for every frame, also out of view. */
export function Pulse({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[!useStillness() && styles.pulsing, style]} />;
}

const styles = StyleSheet.create({
  pulsing: {
    animationKeyframes: [{ from: { opacity: 1 }, to: { opacity: PULSE.opacity } }],
    animationDuration: `${PULSE.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
