import { PET_TYPES, SERVICES, SERVICE_KINDS, stayForDates } from '@nearpaw/domain';
import type { Quote, SearchHit, SearchQuery, SearchResults, ServiceKind } from '@nearpaw/domain';
import type { Db } from '../../db/database';
import * as schema from '../../db/schema';

/* Search as the rules state it, one caregiver at a time. It shares no code with the real one. */

const DAY = 86_400_000;

export interface Caregiver {
  user: typeof schema.users.$inferSelect;
  profile: typeof schema.caregiverProfiles.$inferSelect;
  payoutReady: boolean;
  offers: (typeof schema.serviceOffers.$inferSelect)[];
  blocks: (typeof schema.unavailability.$inferSelect)[];
  bookings: (typeof schema.bookings.$inferSelect)[];
}

export async function readCaregivers(db: Db): Promise<Caregiver[]> {
  const users = await db.select().from(schema.users);
  const profiles = await db.select().from(schema.caregiverProfiles);
  const accounts = await db.select().from(schema.payoutAccounts);
  const offers = await db.select().from(schema.serviceOffers);
  const blocks = await db.select().from(schema.unavailability);
  const bookings = await db.select().from(schema.bookings);
  return users.flatMap((user) => {
    const profile = profiles.find(({ userId }) => userId === user.id);
    if (!profile) return [];
    const own = ({ caregiverId }: { caregiverId: string }): boolean => caregiverId === user.id;
    return {
      user,
      profile,
      payoutReady: accounts.some(({ userId, ready }) => userId === user.id && ready),
      offers: offers.filter(own),
      blocks: blocks.filter(own),
      bookings: bookings.filter(own),
    };
  });
}

function kilometres(a: { lat: number; lng: number }, b: { lat: number; lng: number }): number {
  const rad = Math.PI / 180;
  const haversine = (degrees: number): number => Math.sin((degrees * rad) / 2) ** 2;
  const h =
    haversine(a.lat - b.lat) +
    Math.cos(a.lat * rad) * Math.cos(b.lat * rad) * haversine(a.lng - b.lng);
  return 2 * 6371.0088 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}

function remembered<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) results.set(key, work(...args));
    return results.get(key) as Result;
  };
}

/** A zone's clock reading, as if it were UTC. Swedish writes dates in ISO order. */
const wall = remembered((ms: number, timeZone: string) =>
  Date.parse(`${new Date(ms).toLocaleString('sv', { timeZone }).replace(' ', 'T')}Z`),
);
const dayNumber = (ms: number, timeZone: string): number => Math.floor(wall(ms, timeZone) / DAY);
const stayFor = remembered(stayForDates);

/** Undefined when the search has no dates, and null when they are too late for the service. */
function windowOf(query: SearchQuery, kind: ServiceKind, now: Date): Window | null | undefined {
  const { startAt, endAt, startDate, endDate, timeZone } = query;
  if (startAt && endAt) return [Date.parse(startAt), Date.parse(endAt)];
  if (!startDate || !endDate || !timeZone) return undefined;
  const stay = stayFor({ startDate, endDate }, SERVICES[kind].unit, timeZone, now);
  return stay && [stay.startAt.getTime(), stay.endAt.getTime()];
}
type Window = [start: number, end: number];

function isFree(
  { profile: { timeZone }, blocks, bookings }: Caregiver,
  [start, end]: Window,
): boolean {
  const blocked = blocks.some(
    ({ startDate, endDate }) =>
      dayNumber(start, timeZone) * DAY <= Date.parse(endDate) &&
      dayNumber(end - 1, timeZone) * DAY >= Date.parse(startDate),
  );
  const booked = bookings.some(
    ({ status, startAt, endAt }) =>
      ['accepted', 'in_progress'].includes(status) && +startAt < end && +endAt > start,
  );
  return !blocked && !booked;
}

type Offer = Caregiver['offers'][number];

function quoteOf(offer: Offer, zone: string, query: SearchQuery, now: Date): Quote | undefined {
  const window = windowOf(query, offer.kind, now);
  if (!window || !query.service || query.pet.length === 0) return undefined;
  const [start, end] = window;
  const units = {
    per_night: dayNumber(end, zone) - dayNumber(start, zone),
    per_day: Math.max(1, Math.ceil((wall(end, zone) - wall(start, zone)) / DAY)),
    per_visit: query.visits ?? dayNumber(end - 1, zone) - dayNumber(start, zone) + 1,
  }[SERVICES[offer.kind].unit];
  if (units < 1 || start < +now + DAY / 12) return undefined;
  const subtotalCents = offer.priceCents * units * query.pet.length;
  const feeCents = Math.round(subtotalCents / 10);
  const totalCents = subtotalCents + feeCents;
  return { units, subtotalCents, feeCents, totalCents, currency: offer.currency };
}

export function hitFor(caregiver: Caregiver, query: SearchQuery, now: Date): SearchHit | undefined {
  const { user, profile, payoutReady, offers } = caregiver;
  const distanceKm = kilometres(query, profile);
  if (!profile.published || !payoutReady) return undefined;
  if (distanceKm > query.radiusKm || distanceKm > profile.serviceRadiusKm) return undefined;

  const typesOf = (offer: Offer): SearchHit['petTypes'] =>
    PET_TYPES.filter((type) => [profile, offer].every((it) => it.petTypes?.includes(type) ?? true));
  const [offer] = offers
    .filter(({ kind }) => !query.service || kind === query.service)
    .filter((it) =>
      query.pet.every(
        ({ type, weightKg = 0 }) =>
          typesOf(it).includes(type) &&
          weightKg <= profile.maxWeightKg &&
          weightKg <= (it.maxWeightKg ?? Infinity),
      ),
    )
    .filter(({ kind }) => {
      const window = windowOf(query, kind, now);
      return window === undefined || (window !== null && isFree(caregiver, window));
    })
    .sort(
      (a, b) =>
        a.priceCents - b.priceCents ||
        SERVICE_KINDS.indexOf(a.kind) - SERVICE_KINDS.indexOf(b.kind),
    );
  if (!offer) return undefined;
  const { kind, priceCents, currency } = offer;
  return {
    id: user.id,
    displayName: user.displayName,
    photoUrl: profile.photoUrls[0] ?? user.avatarUrl,
    sample: user.sample,
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
    distanceKm,
    areaLabel: profile.areaLabel,
    point: { lat: profile.lat, lng: profile.lng },
    petTypes: typesOf(offer),
    priceFrom: { kind, unit: SERVICES[kind].unit, priceCents, currency },
    quote: quoteOf(offer, profile.timeZone, query, now),
  };
}

export function listFor(caregivers: Caregiver[], query: SearchQuery, now: Date): SearchHit[] {
  return caregivers
    .flatMap((caregiver) => hitFor(caregiver, query, now) ?? [])
    .sort(
      (a, b) =>
        (query.sort === 'rating' && (b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount)) ||
        a.distanceKm - b.distanceKm ||
        (a.id < b.id ? -1 : 1),
    );
}

/** Each count is the length of the list that tapping its tile gives. */
export function countsFor(
  caregivers: Caregiver[],
  query: SearchQuery,
  now: Date,
): Record<keyof SearchResults['counts'], Record<string, number>> {
  const total = (change: Partial<SearchQuery>): number =>
    listFor(caregivers, { ...query, ...change }, now).length;
  return {
    petTypes: Object.fromEntries(
      PET_TYPES.map((type) => [type, total({ pet: [...query.pet, { type }] })]),
    ),
    services: Object.fromEntries(SERVICE_KINDS.map((service) => [service, total({ service })])),
  };
}
