import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space, TOUCH_TARGET, type IconName } from '@/constants';
import { Icon } from './Icon';
import { LeanView } from './lean';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon?: IconName;
  /** What a screen reader says, where the label alone is not enough. */
  spoken?: string;
  /** Adds a cross, which is a button of its own. */
  onRemove?: () => void;
}

export function Chip({ icon, spoken, onRemove, label, ...tap }: Props): ReactElement {
  const ink = tap.selected ? 'onBrand' : 'text';
  return (
    <LeanView style={styles.chip}>
      <LeanView style={[styles.pill, tap.selected && styles.chosen]} />
      <Tap {...tap} label={spoken ?? label} style={[styles.body, onRemove && styles.beforeCross]}>
        {icon && (
          <Icon name={icon} size={16} color={tap.selected ? palette.onBrand : palette.brand} />
        )}
        <Txt variant="small" color={ink} bold style={styles.label}>
          {label}
        </Txt>
      </Tap>
      {onRemove && (
        <Tap label={`Remove ${spoken ?? label}`} onPress={onRemove} style={styles.cross}>
          <Icon name="close-circle" size={18} color={palette[ink]} />
        </Tap>
      )}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  // Drawn shorter than the target that it marks.
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
  body: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md - space.xxs,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  beforeCross: { paddingRight: 0 },
  cross: {
    width: TOUCH_TARGET,
    marginLeft: -space.sm,
    paddingLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
