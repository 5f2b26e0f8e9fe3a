import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, unit }: Props): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Txt bold style={styles.label}>
        {label}
      </Txt>
      <View style={styles.controls}>
        <RoundButton
          on="light"
          icon="minus"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Txt aria-live="polite" variant="heading" center style={styles.value}>
          {unit ? `${value} ${unit}` : value}
        </Txt>
        <RoundButton
          on="light"
          icon="plus"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { minWidth: space.xl },
});
