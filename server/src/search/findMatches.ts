import { EARTH_RADIUS_KM, PET_TYPES, SERVICE_KINDS, type SearchSort } from '@nearpaw/domain';
import type { Card } from '../db/schema';
import { EVERY_SERVICE, holdsService, holdsServiceSql, takersSql, takesTypeSql } from './lanes';
import type { Match, Matcher, Matches, Position } from './matcher';
import { namedStatement } from './namedStatement';
import { NEEDS, OPEN, STRIPS, inReachSql, scanValues } from './scan';

interface Order {
  /** What the keys need of a row, besides its place and id. */
  columns: string[];
  /** All ascending. */
  keys: string;
  cursor: string;
}

const ORDERS: Record<SearchSort, Order> = {
  distance: {
    columns: [],
    keys: 'page.remoteness, page.id',
    cursor: '$remoteness::float8, $id::uuid',
  },
  rating: {
    columns: ['rating_avg', 'rating_count'],
    keys: '-page.rating_avg, -page.rating_count, page.remoteness, page.id',
    cursor: '-$ratingAvg::float8, -$ratingCount::int4, $remoteness::float8, $id::uuid',
  },
};

/** The squared chord, which unlike a dot product stays precise at short distances. */
const REMOTENESS = ['x', 'y', 'z']
  .map((axis) => `(${axis} - $${axis}::float8) * (${axis} - $${axis}::float8)`)
  .join(' + ');

const MATCHING = '(offers & $wanted::int8)';

const countSql = (test: string): string => `coalesce(sum(people) filter (where ${test}), 0)::int4`;

const countsSql = <Key extends string>(keys: readonly Key[], test: (key: Key) => string): string =>
  `json_build_object(${keys.map((key) => `'${key}', ${countSql(test(key))}`).join()})`;

/** SQL: from-items that give `columns` for all others within both radii who pass `only`. */
type RowSource = (columns: string, only: string) => string;

/*
 * `near` can hold tens of thousands of rows, so it has as few columns as will do: `offers` is the
 * set of open services and, in the same word's other bits, the types that each refuses. That word
 * takes only a few hundred values, so the counts test each value rather than each caregiver.
 */
const searchSql = ({ columns, keys, cursor }: Order, source: RowSource): string => `
  with near as materialized (
    select found.* from ${source(
      [`${OPEN} | refused as offers`, 'x, y, z, id', ...columns].join(),
      `${takersSql(NEEDS, String(EVERY_SERVICE))} <> 0`,
    )} found
  ), alike as (
    select offers, ${MATCHING} as matching, count(*)::int4 as people from near group by offers
  ), page as (
    select ${['id, offers, remoteness', ...columns].join()}
    from (select *, ${REMOTENESS} as remoteness from near) page
    where ${MATCHING} <> 0 and ($id::uuid is null or (${keys}) > (${cursor}))
    order by ${keys} limit $take::int4
  )
  select
    ${countSql('matching <> 0')} as total,
    json_build_object(
      'petTypes', ${countsSql(PET_TYPES, (type) => takesTypeSql('offers', 'matching', type))},
      'services', ${countsSql(SERVICE_KINDS, (service) => holdsServiceSql('offers', service))}
    ) as counts,
    (select coalesce(json_agg(shown order by ${keys}), '[]') from page, lateral (
      select page.id, page.remoteness, whole.rating_avg as "ratingAvg",
        whole.rating_count as "ratingCount", ${MATCHING}::text as matching, whole.card,
        u.display_name as "displayName", u.avatar_url as "avatarUrl", u.sample
      from users u, search_rows whole
      where u.id = page.id and whole.id = page.id
      offset 0) shown) as page
  from alike`;

interface Shown extends Position, Pick<Match, 'displayName' | 'sample'> {
  /** The set of services that match, as text, since it has more bits than a JSON number. */
  matching: string;
  avatarUrl: string | null;
  card: Card;
}

function toMatch(shown: Shown): Match {
  const { card } = shown;
  const matching = BigInt(shown.matching);
  const offer = card.offers.find(([service]) => holdsService(matching, service));
  if (!offer) throw new Error(`The search row of ${shown.id} lacks the offer that it matched.`);
  const [kind, priceCents, currency, petTypes] = offer;
  return {
    id: shown.id,
    remoteness: shown.remoteness,
    ratingAvg: shown.ratingAvg,
    ratingCount: shown.ratingCount,
    distanceKm: 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(shown.remoteness) / 2),
    displayName: shown.displayName,
    photoUrl: card.photoUrl ?? shown.avatarUrl,
    sample: shown.sample,
    areaLabel: card.areaLabel,
    lat: card.lat,
    lng: card.lng,
    timeZone: card.timeZone,
    kind,
    priceCents,
    currency,
    petTypes,
  };
}

/** The search over any source of rows, so that a benchmark can time another index on the same. */
export function matcherOver(name: string, source: RowSource): Matcher {
  const prepare = (sort: SearchSort) =>
    namedStatement<Omit<Matches, 'page'> & { page: Shown[] }>(
      `${name}_by_${sort}`,
      searchSql(ORDERS[sort], source),
    );
  const statements = { distance: prepare('distance'), rating: prepare('rating') };
  return async (database, criteria) => {
    const values = Object.assign(scanValues(criteria), criteria.after, { take: criteria.take });
    const { total, counts, page } = await statements[criteria.sort](database, values);
    return { total, counts, page: page.map(toMatch) };
  };
}

export const findMatches = matcherOver(
  'search',
  (columns, only) => `${STRIPS}, ${inReachSql(columns, { only })}`,
);
