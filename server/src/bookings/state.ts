import { SERVICES, type BookingFacts, type Rate, type Role } from '@nearpaw/domain';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings, changeProposals, reviews, users } from '../db/schema';
import { Refusal } from '../http/refusal';

export type BookingRow = typeof bookings.$inferSelect;
export type ChangeRow = typeof changeProposals.$inferSelect;

/** A booking with all that decides what may happen to it next. */
export interface BookingState {
  booking: BookingRow;
  /** The pending proposal. */
  change: ChangeRow | null;
  review: typeof reviews.$inferSelect | null;
}

/** The same for one of its parties, with the person on the other side. */
export interface PartyState extends BookingState {
  other: typeof users.$inferSelect;
}

export const involves = (userId: string): SQL | undefined =>
  or(eq(bookings.ownerId, userId), eq(bookings.caregiverId, userId));

/** Open, or a draft whose payment is under way. Put by tab, so that the index skips the past. */
export const isLive = sql`(${bookings.tab} in ('requests', 'upcoming')
  or (${bookings.tab} is null and ${bookings.awaitedCallId} is not null))`;

export const roleIn = (booking: BookingRow, userId: string): Role =>
  booking.ownerId === userId ? 'owner' : 'caregiver';

export const rateOf = ({ service, priceCents, currency }: BookingRow): Rate => ({
  unit: SERVICES[service].unit,
  priceCents,
  currency,
});

export const factsOf = ({ booking, change, review }: BookingState): BookingFacts => ({
  ...booking,
  proposer: change && roleIn(booking, change.proposedBy),
  reviewed: review !== null,
});

export function loadStates(db: Db, userId: string, where: SQL | undefined): Promise<PartyState[]> {
  const { ownerId, caregiverId } = bookings;
  const otherId = sql`case ${ownerId} when ${userId} then ${caregiverId} else ${ownerId} end`;
  return db
    .select({ booking: bookings, change: changeProposals, review: reviews, other: users })
    .from(bookings)
    .innerJoin(users, eq(users.id, otherId))
    .leftJoin(
      changeProposals,
      and(eq(changeProposals.bookingId, bookings.id), sql`${changeProposals.status} = 'pending'`),
    )
    .leftJoin(reviews, eq(reviews.bookingId, bookings.id))
    .where(where);
}

/** A booking is missing to all but its parties, and a draft to all but its owner. */
export async function requireState(db: Db, userId: string, id: string): Promise<PartyState> {
  const [state] = await loadStates(db, userId, eq(bookings.id, id));
  const { ownerId, caregiverId, status } = state?.booking ?? {};
  if (state && (userId === ownerId || (userId === caregiverId && status !== 'draft'))) return state;
  throw new Refusal('missing', 'That booking was not found.');
}
