import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants';
import { Txt } from './Txt';

export function StatusPill({
  label,
  tone = 'brand',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const { ink, ground } = tones[tone];
  return (
    // The row keeps the pill at its own width in a column, and centred in a row.
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: ground }]}>
        <Txt variant="tiny" bold style={[styles.label, { color: ink }]}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radius.pill },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
