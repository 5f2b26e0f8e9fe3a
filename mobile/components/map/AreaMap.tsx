import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Txt } from '@/components/ui';
import { palette, radius, shadow, space } from '@/constants';
import { MapFrame } from './MapFrame';
import type { MapArea } from './scene';

interface AreaMapProps extends MapArea {
  areaLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A still picture of an approximate area. It has a name and no pin, as it shows no home. */
export function AreaMap({ centre, radiusKm, areaLabel, style }: AreaMapProps): ReactNode {
  return (
    <MapFrame
      label={`Approximate area around ${areaLabel}`}
      style={[{ height: 180 }, style]}
      frame={{ centre, radiusKm: radiusKm * 1.15 }}
      circle={{ centre, radiusKm }}
      interactive={false}
    >
      <View aria-hidden style={styles.middle}>
        <Txt variant="small" bold color="brandDark" numberOfLines={1} style={styles.name}>
          {areaLabel}
        </Txt>
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    pointerEvents: 'none',
  },
  name: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.card,
    ...shadow.card,
  },
});
