import { SERVICES, idField, priceUnits, quoteStay, stayForDates } from '@nearpaw/domain';
import type { Quote, SearchHit, SearchQuery, SearchResults, SearchSort } from '@nearpaw/domain';
import { z } from 'zod';
import type { Context } from '../context';
import { readCursor, toPage } from '../http/paging';
import { findMatches } from './findMatches';
import type { Criteria, Match, Position, Stays } from './matcher';
import { suggestFixes } from './suggestions';

const cursorFor = (sort: SearchSort): z.ZodType<Position> =>
  z
    .tuple([z.literal(sort), z.number(), z.int32().min(0), z.number(), idField])
    .transform(([, ratingAvg, ratingCount, remoteness, id]) => ({
      ratingAvg,
      ratingCount,
      remoteness,
      id,
    }));

const CURSORS = { distance: cursorFor('distance'), rating: cursorFor('rating') };

function staysOf(query: SearchQuery, now: Date): Stays | undefined {
  const { startAt, endAt, startDate, endDate, timeZone } = query;
  if (startAt && endAt) {
    const stay = { startAt: new Date(startAt), endAt: new Date(endAt) };
    return { nights: stay, days: stay };
  }
  if (!startDate || !endDate || !timeZone) return undefined;
  return {
    nights: stayForDates({ startDate, endDate }, 'per_night', timeZone, now),
    days: stayForDates({ startDate, endDate }, 'per_day', timeZone, now),
  };
}

type Quoter = (rate: SearchHit['priceFrom'], timeZone: string) => Quote | undefined;

function quoterFor(
  { service, pet, visits }: SearchQuery,
  stays: Stays | undefined,
  now: Date,
): Quoter {
  const stay = service && stays?.[SERVICES[service].unit === 'per_night' ? 'nights' : 'days'];
  // Reading a wall clock is slow, and all results in one zone come to the same number of units.
  const unitsByZone = new Map<string, number>();
  return (rate, timeZone) => {
    if (!stay || pet.length === 0) return undefined;
    const units = unitsByZone.get(timeZone);
    if (units !== undefined) return priceUnits(rate, units, pet.length);
    const quote = quoteStay({ rate, stay, timeZone, petCount: pet.length, visits, now });
    if (!quote.ok) return undefined;
    unitsByZone.set(timeZone, quote.value.units);
    return quote.value;
  };
}

function toHit(match: Match, quote: Quoter): SearchHit {
  const { kind, priceCents, currency } = match;
  const priceFrom = { kind, unit: SERVICES[kind].unit, priceCents, currency };
  return {
    id: match.id,
    displayName: match.displayName,
    photoUrl: match.photoUrl,
    sample: match.sample,
    ratingAvg: match.ratingAvg,
    ratingCount: match.ratingCount,
    distanceKm: match.distanceKm,
    areaLabel: match.areaLabel,
    point: { lat: match.lat, lng: match.lng },
    petTypes: match.petTypes,
    priceFrom,
    quote: quote(priceFrom, match.timeZone),
  };
}

export function criteriaFor(query: SearchQuery, searcherId: string, now: Date): Criteria {
  const { lat, lng, radiusKm, pet, service, sort, cursor, limit } = query;
  return {
    searcherId,
    centre: { lat, lng },
    radiusKm,
    household: pet,
    service,
    stays: staysOf(query, now),
    sort,
    after: readCursor(cursor, CURSORS[sort]),
    take: limit + 1,
  };
}

export async function searchCaregivers(
  { database, clock, matcher = findMatches }: Pick<Context, 'database' | 'clock' | 'matcher'>,
  searcherId: string,
  query: SearchQuery,
): Promise<SearchResults> {
  const { sort, limit } = query;
  const now = clock.now();
  const criteria = criteriaFor(query, searcherId, now);
  const { page, total, counts } = await matcher(database, criteria);
  const { items, nextCursor } = toPage(page, limit, (last) => [
    sort,
    last.ratingAvg,
    last.ratingCount,
    last.remoteness,
    last.id,
  ]);
  const quote = quoterFor(query, criteria.stays, now);
  return {
    items: items.map((match) => toHit(match, quote)),
    nextCursor,
    total,
    counts,
    suggestions: total === 0 ? await suggestFixes(database, query, criteria, counts) : [],
  };
}
