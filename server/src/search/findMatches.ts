import { EARTH_RADIUS_KM, PET_TYPES, SERVICE_KINDS, type SearchSort } from '@nearpaw/domain';
import { holdsServiceSql, takenTypesSql, takesTypeSql } from './lanes';
import type { Matcher, Matches } from './matcher';
import { namedStatement } from './namedStatement';
import { OPEN, STRIPS, inReachSql, scanValues } from './scan';

/** Each order as ascending keys, and the cursor's value for them. */
const ORDERS: Record<SearchSort, { keys: string; cursor: string }> = {
  distance: { keys: 'page.remoteness, page.id', cursor: '$remoteness::float8, $id::uuid' },
  rating: {
    keys: '-page.rating_avg, -page.rating_count, page.remoteness, page.id',
    cursor: '-$ratingAvg::float8, -$ratingCount::int4, $remoteness::float8, $id::uuid',
  },
};

/** The squared chord, which unlike a dot product stays precise at short distances. */
const REMOTENESS = ['x', 'y', 'z']
  .map((axis) => `(${axis} - $${axis}::float8) * (${axis} - $${axis}::float8)`)
  .join(' + ');

const countsSql = <Key extends string>(
  keys: readonly Key[],
  test: (key: Key, index: number) => string,
): string =>
  `json_build_object(${keys.map((key, index) => `'${key}', count(*) filter (where ${test(key, index)})`).join()})`;

const OFFER_INDEX = `(array_position('{${SERVICE_KINDS.join()}}'::text[], o.kind) - 1)`;

/** SQL: from-items that give `columns` for everyone within both radii, but the searcher. */
type RowSource = (columns: string) => string;

const searchSql = ({ keys, cursor }: (typeof ORDERS)[SearchSort], source: RowSource): string => `
  with near as materialized (
    select found.*, open & $wanted::int8 as matching
    from ${source(`
      id, rating_avg, rating_count, refused, ${OPEN} as open, ${REMOTENESS} as remoteness`)} found
    where open <> 0
  ), page as (
    select id, rating_avg, rating_count, remoteness, matching, refused from near page
    where matching <> 0 and ($id::uuid is null or (${keys}) > (${cursor}))
    order by ${keys} limit $take::int4
  )
  select
    (count(*) filter (where matching <> 0))::int4 as total,
    json_build_object(
      'petTypes', ${countsSql(PET_TYPES, (type) => takesTypeSql('matching', type))},
      'services', ${countsSql(SERVICE_KINDS, (_, index) => holdsServiceSql('open', index))}
    ) as counts,
    (select coalesce(json_agg(shown order by ${keys}), '[]') from page, lateral (
      select page.id, page.remoteness, page.rating_avg as "ratingAvg",
        page.rating_count as "ratingCount",
        ${2 * EARTH_RADIUS_KM} * asin(sqrt(page.remoteness) / 2) as "distanceKm",
        u.display_name as "displayName", coalesce(p.photo_urls[1], u.avatar_url) as "photoUrl",
        u.sample, p.area_label as "areaLabel", p.lat, p.lng, p.time_zone as "timeZone",
        o.kind, o.price_cents as "priceCents", o.currency,
        ${takenTypesSql('o.index')} as "petTypes"
      from users u, caregiver_profiles p, lateral (
        select kind, price_cents, currency, ${OFFER_INDEX} as index from service_offers o
        where o.caregiver_id = page.id and ${holdsServiceSql('page.matching', OFFER_INDEX)}
        order by price_cents, index limit 1) o
      where u.id = page.id and p.user_id = page.id
      offset 0) shown) as page
  from near`;

/** The search over any source of rows, so that a benchmark can time another index on the same. */
export function matcherOver(name: string, source: RowSource): Matcher {
  const statements = {
    distance: namedStatement<Matches>(`${name}_by_distance`, searchSql(ORDERS.distance, source)),
    rating: namedStatement<Matches>(`${name}_by_rating`, searchSql(ORDERS.rating, source)),
  };
  return (database, criteria) =>
    statements[criteria.sort](database, {
      ...scanValues(criteria),
      ...criteria.after,
      take: criteria.take,
    });
}

export const findMatches = matcherOver('search', (columns) => `${STRIPS}, ${inReachSql(columns)}`);
