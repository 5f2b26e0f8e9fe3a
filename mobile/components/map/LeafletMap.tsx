'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletLook.css';
import type { DOMProps } from 'expo/dom';
import { useRef, type CSSProperties, type ReactNode } from 'react';
import { palette } from '@/constants/palette';
import { lngNear } from './geometry';
import { LeafletMarker } from './LeafletMarker';
import type { MapScene } from './scene';
import { useLeaflet } from './useLeaflet';

const TOKENS = {
  '--brand': palette.brand,
  '--dark': palette.brandDark,
  '--tint': palette.brandTint,
  '--ground': palette.page,
  '--card': palette.card,
  '--text': palette.text,
} as CSSProperties;

/** The map in a browser, and on Android as a DOM component, which must be a default export. */
export default function LeafletMap(scene: MapScene & { dom?: DOMProps }): ReactNode {
  const { frame, circle, centreMark, pins, onPinPress, onPoint } = scene;
  const host = useRef<HTMLDivElement>(null);
  const map = useLeaflet(host, scene);

  return (
    <div className="map-host" style={TOKENS}>
      <div ref={host} />
      {map && centreMark && (
        <LeafletMarker
          map={map}
          lat={circle.centre.lat}
          lng={lngNear(circle.centre.lng, frame.centre.lng)}
          layer={0}
          onDrop={centreMark === 'handle' ? ({ lat, lng }) => onPoint?.({ lat, lng }) : undefined}
        >
          <span className={`map-${centreMark}`} />
        </LeafletMarker>
      )}
      {map &&
        pins.map(({ key, selects, point, text, badge, label, selected }) => (
          <LeafletMarker
            key={key}
            map={map}
            lat={point.lat}
            lng={lngNear(point.lng, frame.centre.lng)}
            layer={selected ? 2 : 1}
            onPress={() => onPinPress?.(selects)}
          >
            <button type="button" className="map-pin" aria-label={label} aria-pressed={selected}>
              <span className="map-price">
                {text}
                {badge && <span className="map-badge">{badge}</span>}
              </span>
            </button>
          </LeafletMarker>
        ))}
    </div>
  );
}
