import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants';
import { Emblem } from './Emblem';

/** The red count on the top right corner of its parent, whose label must say the number too. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Emblem
        text={count > 99 ? '99+' : String(count)}
        variant="tiny"
        color="onBrand"
        bold
        maxFontSizeMultiplier={1.3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.error,
  },
});
