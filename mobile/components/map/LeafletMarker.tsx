import { divIcon, marker as newMarker, type LatLng, type Map as Leaflet } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface LeafletMarkerProps {
  map: Leaflet;
  lat: number;
  lng: number;
  layer: number;
  onPress?: () => void;
  onDrop?: (at: LatLng) => void;
  children: ReactNode;
}

/** React fills the icon, so its text is never parsed as HTML and keeps focus as it changes. */
export function LeafletMarker(props: LeafletMarkerProps): ReactNode {
  const { map, lat, lng, layer, onPress, onDrop, children } = props;
  const [{ element, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: 'map-marker', iconSize: [0, 0] });
    const options = { icon, keyboard: false, draggable: Boolean(onDrop), autoPan: true };
    return { element: html, marker: newMarker([lat, lng], options) };
  });
  const pressed = useEffectEvent(() => onPress?.());
  const dropped = useEffectEvent(() => onDrop?.(marker.getLatLng()));

  useEffect(() => {
    const events = { click: () => pressed(), dragend: () => dropped() };
    marker.on(events).addTo(map);
    return () => void marker.off(events).remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(layer * 10_000);
  }, [marker, lat, lng, layer]);

  return createPortal(children, element);
}
