import { judgeAction, type BookingAction, type PartyTransition, type Role } from '@nearpaw/domain';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { catchUp, isBehind } from './due';
import { withLockedBooking, type LockedBooking } from './lockedBooking';
import { passDeadlines } from './moveOn';
import { settleCalls } from './settle';
import { factsOf, requireState, roleIn } from './state';

const STILL_CONFIRMING = 'A payment for this booking is still being confirmed. Try again shortly.';

/** One party's turn at a booking. */
export interface Turn {
  locked: LockedBooking;
  cause: { by: Role; at: Date };
  /** The table's row for an action. Refuses if this party may not take it now. */
  allow(action: BookingAction): PartyTransition;
}

function turnOf(locked: LockedBooking, userId: string): Turn {
  const by = roleIn(locked.booking, userId);
  return {
    locked,
    cause: { by, at: locked.now },
    allow(action) {
      const verdict = judgeAction(action, factsOf(locked), by, locked.now);
      if (!verdict.allowed) throw new Refusal(verdict.reason, verdict.message);
      if (locked.booking.awaitedCallId) throw new Refusal('wrongState', STILL_CONFIRMING);
      return verdict.transition;
    },
  };
}

/**
 * Brings a booking up to date, gives a party their turn under its lock, and then makes the calls
 * that the turn stored. If the turn awaits one, its failure is the request's.
 */
export async function takeTurn<Result>(
  context: Context,
  userId: string,
  bookingId: string,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  const { booking: found } = await requireState(context.database.db, userId, bookingId);
  if (isBehind(found, context.clock.now())) await catchUp(context, found);

  const { result, booking, orderedCall } = await withLockedBooking(
    context,
    found,
    async (locked) => {
      await passDeadlines(locked);
      const result = await work(turnOf(locked, userId));
      return { result, booking: locked.booking, orderedCall: locked.orderedCall };
    },
  );
  if (!orderedCall && !booking.awaitedCallId) return result;

  const calls = await settleCalls(context, booking);
  const awaited = calls.find(({ id }) => id === booking.awaitedCallId);
  if (awaited?.status === 'pending') throw new Refusal('notYetKnown', STILL_CONFIRMING);
  if (awaited?.status === 'declined') {
    const whose = userId === booking.ownerId ? '' : 'The owner’s payment failed. ';
    throw new Refusal('cardError', `${whose}${awaited.problem}`);
  }
  return result;
}
