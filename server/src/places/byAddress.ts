import { offerStartingWith } from './byName';
import { BONUS, isTelling, METROPOLIS_SIZE, nameBonus, type Ranking } from './ranking';
import type { Named, PlaceTable } from './table';
import { CITY_REACH_KM, type TypedQuery } from './typedQuery';
import { nameKey } from './words';

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Streets are often named after towns: `Oxford Street`, `rue de Rivoli`. */
const ENDS_STREET = wordSet(
  'street st road rd avenue ave av lane ln drive dr way boulevard blvd court ct place pl square sq ' +
    'terrace close crescent highway hwy parkway strasse str weg platz allee apt unit suite flat floor',
);
const BEGINS_STREET = wordSet(
  'rue via viale piazza calle carrer avenida rua ulica de du des del della di da do la',
);

const COMPOUND_STREET = /(strasse|str|straat|gasse|weg|platz|allee|gatan|gade|veien)$/;

/** A town and all that follows it fit in this many words. */
const MAX_TAIL_WORDS = 12;

const hasDigit = (word: string): boolean => /\d/.test(word);
const isHouseNumber = (word: string): boolean => /^\d{1,4}[a-z]?$/.test(word);

/** One way to read some of an address as a town. */
export interface TownReading extends Named {
  start: number;
  /** The index of the first word after the town that says nothing true about it. */
  end: number;
  byCountryCode: boolean;
}

function mayStartTown(query: TypedQuery, start: number): boolean {
  const [before, word] = [query.word(start - 1), query.word(start)];
  if (hasDigit(word)) return false;
  if (query.breaksAt(start)) return true;
  if (BEGINS_STREET.has(before) || (start === 1 && /^\d{1,3}[a-z]?$/.test(before))) return false;
  // `St` opens `St Louis` only once the street is over.
  return !ENDS_STREET.has(word) || ENDS_STREET.has(before) || /^\d+$/.test(before);
}

function readTown(
  table: PlaceTable,
  query: TypedQuery,
  start: number,
  nameEnd: number,
): TownReading[] {
  const key = query.key(start, nameEnd);
  if (ENDS_STREET.has(key)) return [];
  const standsAlone = query.breaksAt(nameEnd) || hasDigit(query.word(nameEnd));
  // Postcodes are passed over, and so is the province code in `20121 Milano MI`.
  const followsPostcode = start > 1 && /^\d{5}$/.test(query.word(start - 1));
  const skip = (word: string): boolean => hasDigit(word) || (followsPostcode && word.length === 2);

  return query.named(start, nameEnd).flatMap(({ row, own }) => {
    if (!isTelling(table, key, { row, own })) return [];
    const { end, byCountryCode } = query.qualify(row, nameEnd, skip);
    if (end === nameEnd && !standsAlone) return [];
    // `…, Oregon` is the state, and not the town of Oregon in Ohio.
    const isOnlyRegion =
      end === nameEnd && table.isRegionKey(key) && !table.areaKeys(row).includes(key);
    if (isOnlyRegion && table.size(row) < METROPOLIS_SIZE) return [];
    return [{ row, own, start, end, byCountryCode }];
  });
}

/** `Paris, Vermont` is not Paris, France with a word to spare. */
function isContradicted(table: PlaceTable, query: TypedQuery, { row, end }: TownReading): boolean {
  for (let to = end + 1; to <= query.partEnd(end); to++) {
    if (table.isRegionKey(query.key(end, to))) return !query.beginsAreaOf(row, end);
  }
  return false;
}

/** The readings that reach furthest, and of those the ones that explain the most words. */
export function readTowns(table: PlaceTable, query: TypedQuery): TownReading[] {
  const readings: TownReading[] = [];
  for (let start = Math.max(0, query.length - MAX_TAIL_WORDS); start < query.length; start++) {
    if (!mayStartTown(query, start)) continue;
    for (let nameEnd = start + 1; nameEnd <= query.partEnd(start); nameEnd++) {
      readings.push(...readTown(table, query, start, nameEnd));
    }
  }
  const possible = readings.filter((reading) => !isContradicted(table, query, reading));
  const end = Math.max(...possible.map((reading) => reading.end));
  const furthest = possible.filter((reading) => reading.end === end);
  const start = Math.min(...furthest.map((reading) => reading.start));
  return furthest.filter((reading) => reading.start === start);
}

/**
 * The US postcode in an address. Five digits may as well be a house number or a German or French
 * postcode, so the words around them have to agree.
 */
export function readPostcode(
  table: PlaceTable,
  query: TypedQuery,
  towns: TownReading[],
): number | undefined {
  const at = query.words.findLastIndex((word) => /^\d{5}$/.test(word));
  const row = at < 0 ? undefined : query.named(at, at + 1)[0]?.row;
  if (row === undefined) return undefined;

  const ownKeys = [nameKey(table.name(row)), ...table.areaKeys(row)];
  const townEnd = query.words.findIndex((_, end) => query.key(at + 1, end + 1) === ownKeys[0]);
  if (query.qualify(row, Math.max(at, townEnd) + 1).end < query.length) return undefined;

  const followsOwnName = query.words.some((_, start) => ownKeys.includes(query.key(start, at)));
  const agrees =
    towns.length === 0
      ? isHouseNumber(query.word(0))
      : towns.some((town) => table.kmBetween(town.row, table.point(row)) <= CITY_REACH_KM);
  return followsOwnName || townEnd > at || agrees ? row : undefined;
}

/** A mistyped name has none of these signs, and should find nothing rather than one of its words. */
export const looksLikeAddress = (query: TypedQuery): boolean =>
  query.partEnd(0) < query.length ||
  query.words.some(
    (word) =>
      hasDigit(word) ||
      ENDS_STREET.has(word) ||
      BEGINS_STREET.has(word) ||
      COMPOUND_STREET.test(word),
  );

export function offerTowns(
  table: PlaceTable,
  query: TypedQuery,
  towns: TownReading[],
  ranking: Ranking,
): void {
  for (const { row, own, byCountryCode } of towns) {
    ranking.offer(row, BONUS.qualified + nameBonus(own, byCountryCode));
  }

  // The town may be half typed: `12 Oak Street, Portl`.
  const start = query.words.findLastIndex(
    (_, index) => query.breaksAt(index) && !hasDigit(query.word(index)),
  );
  const isUnexplained = towns.every((town) => town.start === start);
  if (
    start > 0 &&
    isUnexplained &&
    query.partEnd(start) === query.length &&
    !table.isRegionKey(query.key(start))
  ) {
    offerStartingWith(table, query.key(start), ranking);
  }
}
