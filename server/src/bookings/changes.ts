import { countUnits, leadTimeProblem, priceUnits } from '@nearpaw/domain';
import type { ChangeInput, ChangeProposal, Stay } from '@nearpaw/domain';
import { onlyRow } from '../db/database';
import { changeProposals } from '../db/schema';
import { Refusal, orRefuse } from '../http/refusal';
import type { Turn } from './act';
import type { LockedBooking } from './lockedBooking';
import { requireMatch } from './matchRules';
import { cardOf, orderAndAwait, refundDownTo } from './money';
import { toProposal } from './present';
import { applyChange, closeChange } from './proposal';
import { rateOf, roleIn, type ChangeRow } from './state';

const MAX_PROPOSALS = 50;

/** A start that stays where it is may be nearer than a new one could be. */
const startProblem = ({ booking, now }: LockedBooking, { startAt }: Stay): string | false =>
  +startAt !== +booking.startAt && leadTimeProblem(startAt, now);

/** Priced at the booking's own rate, whatever the listing says by now. */
export async function proposeChange(
  { locked, allow, cause }: Turn,
  proposedBy: string,
  input: ChangeInput,
): Promise<ChangeProposal> {
  allow('propose_change');
  const { booking, tx } = locked;
  const proposed = booking.timeline.filter(
    ({ event, by }) => event === 'change_proposed' && by === cause.by,
  );
  if (proposed.length >= MAX_PROPOSALS) {
    throw new Refusal(
      'wrongState',
      `You can propose at most ${MAX_PROPOSALS} changes to a booking.`,
    );
  }
  const rate = rateOf(booking);
  const stay = { startAt: new Date(input.newStartAt), endAt: new Date(input.newEndAt) };
  const visits = input.visits ?? booking.units;
  const units = orRefuse(countUnits(rate.unit, stay, booking.timeZone, visits));
  const sameTimes = +stay.startAt === +booking.startAt && +stay.endAt === +booking.endAt;
  const problem =
    startProblem(locked, stay) ||
    (sameTimes && units === booking.units && 'That is the same as the booking is now.');
  if (problem) throw new Refusal('badInput', problem);
  await requireMatch(tx, { ...booking, ...stay }, cause.by);

  const { subtotalCents, totalCents } = priceUnits(rate, units, booking.pets.length);
  const rows = await tx
    .insert(changeProposals)
    .values({
      bookingId: booking.id,
      proposedBy,
      newStartAt: stay.startAt,
      newEndAt: stay.endAt,
      newUnits: units,
      newSubtotalCents: subtotalCents,
      newTotalCents: totalCents,
      status: 'pending',
    })
    .returning();
  locked.record('change_proposed', cause);
  return toProposal(onlyRow(rows));
}

/** An answer names its proposal, so it can never land on a later one that the user hasn't seen. */
function requirePending({ change }: LockedBooking, changeId: string): ChangeRow {
  if (change?.id === changeId) return change;
  throw new Refusal('wrongState', 'That change is no longer waiting for an answer.');
}

export async function acceptChange({ locked, allow, cause }: Turn, id: string): Promise<void> {
  const { newStartAt, newEndAt, newSubtotalCents, newTotalCents } = requirePending(locked, id);
  allow('accept_change');
  const stay = { startAt: newStartAt, endAt: newEndAt };
  const problem = startProblem(locked, stay);
  if (problem) throw new Refusal('wrongState', problem);
  await requireMatch(locked.tx, { ...locked.booking, ...stay }, cause.by);

  const amountCents = newTotalCents - locked.booking.totalCents;
  if (amountCents > 0) {
    const instrument = await cardOf(locked);
    await orderAndAwait(locked, { kind: 'charge', amountCents, instrument }, stay);
    return;
  }
  const platformCents = newTotalCents - newSubtotalCents;
  await refundDownTo(locked, { caregiverCents: newSubtotalCents, platformCents });
  await applyChange(locked, cause);
}

/** The other party rejects a proposal; its author withdraws it. */
export async function rejectChange({ locked, allow, cause }: Turn, id: string): Promise<void> {
  const isAuthor = roleIn(locked.booking, requirePending(locked, id).proposedBy) === cause.by;
  allow(isAuthor ? 'withdraw_change' : 'reject_change');
  await closeChange(locked, isAuthor ? 'change_withdrawn' : 'change_rejected', cause);
}
