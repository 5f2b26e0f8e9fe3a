import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { bookings, paymentCalls } from '../db/schema';
import { workThrough } from '../workThrough';
import { withLockedBooking } from './lockedBooking';
import { passDeadlines } from './moveOn';
import { settleCalls } from './settle';
import { involves, type BookingRow } from './state';

const { id, ownerId, caregiverId, awaitedCallId, dueAt } = bookings;
const PROGRESS = { id, ownerId, caregiverId, awaitedCallId, dueAt };

type Progress = Pick<BookingRow, keyof typeof PROGRESS>;

export const isBehind = (booking: Progress, now: Date): boolean =>
  booking.awaitedCallId !== null || (booking.dueAt !== null && booking.dueAt <= now);

/** Does for one booking all that time or an interrupted request has left undone. */
export async function catchUp(context: Context, booking: Progress): Promise<void> {
  if (booking.dueAt && booking.dueAt <= context.clock.now()) {
    await withLockedBooking(context, booking, passDeadlines);
  }
  await settleCalls(context, booking);
}

const pastDeadline = ({ database, clock }: Context, among?: SQL): Promise<Progress[]> =>
  database.db
    .select(PROGRESS)
    .from(bookings)
    .where(and(lte(dueAt, clock.now()), among))
    .orderBy(dueAt, bookings.startAt, bookings.endAt);

/** A deadline holds when it passes, so call this before reading or judging a user's bookings. */
export async function catchUpFor(context: Context, userId: string): Promise<void> {
  for (const booking of await pastDeadline(context, involves(userId))) {
    await catchUp(context, booking);
  }
}

/** Passes every deadline and retries every call that is due. Safe to run in many processes at once. */
export async function runDueBookings(context: Context, stop?: AbortSignal): Promise<void> {
  const unsettled = await context.database.db
    .select(PROGRESS)
    .from(paymentCalls)
    .innerJoin(bookings, eq(id, paymentCalls.bookingId))
    .where(
      and(sql`${paymentCalls.status} = 'pending'`, lte(paymentCalls.tryAfter, context.clock.now())),
    )
    .orderBy(paymentCalls.seq);
  const overdue = await pastDeadline(context, sql`${awaitedCallId} is null`);
  await workThrough(
    [...unsettled, ...overdue],
    (booking) => catchUp(context, booking),
    'Some bookings could not be moved on.',
    stop,
  );
}
