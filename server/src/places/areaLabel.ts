import type { GeoPoint } from '@nearpaw/domain';
import type { PlaceTable } from './table';
import { CITY_REACH_KM, CITY_SIZE, PART_BREAK } from './typedQuery';
import { nameKey } from './words';

/** How far from its centre one can live and still name a village or neighbourhood. */
const TOWN_REACH_KM = 10;

/** See `Gazetteer.areaLabelFor`. */
export function publicAreaLabel(table: PlaceTable, point: GeoPoint, typed: string): string {
  const nearest = table.nearest(point);
  const isNear = (row: number): boolean =>
    row === nearest ||
    table.kmBetween(row, point) <= (table.size(row) >= CITY_SIZE ? CITY_REACH_KM : TOWN_REACH_KM);

  const parts = typed.split(PART_BREAK).map((part) => {
    const key = nameKey(part);
    const row = table.named(key).find(({ row }) => !table.isPostcode(row) && isNear(row))?.row;
    const isOwnSpelling = row !== undefined && nameKey(table.name(row)) === key;
    return { key, row, text: isOwnSpelling ? table.name(row) : part.trim().replace(/\s+/g, ' ') };
  });

  const places = parts.flatMap(({ row }) => row ?? []);
  const areaKeys = [nearest, ...places].flatMap((row) => table.areaKeys(row));
  const kept = parts.filter(({ key, row }) => row !== undefined || areaKeys.includes(key));
  const texts = places.length > 0 ? kept.map(({ text }) => text) : [table.name(nearest)];
  return [...new Set(texts)].join(', ');
}
