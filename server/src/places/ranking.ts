import { EARTH_RADIUS_KM, type GeoPoint } from '@nearpaw/domain';
import { unitVector, type Vector } from './sphere';
import type { Named, PlaceTable } from './table';

/** Scores count in powers of ten of population: one point is worth ten times the people. */
export const BONUS = {
  /** The name, then its region, country or city: `Paris TX`. */
  qualified: 200,
  exact: 100,
  /** The whole query is the place's own label. */
  label: 20,
  ownName: 1,
  /** The start of a foreign name is weaker evidence than the whole of one. */
  ownPrefix: 1.75,
  /** `Salem, IN` means Indiana before India. */
  countryCode: -4,
};

export const nameBonus = (own: boolean, byCountryCode = false): number =>
  (own ? BONUS.ownName : 0) + (byCountryCode ? BONUS.countryCode : 0);

/** log10 of the population from which a city is known by a code, or outranks a region's name. */
export const METROPOLIS_SIZE = 5.7;

/**
 * Very short other names are mostly airport codes and stumps of transliteration, which would crowd
 * out what is being typed. They count for the likes of `NYC` and `LA` only.
 */
export const isTelling = (table: PlaceTable, key: string, { row, own }: Named): boolean =>
  own || key.length > 3 || (key.length > 1 && table.size(row) >= METROPOLIS_SIZE);

/** Nearness is worth this much on the spot, and half of it at HALF_NEAR_KM. */
const NEAR_BONUS = 3;
const HALF_NEAR_KM = 100;

const MAX_RESULTS = 8;

/** Keeps the best few of the rows offered, with no two labels alike. */
export class Ranking {
  private readonly table: PlaceTable;
  private readonly near: Vector | undefined;
  private best: { row: number; label: string; score: number }[] = [];
  private floor = -Infinity;

  constructor(table: PlaceTable, near: GeoPoint | undefined) {
    this.table = table;
    this.near = near && unitVector(near);
  }

  offer(row: number, bonus: number): void {
    let score = bonus + this.table.size(row);
    if (this.near && score + NEAR_BONUS > this.floor) {
      const km = this.table.chord(row, this.near) * EARTH_RADIUS_KM;
      score += NEAR_BONUS / (1 + km / HALF_NEAR_KM);
    }
    if (score <= this.floor) return;

    const label = this.table.label(row);
    if (this.best.some((held) => held.label === label && held.score >= score)) return;
    this.best = [...this.best.filter((held) => held.label !== label), { row, label, score }]
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_RESULTS);
    this.floor = this.best[MAX_RESULTS - 1]?.score ?? -Infinity;
  }

  rows(): number[] {
    return this.best.map(({ row }) => row);
  }
}
