import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/ui';
import { palette, radius, shadow, space, TOUCH_TARGET } from '@/constants';
import type { DrawnPin } from './scene';

interface Props {
  pin: DrawnPin;
  /** By VoiceOver. Touches go to the marker that holds the pill. */
  onActivate: () => void;
}

/** A price pin on iOS. `leafletLook.css` draws the same one elsewhere. */
export function PricePill({ pin, onActivate }: Props): ReactNode {
  return (
    <View
      accessible
      role="button"
      aria-label={pin.label}
      aria-selected={pin.selected}
      onAccessibilityTap={onActivate}
      style={styles.target}
    >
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
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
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
