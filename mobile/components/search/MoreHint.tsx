import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { palette, radius, shadow, space } from '@/constants';

const FADE = [`${palette.page}00`, palette.page] as const;

/** Marks the edge past which a row goes on. Touches pass through it to the tiles. */
export function MoreHint(): ReactNode {
  return (
    <LinearGradient
      testID="more-hint"
      colors={FADE}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0 }}
      style={styles.edge}
    >
      <View style={styles.disc}>
        <Icon name="chevron-right" color={palette.brand} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: space.xl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xxs,
    pointerEvents: 'none',
  },
  disc: { borderRadius: radius.pill, backgroundColor: palette.card, ...shadow.raised },
});
