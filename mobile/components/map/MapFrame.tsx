import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Txt } from '@/components/ui';
import { palette, radius, space } from '@/constants';
import { useServerInfo } from '@/hooks/useServerInfo';
import { scaleBarFor } from './geometry';
import { MapSurface } from './MapSurface';
import type { MapScene } from './scene';
import { TileCredit } from './TileCredit';
import { tileUrlFor } from './tiles';

interface MapFrameProps extends Omit<MapScene, 'tileUrl' | 'onScale' | 'pins'> {
  label: string;
  /** Which pins fit side by side depends on the zoom. */
  pinsAt?: (kmPerPixel: number) => MapScene['pins'];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What every map has around its platform's surface: tiles, their credit and a scale bar. */
export function MapFrame({ label, pinsAt, style, children, ...scene }: MapFrameProps): ReactNode {
  const token = useServerInfo().data?.mapboxToken;
  const [kmPerPixel, setKmPerPixel] = useState<number>();
  const bar = kmPerPixel ? scaleBarFor(kmPerPixel) : undefined;

  return (
    <View role="group" aria-label={label} style={[styles.frame, style]}>
      <View style={[styles.surface, !scene.interactive && styles.untouchable]}>
        <MapSurface
          {...scene}
          pins={kmPerPixel && pinsAt ? pinsAt(kmPerPixel) : []}
          tileUrl={token ? tileUrlFor(token) : null}
          onScale={setKmPerPixel}
        />
      </View>
      {children}
      {bar && (
        <View aria-hidden style={[styles.scale, { top: token ? space.xl : space.sm }]}>
          <Txt variant="tiny" color="muted">
            {bar.text}
          </Txt>
          <View style={[styles.bar, { width: bar.width }]} />
        </View>
      )}
      {token ? <TileCredit /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  surface: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  scale: { position: 'absolute', left: space.sm + space.xs, pointerEvents: 'none' },
  bar: { height: space.xs, borderWidth: 1, borderTopWidth: 0, borderColor: palette.muted },
});
