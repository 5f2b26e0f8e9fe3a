import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { brandGradient, palette, radius } from '@/constants';

/** The diagonal green gradient with its two faint circles. */
export function BrandGround({ style, children, ...view }: ViewProps): ReactElement {
  return (
    <LinearGradient
      {...view}
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.ground, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.circles]}>
        <View style={[styles.circle, styles.large]} />
        <View style={[styles.circle, styles.small]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden' },
  // Clipped by themselves: as overflow of the ground, a browser could scroll the content by them.
  circles: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: palette.watermark,
  },
  large: { width: 176, height: 176, top: -88, right: -32 },
  small: { width: 112, height: 112, bottom: -56, left: -24 },
});
