import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { lngNear, reachOf } from './geometry';
import type { MapScene } from './scene';

const ZOOMS = { minZoom: 3, maxZoom: 18 };

/** Keeps a selected pin clear of the edges, and of the card that opens at the map's foot. */
const CLEARANCE: L.PanInsideOptions = { paddingTopLeft: [48, 48], paddingBottomRight: [48, 176] };

const wantsMotion = (): boolean => !matchMedia('(prefers-reduced-motion: reduce)').matches;

function newMap(element: HTMLElement, interactive: boolean): L.Map {
  const animated = wantsMotion();
  const map = L.map(element, {
    ...ZOOMS,
    zoomSnap: 0.1,
    attributionControl: false,
    zoomControl: false,
    // A ResizeObserver follows the element instead, which also changes size without the window.
    trackResize: false,
    // Leaflet's zoom animation throws if the map is removed before it ends.
    zoomAnimation: false,
    fadeAnimation: animated,
    inertia: animated,
    boxZoom: false,
    doubleClickZoom: interactive,
    dragging: interactive,
    keyboard: interactive,
    scrollWheelZoom: interactive,
    touchZoom: interactive,
  });
  L.gridLayer({ className: 'map-ground' }).addTo(map);
  if (interactive) L.control.zoom({ position: 'topright' }).addTo(map);
  return map;
}

function kmPerPixel(map: L.Map): number {
  const centre = map.getCenter();
  return map.distance(centre, map.unproject(map.project(centre).add([1, 0]))) / 1000;
}

/** Keeps a Leaflet map's view, tiles and circle in step with a scene. */
export function useLeaflet(host: RefObject<HTMLElement | null>, scene: MapScene): L.Map | null {
  const { frame, circle, interactive, tileUrl } = scene;
  const [map, setMap] = useState<L.Map | null>(null);

  const fit = useEffectEvent((target: L.Map) => {
    const { lat, lng } = frame.centre;
    const reach = reachOf(frame);
    const corner = (side: number): L.LatLngTuple => [
      lat + side * reach.lat,
      lng + side * reach.lng,
    ];
    target.fitBounds([corner(-1), corner(1)], { animate: false });
  });
  const scaled = useEffectEvent((target: L.Map) => scene.onScale(kmPerPixel(target)));
  const tapped = useEffectEvent(({ lat, lng }: L.LatLng) => scene.onPoint?.({ lat, lng }));

  useEffect(() => {
    const element = host.current;
    if (!element) return;
    const created = newMap(element, interactive);
    created.on({ zoomend: () => scaled(created), click: ({ latlng }) => tapped(latlng) });
    let framed = false;
    // A hidden tab has no size, so the first fit waits for one.
    const observer = new ResizeObserver(() => {
      if (element.clientHeight === 0) return;
      created.invalidateSize();
      if (!framed || !interactive) fit(created);
      framed = true;
      setMap(created);
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, [host, interactive]);

  useEffect(() => {
    if (map) fit(map);
  }, [map, frame.centre.lat, frame.centre.lng, frame.radiusKm]);

  useEffect(() => {
    if (!map || !tileUrl) return;
    // A token restricted to one site needs the origin. The path and its search stay private.
    const options = { ...ZOOMS, zIndex: 2, referrerPolicy: 'strict-origin' } as const;
    const tiles = L.tileLayer(tileUrl, options).addTo(map);
    return () => void tiles.remove();
  }, [map, tileUrl]);

  const circleLng = lngNear(circle.centre.lng, frame.centre.lng);
  useEffect(() => {
    if (!map) return;
    const options = { radius: circle.radiusKm * 1000, className: 'map-circle', interactive: false };
    const drawn = L.circle([circle.centre.lat, circleLng], options).addTo(map);
    return () => void drawn.remove();
  }, [map, circle.centre.lat, circleLng, circle.radiusKm]);

  const selected = scene.pins.find((pin) => pin.selected)?.point;
  const selectedLat = selected?.lat;
  const selectedLng = selected && lngNear(selected.lng, frame.centre.lng);
  useEffect(() => {
    if (selectedLat === undefined || selectedLng === undefined) return;
    map?.panInside([selectedLat, selectedLng], { ...CLEARANCE, animate: wantsMotion() });
  }, [map, selectedLat, selectedLng]);

  return map;
}
