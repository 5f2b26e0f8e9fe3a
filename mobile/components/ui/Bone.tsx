import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, radius, space } from '@/constants';
import { Card } from './Card';
import { Pulse } from './Pulse';

interface Props {
  width?: DimensionValue;
  height?: number;
  rounding?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block in the place of content that is loading. */
export function Bone({
  width = '100%',
  height = 14,
  rounding = radius.sm,
  style,
}: Props): ReactElement {
  return (
    <Pulse
      style={[{ width, height, borderRadius: rounding, backgroundColor: palette.line }, style]}
    />
  );
}

/** Bones in the shape of a list of row cards. */
export function BoneRows({ count = 3 }: { count?: number }): ReactElement {
  return (
    <View style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Bone width={44} height={44} rounding={radius.md} />
          <View style={styles.lines}>
            <Bone width="55%" />
            <Bone width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
