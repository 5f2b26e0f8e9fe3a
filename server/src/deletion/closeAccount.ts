import { and, eq, isNull } from 'drizzle-orm';
import { lockLiveAccount, lockUsers } from '../accounts/lockUsers';
import { withLockedBooking, type LockedBooking } from '../bookings/lockedBooking';
import { moveOn, passDeadlines } from '../bookings/moveOn';
import { roleIn } from '../bookings/state';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { bookings, caregiverProfiles, erasures, sessions, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { endSockets } from '../live/announce';
import { blockingReason, caughtUpBookings, liveBookings } from './outlook';

async function cancelRequest(locked: LockedBooking, userId: string): Promise<void> {
  await passDeadlines(locked);
  if (locked.booking.status !== 'requested') return;
  const cause = { by: roleIn(locked.booking, userId), at: locked.now };
  await moveOn(locked, { to: 'cancelled', money: 'release' }, cause);
}

/** Offers, blocked days and the search row go with the listing, and push tokens with the sessions. */
async function withdrawUser(tx: Db, userId: string, now: Date): Promise<void> {
  // A draft left for later could still be paid for, by a request that is past the session check.
  await tx.delete(bookings).where(and(eq(bookings.ownerId, userId), isNull(bookings.tab)));
  await tx.delete(caregiverProfiles).where(eq(caregiverProfiles.userId, userId));
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await endSockets(tx, { userId });
  const nobody = { authSubject: null, displayName: '', city: '', avatarUrl: null, roles: [] };
  await tx
    .update(users)
    .set({ ...nobody, deletionRequestedAt: now })
    .where(eq(users.id, userId));
  await tx.insert(erasures).values({ userId, tryAfter: now });
}

/**
 * The part of a deletion that holds at once. It is one transaction under the locks of the user and
 * of everyone they have an open booking with, so no accept or payment can come in between. Gives
 * the time of the deletion.
 */
export async function closeAccount(context: Context, userId: string): Promise<Date> {
  const others = (await caughtUpBookings(context, userId)).map(({ other }) => other.id);
  const closedAt = await context.database.db.transaction(async (tx) => {
    await lockUsers(tx, [userId, ...others]);
    await lockLiveAccount(tx, userId);
    const live = await liveBookings(tx, userId);
    const reason = blockingReason(live);
    if (reason) throw new Refusal('wrongState', reason);
    // A request has just come from someone new. Locking them now would break the order of locks.
    if (live.some(({ other }) => !others.includes(other.id))) return undefined;

    const within = { ...context, database: { ...context.database, db: tx } };
    for (const { booking } of live) {
      await withLockedBooking(within, booking, (locked) => cancelRequest(locked, userId));
    }
    const now = context.clock.now();
    await withdrawUser(tx, userId, now);
    return now;
  });
  return closedAt ?? closeAccount(context, userId);
}
