import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { haversineKm, type GeoPoint } from '@nearpaw/domain';
import { MapFrame } from './MapFrame';
import { drawStack, stackPins, type PricePin } from './pinStacks';

interface ResultsMapProps {
  centre: GeoPoint;
  radiusKm: number;
  pins: PricePin[];
  selectedId?: string | null;
  /** Null for a tap beside the pins. */
  onSelect: (id: string | null) => void;
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

/** Search results as price pins. Pins that would cover each other stack, and presses cycle. */
export function ResultsMap(props: ResultsMapProps): ReactNode {
  const { centre, radiusKm, pins, selectedId, onSelect, style } = props;
  const farthestKm = Math.max(1, ...pins.map(({ point }) => haversineKm(centre, point)));

  return (
    <MapFrame
      label={`Map of caregivers within ${radiusKm} km`}
      style={[{ flex: 1 }, style]}
      frame={{ centre, radiusKm: pins.length > 0 ? Math.ceil(farthestKm) : radiusKm }}
      circle={{ centre, radiusKm }}
      centreMark="dot"
      pinsAt={(scale) => stackPins(pins, scale).map((stack) => drawStack(stack, selectedId))}
      interactive
      onPinPress={onSelect}
      onPoint={() => onSelect(null)}
    />
  );
}
