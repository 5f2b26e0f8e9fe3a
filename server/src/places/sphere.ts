import { EARTH_RADIUS_KM, type GeoPoint, toRadians } from '@nearpaw/domain';

export type Vector = readonly [x: number, y: number, z: number];

export function unitVector({ lat, lng }: GeoPoint): Vector {
  const ring = Math.cos(toRadians(lat));
  return [
    ring * Math.cos(toRadians(lng)),
    ring * Math.sin(toRadians(lng)),
    Math.sin(toRadians(lat)),
  ];
}

/** The straight line between two unit vectors that lie `km` apart on the ground. */
export const chordOf = (km: number): number =>
  2 * Math.sin(Math.min(Math.PI, km / EARTH_RADIUS_KM) / 2);
