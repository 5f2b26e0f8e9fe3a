import { ERASED_PET, MINUTE_MS } from '@nearpaw/domain';
import { and, eq, inArray, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { lockUsers } from '../accounts/lockUsers';
import { settleCalls } from '../bookings/settle';
import { involves } from '../bookings/state';
import { threadsOf } from '../chat/unread';
import type { Context } from '../context';
import type { Db } from '../db/database';
import {
  bookings,
  erasures,
  messages,
  notificationToggles,
  notifications,
  paymentCalls,
  payoutAccounts,
  pets,
  photos,
  threads,
} from '../db/schema';
import { announce } from '../live/announce';
import { workThrough } from '../workThrough';

const RETRY_MS = 10 * MINUTE_MS;

const isPending = sql`${paymentCalls.status} = 'pending'`;

/** Releases the holds of the cancelled requests, and pays what the user has earned. */
async function settleMoney(context: Context, userId: string): Promise<void> {
  const { id, ownerId, caregiverId, awaitedCallId } = bookings;
  const unsettled = await context.database.db
    .selectDistinct({ id, ownerId, caregiverId, awaitedCallId })
    .from(paymentCalls)
    .innerJoin(bookings, eq(id, paymentCalls.bookingId))
    .where(and(isPending, involves(userId)));
  for (const booking of unsettled) await settleCalls(context, booking);
}

/** The price was per pet, so their number stays. */
const anonymousPets = (): SQL => sql`(
  select jsonb_agg(${JSON.stringify(ERASED_PET)}::text::jsonb || jsonb_build_object('id', pet->'id'))
  from jsonb_array_elements(${bookings.pets}) pet)`;

async function anonymiseBookings(tx: Db, userId: string): Promise<void> {
  const own = eq(bookings.ownerId, userId);
  await tx.update(bookings).set({ note: '', pets: anonymousPets() }).where(own);
  const ownIds = tx.select({ id: bookings.id }).from(bookings).where(own);
  await tx
    .update(paymentCalls)
    .set({ instrument: '' })
    .where(and(inArray(paymentCalls.bookingId, ownIds), isNull(paymentCalls.payeeId)));
}

/** Their open screens still show the name and the words that have just been erased. */
async function tellAcquaintances(tx: Db, userId: string): Promise<void> {
  const pairs = await tx
    .select({ ownerId: threads.ownerId, caregiverId: threads.caregiverId })
    .from(threads)
    .where(threadsOf(userId))
    .union(
      tx
        .select({ ownerId: bookings.ownerId, caregiverId: bookings.caregiverId })
        .from(bookings)
        .where(and(involves(userId), isNotNull(bookings.tab))),
    );
  const others = pairs.map((pair) => (pair.ownerId === userId ? pair.caregiverId : pair.ownerId));
  await announce(tx, others, { type: 'account.deleted', userId });
  await announce(tx, others, { type: 'notifications.changed' });
}

/** The account at the processor is forgotten only once all that it is owed has been paid. */
async function forgetPayoutAccount(tx: Db, userId: string): Promise<boolean> {
  const earnings = eq(paymentCalls.payeeId, userId);
  if ((await tx.$count(paymentCalls, and(earnings, isPending))) > 0) return false;
  await tx.update(paymentCalls).set({ instrument: '' }).where(earnings);
  await tx.delete(payoutAccounts).where(eq(payoutAccounts.userId, userId));
  return true;
}

/** Erases what a closed account left. Safe to repeat, and to run in many processes at once. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  await settleMoney(context, userId);
  await context.database.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    await anonymiseBookings(tx, userId);
    // The other person keeps the thread, with what they wrote themselves.
    await tx.delete(messages).where(eq(messages.senderId, userId));
    await tx.delete(pets).where(eq(pets.ownerId, userId));
    await tx.delete(photos).where(eq(photos.userId, userId));
    await tx.delete(notifications).where(eq(notifications.userId, userId));
    await tx.delete(notificationToggles).where(eq(notificationToggles.userId, userId));
    await tellAcquaintances(tx, userId);

    const queued = eq(erasures.userId, userId);
    const tryAfter = new Date(context.clock.now().getTime() + RETRY_MS);
    if (await forgetPayoutAccount(tx, userId)) await tx.delete(erasures).where(queued);
    else await tx.update(erasures).set({ tryAfter }).where(queued);
  });
}

/** Finishes each erasure that a crash cut short, or that was waiting for a payout. */
export async function finishErasures(context: Context, stop?: AbortSignal): Promise<void> {
  const { database, clock } = context;
  const due = await database.db.select().from(erasures).where(lte(erasures.tryAfter, clock.now()));
  await workThrough(
    due,
    ({ userId }) => eraseAccount(context, userId),
    'Some accounts could not be erased.',
    stop,
  );
}
