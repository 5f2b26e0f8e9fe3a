import { cancellationShares, timedTransition } from '@nearpaw/domain';
import type { BookingStatus, MoneyEffect } from '@nearpaw/domain';
import type { Cause, LockedBooking } from './lockedBooking';
import { order, payCaregiver, refundDownTo, theHold } from './money';
import { closeChange } from './proposal';

/**
 * Takes a transition whose money can follow after it: a release, refund or payout is ordered now
 * and asked for until it succeeds. Transitions that need money first end in `settle.ts`.
 */
export async function moveOn(
  locked: LockedBooking,
  { to, money }: { to: BookingStatus; money?: MoneyEffect },
  cause: Cause,
): Promise<void> {
  const { booking } = locked;
  if (locked.change) await closeChange(locked, 'change_lapsed', { ...cause, by: null });
  if (money === 'release') await order(locked, { kind: 'release', ...theHold(locked) });
  if (money === 'pay_out') await payCaregiver(locked, booking.subtotalCents);
  if (money === 'refund' && cause.by) {
    const shares = cancellationShares(booking, cause.by, cause.at);
    await refundDownTo(locked, shares);
    await payCaregiver(locked, shares.caregiverCents);
  }
  if (to === 'cancelled') {
    locked.edit({ cancelledBy: cause.by === 'owner' ? booking.ownerId : booking.caregiverId });
  }
  locked.enter(to, cause);
}

/** Takes each transition whose time has come, dated at its deadline however late we are. */
export async function passDeadlines(locked: LockedBooking): Promise<void> {
  const next = timedTransition(locked.booking.status);
  if (!next || locked.booking.awaitedCallId) return;
  const at = new Date(next.deadline(locked.booking));
  if (at > locked.now) return;
  await moveOn(locked, next, { by: null, at });
  await passDeadlines(locked);
}
