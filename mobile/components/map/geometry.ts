import type { GeoPoint } from '@nearpaw/domain';
import type { MapArea } from './scene';

export const KM_PER_DEGREE = 111.195;

/** Room around a framed circle, as a factor of its radius. */
const FRAME_MARGIN = 1.12;

const MAX_SCALE_BAR_PIXELS = 88;

/** The same meridian, within half a turn of `near`: -179 beside 179 is 181. */
export const lngNear = (lng: number, near: number): number =>
  lng - 360 * Math.round((lng - near) / 360);

export const kmPerDegreeEast = (lat: number): number =>
  KM_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

export const samePoint = (a: GeoPoint, b: GeoPoint): boolean => a.lat === b.lat && a.lng === b.lng;

/** Degrees from the centre of a view to its edges, for an area to fit. */
export function reachOf({ centre, radiusKm }: MapArea): GeoPoint {
  const km = radiusKm * FRAME_MARGIN;
  return { lat: km / KM_PER_DEGREE, lng: km / kmPerDegreeEast(centre.lat) };
}

/** The longest round distance that fits a scale bar. */
export function scaleBarFor(kmPerPixel: number): { text: string; width: number } {
  const mostMetres = kmPerPixel * 1000 * MAX_SCALE_BAR_PIXELS;
  const power = 10 ** Math.floor(Math.log10(mostMetres));
  const metres = power * ([5, 2].find((step) => step * power <= mostMetres) ?? 1);
  return {
    text: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
    width: metres / 1000 / kmPerPixel,
  };
}
