import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  MAX_PINNED_TEXT_SCALE,
  OUTDATED_OPACITY,
  palette,
  radius,
  shadow,
  space,
  tones,
  type IconName,
  type Tint,
} from '@/constants';
import { Icon } from './Icon';
import { LeanView } from './lean';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  tint?: Tint;
  /** In place of the icon, such as a pet's photo. */
  picture?: ReactNode;
  count?: number;
  /** Fades a count that is about to be replaced. */
  countOutdated?: boolean;
  /** What a screen reader says; by default the label and the count. */
  spoken?: string;
}

export function Tile({
  icon,
  tint = tones.brand,
  picture,
  count,
  countOutdated,
  label,
  spoken,
  role = 'checkbox',
  style,
  ...tap
}: Props): ReactElement {
  const { selected } = tap;
  const said = spoken ?? (count === undefined ? label : `${label}, ${count}`);
  const ink = count === 0 ? 'muted' : 'text';
  const shown = count === 0 ? tones.neutral : tint;
  return (
    <Tap {...tap} role={role} label={said} style={[styles.tile, selected && styles.on, style]}>
      <LeanView style={[styles.disc, { backgroundColor: selected ? palette.glass : shown.ground }]}>
        {picture ?? <Icon name={icon} color={selected ? palette.onBrand : shown.ink} />}
      </LeanView>
      <Txt variant="tiny" color={selected ? 'onBrand' : ink} bold numberOfLines={1}>
        {label}
      </Txt>
      {count !== undefined && (
        <Txt
          variant="tiny"
          color={count === 0 ? 'muted' : 'brandDark'}
          bold
          center
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          style={[styles.count, countOutdated && styles.outdated]}
        >
          {count > 999 ? '999+' : count}
        </Txt>
      )}
      {selected && (
        <LeanView style={styles.tick}>
          <Icon name="check" size={14} color={palette.onBrand} />
        </LeanView>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 64,

    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs + space.xxs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  on: { backgroundColor: palette.brand },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  count: {
    position: 'absolute',
    top: space.xxs,
    right: space.xxs,
    minWidth: 18,
    overflow: 'hidden',
    paddingHorizontal: space.xxs + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  outdated: { opacity: OUTDATED_OPACITY },
  tick: { position: 'absolute', left: space.xs, top: space.xs },
});
