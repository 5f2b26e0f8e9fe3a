import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap, Txt } from '@/components/ui';
import { palette, radius, shadow, space } from '@/constants';
import type { DrawnPin } from './scene';

/** A price pin on iOS. `leafletLook.css` draws the same one elsewhere. */
export function PricePill({ pin, onPress }: { pin: DrawnPin; onPress: () => void }): ReactNode {
  return (
    <Tap label={pin.label} selected={pin.selected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, pin.selected && styles.selected]}>
        <Txt variant="small" bold color={pin.selected ? 'onBrand' : 'text'}>
          {pin.text}
        </Txt>
        {pin.badge && (
          <Txt variant="tiny" bold color="brandDark" style={styles.badge}>
            {pin.badge}
          </Txt>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
  selected: { backgroundColor: palette.brand },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: palette.brandTint,
  },
});
