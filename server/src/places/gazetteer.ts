import { readFileSync } from 'node:fs';
import type { GeoPoint, Place } from '@nearpaw/domain';
import mappedZone from '@photostructure/tz-lookup';
import { publicAreaLabel } from './areaLabel';
import { looksLikeAddress, offerTowns, readPostcode, readTowns } from './byAddress';
import { offerByName } from './byName';
import { GAZETTEER_FILE } from './file';
import { decodeGazetteer } from './format';
import { Ranking } from './ranking';
import { PlaceTable } from './table';
import { TypedQuery } from './typedQuery';
import { nameKey } from './words';

export interface Gazetteer {
  /** The best few places for a name, a US postcode or an address. Nearer ones rank higher. */
  find(q: string, near?: GeoPoint): Place[];
  /** The nearest town or neighbourhood, with the time zone that holds at `point`. */
  nearest(point: GeoPoint): Place;
  /**
   * A label that is safe to publish: the comma-separated parts of `typed` that name a place near
   * `point`, or its region, and never a street. Failing that, the nearest place's name.
   */
  areaLabelFor(point: GeoPoint, typed: string): string;
  /** The towns and neighbourhoods within `km`, nearest first. */
  around(point: GeoPoint, km: number): Place[];
}

/** The zone map is coarse at borders, so a town this close is the better witness. */
const OWN_ZONE_KM = 30;

export function loadGazetteer(): Gazetteer {
  const table = new PlaceTable(decodeGazetteer(readFileSync(GAZETTEER_FILE)));

  /** The zone at a point whose nearest place is `row`. */
  function zoneAt(point: GeoPoint, row: number): string {
    const countryCode = table.countryCode(row);
    const witness = table.timeZone(row)
      ? row
      : table.nearest(
          point,
          (other) => table.timeZone(other) !== '' && table.countryCode(other) === countryCode,
        );
    const isClose = table.kmBetween(witness, point) <= OWN_ZONE_KM;
    return isClose ? table.timeZone(witness) : mappedZone(point.lat, point.lng);
  }

  function placeAt(row: number): Place {
    const point = table.point(row);
    return {
      label: table.label(row),
      name: table.name(row),
      ...point,
      timeZone: zoneAt(point, row),
      countryCode: table.countryCode(row),
    };
  }

  function find(q: string, near?: GeoPoint): Place[] {
    const query = new TypedQuery(table, q);
    if (query.length === 0) return [];

    const ranking = new Ranking(table, near);
    offerByName(table, query, ranking);
    if (ranking.rows().length > 0 || !looksLikeAddress(query)) return ranking.rows().map(placeAt);

    const towns = readTowns(table, query);
    const postcode = readPostcode(table, query, towns);
    if (postcode !== undefined) {
      const place = placeAt(postcode);
      return [nameKey(place.label) === query.key(0) ? place : { ...place, matched: 'postcode' }];
    }
    offerTowns(table, query, towns, ranking);
    return ranking.rows().map((row) => ({ ...placeAt(row), matched: 'town' }));
  }

  return {
    find,
    nearest(point) {
      const row = table.nearest(point);
      return { ...placeAt(row), timeZone: zoneAt(point, row) };
    },
    areaLabelFor: (point, typed) => publicAreaLabel(table, point, typed),
    around: (point, km) => table.within(point, km).map(placeAt),
  };
}
