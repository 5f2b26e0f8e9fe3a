import type { Animal } from '@nearpaw/domain';
import type { Database } from '../db/database';
import { stripsToRead } from './indexKey';
import { packNeeds, takersSql, type Needs } from './lanes';
import type { Criteria } from './matcher';
import { namedStatement } from './namedStatement';
import { FREE, NEEDS, OPEN, STRIPS, inReachSql, scanValues, stripValues } from './scan';
import { reachOf } from './sphere';

/** The totals that a search would have with one filter changed. */
export interface Alternatives {
  /** The first of the wider radii that finds anyone. */
  wider: { radiusKm: number; total: number } | null;
  /** Null when the search has no dates. */
  withoutDates: number | null;
  /** In the order of the households asked about. */
  households: number[];
}

const totalSql = (needs: Needs<string>, among: string): string =>
  `(select count(*)::int4 from near where ${takersSql(needs, among)} <> 0)`;

const IN_WIDER_CIRCLE = inReachSql(`${OPEN} as open`, {
  reach: 'circle.reach',
  only: `${takersSql(NEEDS, '$wanted::int8')} <> 0`,
});

/* The radii are tried in turn, so no circle is read once a smaller one has found someone. */
const statement = namedStatement<Alternatives>(
  'search_alternatives',
  `with near as materialized (
    select found.* from ${STRIPS},
      ${inReachSql(`refused, grams_high, grams_low, ${FREE} & $wanted::int8 as free`)} found
  )
  select
    (select json_build_object('radiusKm', circle.km, 'total', counted.total)
      from unnest($radii::int4[], $reaches::float8[]) with ordinality circle(km, reach, place),
      lateral (
        select count(*) as total
        from unnest($widerKm::int4[], $widerBands::int2[], $widerWests::real[], $widerEasts::real[])
            strip(km, band, west, east),
          ${IN_WIDER_CIRCLE} found
        where strip.km = circle.km and open & $wanted::int8 <> 0) counted
      where counted.total > 0 order by circle.place limit 1) as wider,
    case when $dated::bool then ${totalSql(NEEDS, '$wanted::int8')} end as "withoutDates",
    array(
      select ${totalSql({ types: 'need.types', high: 'need.high', low: 'need.low' }, 'free')}
      from unnest($otherTypes::int8[], $otherHighs::int8[], $otherLows::int8[])
        with ordinality need(types, high, low, place)
      order by need.place) as households`,
);

export function countAlternatives(
  database: Database,
  criteria: Criteria,
  radii: number[],
  households: Animal[][],
): Promise<Alternatives> {
  const strips = radii.flatMap((km) =>
    stripsToRead(criteria.centre, km).map((strip) => ({ ...strip, km })),
  );
  const { bands, wests, easts } = stripValues(strips);
  const needs = households.map(packNeeds);
  return statement(database, {
    ...scanValues(criteria),
    radii,
    reaches: radii.map(reachOf),
    widerKm: strips.map(({ km }) => km),
    widerBands: bands,
    widerWests: wests,
    widerEasts: easts,
    dated: criteria.stays !== undefined,
    otherTypes: needs.map(({ types }) => types),
    otherHighs: needs.map(({ high }) => high),
    otherLows: needs.map(({ low }) => low),
  });
}
