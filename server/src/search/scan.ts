import { SERVICES } from '@nearpaw/domain';
import { isBusySql, rangeText } from './busyTimes';
import { EVERY_SERVICE, packNeeds, serviceSet, takersSql } from './lanes';
import type { Criteria, Stays } from './matcher';
import { reachOf, stripsAround, unitVector, type Strip } from './sphere';

/* The SQL that the search and its suggestions share, and the values of its parameters. */

const NIGHTLY = serviceSet((service) => SERVICES[service].unit === 'per_night');

/** SQL: the strips of the searched circle. */
export const STRIPS =
  'unnest($bands::int2[], $wests::real[], $easts::real[]) strip(band, west, east)';

/**
 * SQL: `columns` for each caregiver in a `strip` who is within both radii and passes `only`.
 * `offset 0` keeps the planner to one index range per strip, and works each column out once however
 * often it is used. The `case` keeps it from trying first the test that almost every row passes.
 */
export const inReachSql = (
  columns: string,
  { reach = '$reach::float8', only = 'true' } = {},
): string => `lateral (
  select ${columns}
  from search_rows listed
  where listed.band = strip.band and listed.lng between strip.west and strip.east
    and x * $x::float8 + y * $y::float8 + z * $z::float8 >= greatest(listed.reach, ${reach})
    and case when ${only} then listed.id <> $searcherId::uuid end
  offset 0)`;

/** SQL: the set of services for which the caregiver is free. */
export const FREE = `($bookable::int8
  & case when ${isBusySql('$nights::tstzrange', '$nightsStart::timestamptz')}
      then $freeDespiteNights::int8 else ${EVERY_SERVICE} end
  & case when ${isBusySql('$days::tstzrange', '$daysStart::timestamptz')}
      then ${NIGHTLY} else ${EVERY_SERVICE} end)`;

/** SQL: what the searched household asks of an offer. */
export const NEEDS = { types: '$types::int8', high: '$high::int8', low: '$low::int8' };

/** SQL: the set of services that take the household and are free. */
export const OPEN = takersSql(NEEDS, FREE);

export const stripValues = (strips: Strip[]): Record<'bands' | 'wests' | 'easts', number[]> => ({
  bands: strips.map(({ band }) => band),
  wests: strips.map(({ west }) => west),
  easts: strips.map(({ east }) => east),
});

function stayValues(stays: Stays | undefined): Record<string, unknown> {
  if (!stays) return { bookable: EVERY_SERVICE };
  const { nights, days } = stays;
  const daily = EVERY_SERVICE ^ NIGHTLY;
  // When one stay serves every service, a single overlap test does.
  const ownDays = days === nights ? null : days;
  return {
    bookable: (nights ? NIGHTLY : 0n) | (days ? daily : 0n),
    nights: nights && rangeText(nights),
    nightsStart: nights?.startAt.toISOString(),
    freeDespiteNights: days === nights ? 0n : daily,
    days: ownDays && rangeText(ownDays),
    daysStart: ownDays?.startAt.toISOString(),
  };
}

export function scanValues(criteria: Criteria): Record<string, unknown> {
  const { searcherId, centre, radiusKm, household, service, stays } = criteria;
  return {
    searcherId,
    ...stripValues(stripsAround(centre, radiusKm)),
    ...unitVector(centre),
    reach: reachOf(radiusKm),
    ...packNeeds(household),
    ...stayValues(stays),
    wanted: serviceSet((kind) => kind === (service ?? kind)),
  };
}
