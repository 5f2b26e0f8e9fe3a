import { z } from 'zod';
import { accept, reading, refuse } from './fields';

export const EARTH_RADIUS_KM = 6371.0088;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

/** About 500 m of latitude. Stored points depend on it, so it never changes. */
const GRID_DEGREES = 0.0045;

export const pointReply = z.object({ lat: z.number(), lng: z.number() });
export type GeoPoint = z.output<typeof pointReply>;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(a: GeoPoint, b: GeoPoint): number {
  const h =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

const toMicrodegree = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/**
 * The centre of the grid cell that holds a position. Rows have fewer cells towards the poles,
 * so that a cell is about 500 m wide everywhere.
 */
export function publicPoint({ lat, lng }: GeoPoint): GeoPoint {
  const rows = Math.round(180 / GRID_DEGREES);
  const row = Math.min(rows - 1, Math.floor((lat + 90) / GRID_DEGREES));
  const centreLat = (row + 0.5) * GRID_DEGREES - 90;
  const cells = Math.max(1, Math.round((360 * Math.cos(toRadians(centreLat))) / GRID_DEGREES));
  const cell = Math.floor(((lng + 180) / 360) * cells) % cells;
  return { lat: toMicrodegree(centreLat), lng: toMicrodegree(((cell + 0.5) / cells) * 360 - 180) };
}

/** A decimal number, given as a number or as text with a point or a comma. */
function decimalField(label: string, min: number, max: number): z.ZodType<number, number | string> {
  const message = `${label} must be a number from ${min} to ${max}.`;
  return z.union([z.number(), z.string()], message).transform(
    reading((input) => {
      const text = String(input).trim().replace(',', '.');
      const value = /^[-+.\de]+$/i.test(text) ? Number(text) : NaN;
      return value >= min && value <= max ? accept(value) : refuse(message);
    }),
  );
}

export const latField = decimalField('Latitude', -90, 90);
export const lngField = decimalField('Longitude', -180, 180);
export const searchRadiusField = decimalField('The radius in km', MIN_RADIUS_KM, MAX_RADIUS_KM);
