import { PET_TYPES, SERVICE_KINDS, offerLimits, stayOfDays } from '@nearpaw/domain';
import type { DayRange, PetKind, ServiceKind } from '@nearpaw/domain';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { lockNextUsers } from '../accounts/lockUsers';
import type { Db } from '../db/database';
import { insertAll } from '../db/insertAll';
import { caregiverProfiles, payoutAccounts, searchRows } from '../db/schema';
import { packBusyTimes } from './busyTimes';
import { indexKeyOf } from './indexKey';
import { packLimits } from './lanes';
import { reachOf, unitVector } from './sphere';

const BATCH_SIZE = 2000;

type SearchRow = typeof searchRows.$inferSelect;

interface Offer {
  kind: ServiceKind;
  priceCents: number;
  currency: string;
  petTypes: PetKind[] | null;
  maxWeightKg: number | null;
}

const listingFields = {
  id: caregiverProfiles.userId,
  lat: caregiverProfiles.lat,
  lng: caregiverProfiles.lng,
  timeZone: caregiverProfiles.timeZone,
  areaLabel: caregiverProfiles.areaLabel,
  photoUrl: sql<string | null>`${caregiverProfiles.photoUrls}[1]`,
  serviceRadiusKm: caregiverProfiles.serviceRadiusKm,
  petTypes: caregiverProfiles.petTypes,
  maxWeightKg: caregiverProfiles.maxWeightKg,
  ratingAvg: caregiverProfiles.ratingAvg,
  ratingCount: caregiverProfiles.ratingCount,
  offers: sql<Offer[] | null>`(
    select json_agg(json_build_object(
      'kind', o.kind, 'priceCents', o.price_cents, 'currency', o.currency,
      'petTypes', o.pet_types, 'maxWeightKg', o.max_weight_kg))
    from service_offers o where o.caregiver_id = ${caregiverProfiles.userId})`,
  blocked: sql<DayRange[] | null>`(
    select json_agg(json_build_object('startDate', u.start_date, 'endDate', u.end_date))
    from unavailability u where u.caregiver_id = ${caregiverProfiles.userId})`,
  booked: sql<[string, string][] | null>`(
    select json_agg(json_build_array(b.start_at, b.end_at))
    from bookings b where b.caregiver_id = ${caregiverProfiles.userId}
      and b.status in ('accepted', 'in_progress'))`,
};

const cheapestFirst = (a: Offer, b: Offer): number =>
  a.priceCents - b.priceCents || SERVICE_KINDS.indexOf(a.kind) - SERVICE_KINDS.indexOf(b.kind);

const isOneOf = (column: Column, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/**
 * Derived here rather than in SQL, so that limits and blocked days mean just what they mean to a
 * booking: PostgreSQL has its own zone data, and reads a repeated midnight differently.
 */
async function deriveRows(tx: Db, ids: string[], now: Date): Promise<SearchRow[]> {
  const listings = await tx
    .select(listingFields)
    .from(caregiverProfiles)
    .innerJoin(payoutAccounts, eq(payoutAccounts.userId, caregiverProfiles.userId))
    .where(
      and(
        isOneOf(caregiverProfiles.userId, ids),
        caregiverProfiles.published,
        payoutAccounts.ready,
      ),
    );
  return listings.flatMap(({ offers, blocked, booked, ...profile }) => {
    if (!offers) return [];
    const limits = new Map(offers.map((offer) => [offer.kind, offerLimits(profile, offer)]));
    const busy = [
      ...(blocked ?? []).map((days) => stayOfDays(days, profile.timeZone)),
      ...(booked ?? []).map(([start, end]) => ({ startAt: new Date(start), endAt: new Date(end) })),
    ];
    return {
      id: profile.id,
      ...indexKeyOf(profile, profile.serviceRadiusKm),
      ...unitVector(profile),
      reach: reachOf(profile.serviceRadiusKm),
      ...packLimits((service) => limits.get(service)),
      ratingAvg: profile.ratingAvg,
      ratingCount: profile.ratingCount,
      ...packBusyTimes(busy, now),
      card: {
        lat: profile.lat,
        lng: profile.lng,
        photoUrl: profile.photoUrl,
        areaLabel: profile.areaLabel,
        timeZone: profile.timeZone,
        offers: offers.sort(cheapestFirst).map((offer) => {
          const { petTypes } = offerLimits(profile, offer);
          const inOrder = PET_TYPES.filter((type) => petTypes.includes(type));
          return [offer.kind, offer.priceCents, offer.currency, inOrder];
        }),
      },
    };
  });
}

/**
 * Brings search up to date with these caregivers. The transaction must already hold the lock on
 * their `users` rows, or a concurrent writer could leave a row that misses one of the two changes.
 */
export async function rebuildSearchRows(tx: Db, ids: string[], now: Date): Promise<void> {
  const rows = await deriveRows(tx, ids, now);
  await tx.delete(searchRows).where(isOneOf(searchRows.id, ids));
  await insertAll(tx, searchRows, rows);
}

/** For bulk loads. It takes the locks itself, a batch at a time, so it is safe on a live server. */
export async function rebuildAllSearchRows(db: Db, now: Date): Promise<void> {
  let last: string | undefined;
  do {
    last = await db.transaction(async (tx) => {
      const ids = await lockNextUsers(tx, BATCH_SIZE, last);
      await rebuildSearchRows(tx, ids, now);
      return ids[BATCH_SIZE - 1];
    });
  } while (last !== undefined);
}
