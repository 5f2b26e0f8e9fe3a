import { SERVICES, type Stay } from '@nearpaw/domain';
import { rangeText, withBusyTimesSql } from './busyTimes';
import { stripsToRead } from './indexKey';
import { EVERY_SERVICE, packNeeds, serviceSet, takersSql } from './lanes';
import type { Criteria, Stays } from './matcher';
import { reachOf, unitVector, type Strip } from './sphere';

/* The SQL that the search and its suggestions share, and the values of its parameters. */

const NIGHTLY = serviceSet((service) => SERVICES[service].unit === 'per_night');

/** SQL: the strips of the searched circle. */
export const STRIPS =
  'unnest($bands::int2[], $wests::real[], $easts::real[]) strip(band, west, east)';

/**
 * SQL: `columns` for each caregiver in a `strip` who is within both radii and passes `only`.
 * `offset 0` keeps the planner to one index range per strip, and works each column out once however
 * often it is used. The `case` fixes the order of the tests, so `only` should be a cheap one.
 */
export const inReachSql = (
  columns: string,
  { reach = '$reach::float8', only = 'true' } = {},
): string => `lateral (
  select ${columns}
  from search_rows listed
  where listed.band = strip.band and listed.lng between strip.west and strip.east
    and case when ${only}
      then x * $x::float8 + y * $y::float8 + z * $z::float8 >= greatest(listed.reach, ${reach})
        and listed.id <> $searcherId::uuid end
  offset 0)`;

/** SQL: the set of services for which the caregiver is free. Most need only the first test. */
export const FREE = withBusyTimesSql(
  '$spanStart::timestamptz',
  (busy) => `case when ${busy} && $span::tstzrange
    then case when ${busy} && $nights::tstzrange then 0 else $nightly::int8 end
      | case when ${busy} && $days::tstzrange then 0 else $daily::int8 end
    else $bookable::int8 end`,
);

/** SQL: what the searched household asks of an offer. */
export const NEEDS = { types: '$types::int8', high: '$high::int8', low: '$low::int8' };

/** SQL: the set of services that take the household and are free. */
export const OPEN = takersSql(NEEDS, FREE);

export const stripValues = (strips: Strip[]): Record<'bands' | 'wests' | 'easts', number[]> => ({
  bands: strips.map(({ band }) => band),
  wests: strips.map(({ west }) => west),
  easts: strips.map(({ east }) => east),
});

const spanOf = (a: Stay, b: Stay): Stay => ({
  startAt: a.startAt < b.startAt ? a.startAt : b.startAt,
  endAt: a.endAt > b.endAt ? a.endAt : b.endAt,
});

function stayValues(stays: Stays | undefined): Record<string, unknown> {
  if (!stays) return { bookable: EVERY_SERVICE };
  const { nights, days } = stays;
  const [one, other] = [nights ?? days, days ?? nights];
  const span = one && other && spanOf(one, other);
  const nightly = nights ? NIGHTLY : 0n;
  const daily = days ? EVERY_SERVICE ^ NIGHTLY : 0n;
  return {
    nightly,
    daily,
    bookable: nightly | daily,
    nights: nights && rangeText(nights),
    days: days && rangeText(days),
    span: span && rangeText(span),
    spanStart: span?.startAt.toISOString(),
  };
}

export function scanValues(criteria: Criteria): Record<string, unknown> {
  const { searcherId, centre, radiusKm, household, service, stays } = criteria;
  return {
    searcherId,
    ...stripValues(stripsToRead(centre, radiusKm)),
    ...unitVector(centre),
    reach: reachOf(radiusKm),
    ...packNeeds(household),
    ...stayValues(stays),
    wanted: serviceSet((kind) => kind === (service ?? kind)),
  };
}
