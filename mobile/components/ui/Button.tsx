import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, TOUCH_TARGET, type ColorName, type IconName } from '@/constants';
import { useOnline } from '@/hooks/useOnline';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const KINDS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  secondary: { ground: 'brandHalo', ink: 'brandDark' },
  danger: { ground: 'error', ink: 'onBrand' },
  caution: { ground: 'errorTint', ink: 'error' },
  quiet: { ground: 'clear', ink: 'brand' },
} as const satisfies Record<string, { ground: ColorName; ink: ColorName }>;

interface Props extends Omit<TapProps, 'children' | 'selected'> {
  variant?: keyof typeof KINDS;
  icon?: IconName;
  /** A 44-high pill in place of the 52-high block. */
  compact?: boolean;
  /** For a control that writes: it is disabled while the app is offline. */
  needsConnection?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  compact,
  needsConnection,
  style,
  ...tap
}: Props): ReactElement {
  const waits = !useOnline() && needsConnection;
  const glyph = waits && !compact ? 'cloud-off-outline' : icon;
  const { ground, ink } = KINDS[variant];
  return (
    <Tap
      {...tap}
      disabled={tap.disabled || waits}
      hint={waits ? 'Needs a connection' : tap.hint}
      style={[styles.block, compact && styles.pill, { backgroundColor: palette[ground] }, style]}
    >
      {tap.busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        glyph && <Icon name={glyph} color={palette[ink]} />
      )}
      <Txt variant={compact ? 'body' : 'heading'} color={ink} bold center style={styles.label}>
        {tap.label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  pill: { minHeight: TOUCH_TARGET, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
