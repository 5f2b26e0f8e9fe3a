import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, type IconName } from '@/constants';
import { Icon } from './Icon';

function glyph(fill: number): IconName {
  if (fill >= 0.75) return 'star';
  return fill >= 0.25 ? 'star-half-full' : 'star-outline';
}

/** A rating out of five, to the nearest half star. */
export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
      style={{ flexDirection: 'row' }}
    >
      {[0, 1, 2, 3, 4].map((before) => (
        <Icon key={before} name={glyph(rating - before)} size={size} color={palette.star} />
      ))}
    </View>
  );
}
