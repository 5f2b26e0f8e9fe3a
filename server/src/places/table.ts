import { type GeoPoint, haversineKm } from '@nearpaw/domain';
import { type Columns, DEGREE, type Lists, type Packed, stringReader } from './format';
import { chordOf, unitVector, type Vector } from './sphere';

/** One name of one place. */
export interface Named {
  row: number;
  /** False for translations, old names, nicknames and codes, which are noisy. */
  own: boolean;
}

/** Sorts after every character of a key. */
const PAST_KEYS = '~';

/** The first index below `length` that `isBefore` rejects, in a sorted list. */
function lowerBound(length: number, isBefore: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Reads the packed gazetteer by row, by name and by position. */
export class PlaceTable {
  readonly name: (row: number) => string;
  private readonly key: (index: number) => string;
  private readonly labelOfArea: (area: number) => string;
  private readonly keysOfArea: (area: number) => string;
  private readonly columns: Columns;
  private readonly lists: Lists;
  private readonly regionKeys: Set<string>;

  constructor({ columns, lists }: Packed) {
    this.columns = columns;
    this.lists = lists;
    this.regionKeys = new Set(lists.regionKeys);
    this.name = stringReader(columns.nameText, columns.nameEnds);
    this.key = stringReader(columns.keyText, columns.keyEnds);
    this.labelOfArea = stringReader(columns.areaLabelText, columns.areaLabelEnds);
    this.keysOfArea = stringReader(columns.areaKeysText, columns.areaKeysEnds);
  }

  point(row: number): GeoPoint {
    const { lat, lng } = this.columns;
    return { lat: (lat[row] ?? 0) / DEGREE, lng: (lng[row] ?? 0) / DEGREE };
  }

  /** log10 of the population. */
  size(row: number): number {
    return this.columns.size[row] ?? 0;
  }

  isPostcode(row: number): boolean {
    return this.columns.postcode[row] !== 0;
  }

  /** Empty for postcodes and the places that came without one. */
  timeZone(row: number): string {
    return this.lists.zones[this.columns.zone[row] ?? 0] ?? '';
  }

  countryCode(row: number): string {
    return this.lists.countries[this.columns.country[row] ?? 0] ?? '';
  }

  label(row: number): string {
    const area = this.labelOfArea(this.columns.area[row] ?? 0);
    const postcode = String(this.columns.postcode[row]).padStart(5, '0');
    const rest = this.isPostcode(row) ? area.replace(',', ` ${postcode},`) : area;
    return `${this.name(row)}, ${rest}`;
  }

  /** The keys of the county, region and country that a place lies in. */
  areaKeys(row: number): string[] {
    return this.keysOfArea(this.columns.area[row] ?? 0).split(' ');
  }

  isRegionKey(key: string): boolean {
    return this.regionKeys.has(key);
  }

  kmBetween(row: number, point: GeoPoint): number {
    return haversineKm(this.point(row), point);
  }

  chord(row: number, from: Vector): number {
    const { xyz } = this.columns;
    const x = (xyz[row * 3] ?? 0) - from[0];
    const y = (xyz[row * 3 + 1] ?? 0) - from[1];
    const z = (xyz[row * 3 + 2] ?? 0) - from[2];
    return Math.sqrt(x * x + y * y + z * z);
  }

  /** The places that have exactly this name. */
  named(key: string): Named[] {
    const found: Named[] = [];
    this.eachKeyBetween(key, `${key} `, (row, own) => found.push({ row, own }));
    return found;
  }

  /** One letter starts some 100,000 names, so these are visited and not collected. */
  eachStartingWith(prefix: string, visit: (row: number, own: boolean) => void): void {
    this.eachKeyBetween(prefix, prefix + PAST_KEYS, visit);
  }

  /** The nearest town or neighbourhood, of those that `accepts` lets through. */
  nearest(point: GeoPoint, accepts: (row: number) => boolean = () => true): number {
    const from = unitVector(point);
    let best = { row: 0, chord: Infinity };
    this.sweep(point, (row) => {
      const chord = this.chord(row, from);
      if (chord < best.chord && accepts(row)) best = { row, chord };
      return best.chord;
    });
    return best.row;
  }

  /** The towns and neighbourhoods within `km`, nearest first. */
  within(point: GeoPoint, km: number): number[] {
    const [from, reach] = [unitVector(point), chordOf(km)];
    const rows: number[] = [];
    this.sweep(point, (row) => {
      if (this.chord(row, from) <= reach) rows.push(row);
      return reach;
    });
    return rows.sort((a, b) => this.chord(a, from) - this.chord(b, from));
  }

  /**
   * Visits towns northwards and southwards of a point, until latitude alone puts them beyond the
   * chord that `visit` returns. Longitude plays no part, so poles and the antimeridian are ordinary.
   */
  private sweep(point: GeoPoint, visit: (row: number) => number): void {
    const { lat } = this.columns;
    const origin = point.lat * DEGREE;
    let north = lowerBound(lat.length, (row) => (lat[row] ?? 0) < origin);
    let south = north - 1;
    let [reach, maxGap] = [Infinity, Infinity];
    while (south >= 0 || north < lat.length) {
      const northGap = north < lat.length ? (lat[north] ?? 0) - origin : Infinity;
      const southGap = south >= 0 ? origin - (lat[south] ?? 0) : Infinity;
      if (Math.min(northGap, southGap) > maxGap) return;
      const row = northGap < southGap ? north++ : south--;
      const next = this.isPostcode(row) ? reach : visit(row);
      if (next !== reach) {
        reach = next;
        maxGap = (Math.asin(Math.min(1, reach / 2)) * 360 * DEGREE) / Math.PI + 1;
      }
    }
  }

  private eachKeyBetween(
    from: string,
    to: string,
    visit: (row: number, own: boolean) => void,
  ): void {
    const { keyTarget } = this.columns;
    const end = lowerBound(keyTarget.length, (index) => this.key(index) < to);
    for (let at = lowerBound(end, (index) => this.key(index) < from); at < end; at++) {
      const target = keyTarget[at] ?? 0;
      visit(target >>> 1, (target & 1) === 1);
    }
  }
}
