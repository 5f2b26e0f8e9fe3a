import { EARTH_RADIUS_KM, toRadians, type GeoPoint } from '@nearpaw/domain';

/** Stored rows depend on it. */
const BAND_DEGREES = 0.05;

/** Strips are a metre generous, so that rounding can't drop a caregiver at their edge. */
const MARGIN_KM = 0.001;

const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const bandOf = (lat: number): number => Math.floor(lat / BAND_DEGREES);

/** PostgreSQL raises an error when a product underflows. */
const flushTiny = (value: number): number => (Math.abs(value) < 1e-20 ? 0 : value);

export function unitVector({ lat, lng }: GeoPoint): { x: number; y: number; z: number } {
  const across = Math.cos(toRadians(lat));
  return {
    x: flushTiny(across * Math.cos(toRadians(lng))),
    y: flushTiny(across * Math.sin(toRadians(lng))),
    z: flushTiny(Math.sin(toRadians(lat))),
  };
}

/** Two unit vectors are within `km` when their dot product is at least this. */
export const reachOf = (km: number): number => Math.cos(km / EARTH_RADIUS_KM);

/** One range of the index: a band of latitude, between two longitudes. */
export interface Strip {
  band: number;
  west: number;
  east: number;
}

function splitAtAntimeridian({ band, west, east }: Strip): Strip[] {
  if (east - west > 359) return [{ band, west: -180, east: 180 }];
  const strips = [{ band, west, east }];
  if (west <= -180) strips.push({ band, west: west + 360, east: 180 });
  if (east >= 180) strips.push({ band, west: -180, east: east - 360 });
  return strips;
}

/** Disjoint strips that cover a circle, each only as wide as the circle is in its band. */
export function stripsAround(centre: GeoPoint, radiusKm: number): Strip[] {
  const reach = reachOf(radiusKm + MARGIN_KM);
  const sinLat = Math.sin(toRadians(centre.lat));
  const cosLat = Math.cos(toRadians(centre.lat));
  // A circle spans the most longitude poleward of its centre, or at the pole if it holds one.
  const widestLat = toDegrees(Math.asin(clamp(sinLat / reach, -1, 1)));
  const halfHeight = toDegrees((radiusKm + MARGIN_KM) / EARTH_RADIUS_KM);
  const lastBand = bandOf(Math.min(90, centre.lat + halfHeight));

  const strips: Strip[] = [];
  for (let band = bandOf(Math.max(-90, centre.lat - halfHeight)); band <= lastBand; band++) {
    const lat = toRadians(clamp(widestLat, band * BAND_DEGREES, (band + 1) * BAND_DEGREES));
    const cosine = (reach - sinLat * Math.sin(lat)) / (cosLat * Math.cos(lat));
    const halfWidth = toDegrees(Math.acos(clamp(cosine, -1, 1)));
    if (halfWidth === 0) continue;
    const [west, east] = [centre.lng - halfWidth, centre.lng + halfWidth];
    strips.push(...splitAtAntimeridian({ band, west, east }));
  }
  return strips;
}
