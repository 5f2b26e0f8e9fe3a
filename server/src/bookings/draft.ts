import { DAY_MS, DRAFT_LIFE_MS, SERVICES, quoteStay } from '@nearpaw/domain';
import type { BookedPet, Booking, BookingInput } from '@nearpaw/domain';
import { and, eq, gt, inArray, isNull, lt, sql } from 'drizzle-orm';
import { writeAs } from '../accounts/lockUsers';
import type { Context } from '../context';
import { onlyRow, type Db } from '../db/database';
import { bookings, caregiverProfiles, pets, serviceOffers } from '../db/schema';
import { Refusal, orRefuse } from '../http/refusal';
import { requireMatch } from './matchRules';

const MAX_DRAFTS = 500;

async function requireRoomForDraft(db: Db, ownerId: string, now: Date): Promise<void> {
  const unlapsed = gt(bookings.listedAt, new Date(now.getTime() - DRAFT_LIFE_MS));
  const drafts = and(eq(bookings.ownerId, ownerId), isNull(bookings.tab), unlapsed);
  if ((await db.$count(bookings, drafts)) >= MAX_DRAFTS) {
    throw new Refusal('tooFast', 'You have too many unpaid requests. Try again in 30 minutes.');
  }
}

/** The owner's pets as they are now, in the order asked for. */
export async function requirePets(db: Db, ownerId: string, ids: string[]): Promise<BookedPet[]> {
  const { id, name, type, weightKg, birthYear, photoUrl } = pets;
  const found = await db
    .select({ id, name, type, weightKg, birthYear, photoUrl })
    .from(pets)
    .where(and(eq(pets.ownerId, ownerId), inArray(id, ids)));
  if (found.length < ids.length) throw new Refusal('missing', 'One of those pets was not found.');
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** Prices a request and stores it as a draft, which binds nobody until it is paid. Gives its id. */
export async function createDraft(
  { database: { db }, clock }: Context,
  ownerId: string,
  input: BookingInput,
): Promise<string> {
  const [found] = await db
    .select({ offer: serviceOffers, timeZone: caregiverProfiles.timeZone })
    .from(serviceOffers)
    .innerJoin(caregiverProfiles, eq(caregiverProfiles.userId, serviceOffers.caregiverId))
    .where(eq(serviceOffers.id, input.serviceOfferId));
  if (!found) throw new Refusal('missing', 'That service is no longer offered.');
  const { timeZone, offer } = found;
  const { caregiverId, kind: service, priceCents } = offer;
  if (caregiverId === ownerId) throw new Refusal('wrongParty', 'You can’t book yourself.');

  const now = clock.now();
  const stay = { startAt: new Date(input.startAt), endAt: new Date(input.endAt) };
  const quote = orRefuse(
    quoteStay({
      rate: { ...offer, unit: SERVICES[service].unit },
      stay,
      timeZone,
      petCount: input.petIds.length,
      visits: input.visits ?? undefined,
      now,
    }),
  );
  const wanted = {
    ...stay,
    caregiverId,
    service,
    pets: await requirePets(db, ownerId, input.petIds),
  };
  await requireMatch(db, wanted, 'owner');

  const terms = { ...wanted, ...quote, serviceOfferId: offer.id, priceCents, timeZone };
  const times = { statusAt: now, createdAt: now, updatedAt: now };
  const draft = await writeAs(db, ownerId, async (tx) => {
    await requireRoomForDraft(tx, ownerId, now);
    return tx
      .insert(bookings)
      .values({ ...terms, ...times, ownerId, note: input.note, status: 'draft' })
      .returning({ id: bookings.id });
  });
  return onlyRow(draft).id;
}

/** Whether an open request between the same two people overlaps this draft. */
export async function isAlreadyAsked(db: Db, draft: Booking): Promise<boolean> {
  const rivals = and(
    eq(bookings.ownerId, draft.ownerId),
    eq(bookings.tab, 'requests'),
    eq(bookings.caregiverId, draft.caregiverId),
    lt(bookings.startAt, new Date(draft.endAt)),
    gt(bookings.endAt, new Date(draft.startAt)),
  );
  return (await db.$count(bookings, rivals)) > 0;
}

/** A lapsed draft is kept for a day, so that a late payment is told what happened. */
export async function discardOldDrafts({ database, clock }: Context): Promise<void> {
  const old = lt(bookings.createdAt, new Date(clock.now().getTime() - DAY_MS));
  await database.db
    .delete(bookings)
    .where(and(sql`status = 'draft'`, old, isNull(bookings.awaitedCallId)));
}
