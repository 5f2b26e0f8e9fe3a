import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, space, type IconName } from '@/constants';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shows icons alone; the labels are still spoken. */
  iconsOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  iconsOnly,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'brand' : 'muted';
        return (
          <Tap
            key={option.value}
            role="tab"
            label={option.label}
            selected={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={18} color={palette[ink]} />}
              {!iconsOnly && (
                <Txt variant="small" color={ink} bold center>
                  {option.label}
                </Txt>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: palette.track,
  },
  target: { flexGrow: 1, padding: space.xxs + 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md - space.xxs,
    borderWidth: 1,
    borderColor: palette.clear,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.card },
});
