import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MapFrame } from './MapFrame';
import type { MapArea } from './scene';

interface AreaMapProps extends MapArea {
  /** For screen readers: `Approximate area around Neukölln`. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A still picture of an approximate area. Nothing marks its centre, which is nobody's home. */
export function AreaMap({ centre, radiusKm, label, style }: AreaMapProps): ReactNode {
  return (
    <MapFrame
      label={label}
      style={[{ height: 180 }, style]}
      frame={{ centre, radiusKm: radiusKm * 1.15 }}
      circle={{ centre, radiusKm }}
      interactive={false}
    />
  );
}
