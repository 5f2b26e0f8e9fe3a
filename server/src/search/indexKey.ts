import type { GeoPoint } from '@nearpaw/domain';
import { bandOf, stripsAround, type Strip } from './sphere';

/*
 * Where a row lies in the index, and which ranges of it a search reads.
 *
 * Each tier of service radius has its own run of bands, so a wide search skips the faraway
 * caregivers who don't travel. A row is also found in a tier wider than its own, and with its
 * longitude unrounded, which is how release 0.1.0 stored them all.
 *
 * Stored rows depend on these values. A new tier goes at the end, and is narrower than the rest.
 */
const TIERS_KM = [Infinity, 10, 5];
const BANDS_PER_TIER = 4000;

/**
 * Equal keys lie in the table's order, so a scan of them seldom changes page in the visibility map.
 * A power of two, which a `real` holds exactly.
 */
const STEPS_PER_DEGREE = 128;

const stepOf = (lng: number): number => Math.floor(lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export function indexKeyOf(
  point: GeoPoint,
  serviceRadiusKm: number,
): { band: number; lng: number } {
  const tier = TIERS_KM.findLastIndex((km) => km >= serviceRadiusKm);
  return { band: bandOf(point.lat) + tier * BANDS_PER_TIER, lng: stepOf(point.lng) };
}

/** Disjoint ranges that hold everyone within both `radiusKm` and their own service radius. */
export const stripsToRead = (centre: GeoPoint, radiusKm: number): Strip[] =>
  TIERS_KM.flatMap((km, tier) =>
    stripsAround(centre, Math.min(km, radiusKm)).map(({ band, west, east }) => ({
      band: band + tier * BANDS_PER_TIER,
      west: stepOf(west),
      east,
    })),
  );
