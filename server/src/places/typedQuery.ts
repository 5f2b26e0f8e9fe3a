import type { Named, PlaceTable } from './table';
import { foldedWords } from './words';

/** A town comes at the end of an address, so words before these are dropped. */
const MAX_WORDS = 24;
const MAX_AREA_WORDS = 10;

/** A place can be qualified by a larger city this close: `Camden Town, London`. */
export const CITY_REACH_KM = 40;
/** log10 of the population from which a place counts as such a city. */
export const CITY_SIZE = 4.5;

export const PART_BREAK = /[,;\n，、،]/;
const ZIP_PLUS_FOUR = /\b(\d{5})\s*[-–]\s*\d{4}\b/g;

/** Words that follow a name and agree with where the place lies. */
export interface Qualified {
  /** The index of the first word that does not. */
  end: number;
  byCountryCode: boolean;
}

/** What someone typed, as folded words, with the look-ups on runs of them cached. */
export class TypedQuery {
  readonly words: string[];
  private readonly partStarts: boolean[];
  private readonly table: PlaceTable;
  private readonly runs: string[][];
  private readonly names = new Map<string, Named[]>();
  private readonly cities = new Map<string, number[]>();

  constructor(table: PlaceTable, text: string) {
    const words = text
      .replace(ZIP_PLUS_FOUR, '$1')
      .split(PART_BREAK)
      .flatMap((part) => foldedWords(part).map((word, index) => ({ word, first: index === 0 })))
      .slice(-MAX_WORDS);
    this.table = table;
    this.words = words.map(({ word }) => word);
    this.partStarts = words.map(({ first }) => first);
    this.runs = this.words.map((_, start) => {
      let run = '';
      return this.words.slice(start).map((word) => (run += word));
    });
  }

  get length(): number {
    return this.words.length;
  }

  word(index: number): string {
    return this.words[index] ?? '';
  }

  /** Whether a comma, or an end of the text, comes just before this word. */
  breaksAt(index: number): boolean {
    return this.partStarts[index] ?? true;
  }

  /** The index after the last word of the comma-separated part that holds `index`. */
  partEnd(index: number): number {
    const next = this.partStarts.indexOf(true, index + 1);
    return next < 0 ? this.length : next;
  }

  key(start: number, end = this.length): string {
    return this.runs[start]?.[end - start - 1] ?? '';
  }

  named(start: number, end = this.length): Named[] {
    const key = this.key(start, end);
    const found = this.names.get(key) ?? this.table.named(key);
    this.names.set(key, found);
    return found;
  }

  /** Reads on from `start` while the words name a city, county, region or country around `row`. */
  qualify(row: number, start: number, skip?: (word: string) => boolean): Qualified {
    const areaKeys = this.table.areaKeys(row);
    const countryCode = this.table.countryCode(row).toLowerCase();
    const result = { end: start, byCountryCode: false };
    while (result.end < this.length) {
      const at = result.end;
      let end = Math.min(this.partEnd(at), at + MAX_AREA_WORDS);
      while (end > at && !areaKeys.includes(this.key(at, end)) && !this.isCityOf(row, at, end)) {
        end--;
      }
      if (end === at && !skip?.(this.word(at))) break;
      result.byCountryCode ||= this.key(at, end) === countryCode;
      result.end = Math.max(end, at + 1);
    }
    return result;
  }

  /** Whether the words from `start` on are an unfinished name of an area around `row`. */
  beginsAreaOf(row: number, start: number): boolean {
    const rest = this.key(start);
    return this.table.areaKeys(row).some((key) => key.startsWith(rest));
  }

  private isCityOf(row: number, start: number, end: number): boolean {
    const { table } = this;
    const key = this.key(start, end);
    const cities =
      this.cities.get(key) ??
      this.named(start, end).flatMap((city) => (table.size(city.row) >= CITY_SIZE ? city.row : []));
    this.cities.set(key, cities);
    return cities.some(
      (city) =>
        table.size(city) > table.size(row) &&
        table.kmBetween(city, table.point(row)) <= CITY_REACH_KM,
    );
  }
}
