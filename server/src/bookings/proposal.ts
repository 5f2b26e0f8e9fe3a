import type { TimelineEntry } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { changeProposals } from '../db/schema';
import type { Cause, LockedBooking } from './lockedBooking';
import type { ChangeRow } from './state';

export function pendingChange({ change }: LockedBooking): ChangeRow {
  if (!change) throw new Error('The booking has no pending change.');
  return change;
}

type Ending = Extract<
  TimelineEntry['event'],
  'change_accepted' | 'change_rejected' | 'change_withdrawn' | 'change_lapsed'
>;

export async function closeChange(
  locked: LockedBooking,
  ending: Ending,
  cause: Cause,
): Promise<void> {
  await locked.tx
    .update(changeProposals)
    .set({ status: ending === 'change_accepted' ? 'accepted' : 'rejected' })
    .where(eq(changeProposals.id, pendingChange(locked).id));
  locked.change = null;
  locked.record(ending, cause);
}

/** Gives the booking the proposal's times and price. Its money must already have moved. */
export async function applyChange(locked: LockedBooking, cause: Cause): Promise<void> {
  const change = pendingChange(locked);
  locked.edit({
    startAt: change.newStartAt,
    endAt: change.newEndAt,
    units: change.newUnits,
    subtotalCents: change.newSubtotalCents,
    feeCents: change.newTotalCents - change.newSubtotalCents,
    totalCents: change.newTotalCents,
  });
  await closeChange(locked, 'change_accepted', cause);
}
