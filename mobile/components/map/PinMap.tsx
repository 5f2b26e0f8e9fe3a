import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { GeoPoint } from '@nearpaw/domain';
import { lngNear, samePoint } from './geometry';
import { MapFrame } from './MapFrame';

interface PinMapProps {
  point: GeoPoint;
  radiusKm: number;
  onMove: (point: GeoPoint) => void;
  style?: StyleProp<ViewStyle>;
}

/** One pin and its radius. A tap or a drag moves the pin, and the view stays where it is. */
export function PinMap({ point, radiusKm, onMove, style }: PinMapProps): ReactNode {
  const [frame, setFrame] = useState({ centre: point, radiusKm });
  const [placed, setPlaced] = useState(point);

  // Only a change from outside, such as a looked-up town, frames the view again.
  if (!samePoint(point, placed) || radiusKm !== frame.radiusKm) {
    setPlaced(point);
    setFrame({ centre: point, radiusKm });
  }

  function move({ lat, lng }: GeoPoint): void {
    const moved = { lat, lng: lngNear(lng, 0) };
    setPlaced(moved);
    onMove(moved);
  }

  return (
    <MapFrame
      label={`Your service area, ${radiusKm} km around the pin. Tap or drag to move the pin.`}
      style={[{ height: 260 }, style]}
      frame={frame}
      circle={{ centre: point, radiusKm }}
      centreMark="handle"
      interactive
      onPoint={move}
    />
  );
}
