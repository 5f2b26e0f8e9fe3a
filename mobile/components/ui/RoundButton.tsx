import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, TOUCH_TARGET, type IconName } from '@/constants';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  count?: number;
  /** What it sits on: the gradient, a light ground or a picture. */
  on?: 'brand' | 'light' | 'photo';
}

export function RoundButton({
  icon,
  count = 0,
  on = 'brand',
  label,
  style,
  ...tap
}: Props): ReactElement {
  return (
    <Tap
      {...tap}
      label={count > 0 ? `${label}, ${count} new` : label}
      style={[styles.round, styles[on], style]}
    >
      <Icon name={icon} size={22} color={on === 'light' ? palette.brand : palette.onBrand} />
      <CountBadge count={count} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  brand: { backgroundColor: palette.watermark, borderWidth: 1, borderColor: palette.glassEdge },
  light: { backgroundColor: palette.brandTint },
  photo: { backgroundColor: palette.scrim },
});
