import { cancellationShares, leadTimeProblem, moneyText, type Role } from '@nearpaw/domain';
import { Refusal } from '../http/refusal';
import type { Turn } from './act';
import { requirePets } from './draft';
import { requireMatch } from './matchRules';
import { orderAndAwait, theHold } from './money';
import { moveOn } from './moveOn';
import type { BookingRow } from './state';

/** Safe to repeat: once a payment is under way or through, asking again only gives its result. */
export async function pay(turn: Turn, paymentMethod: string): Promise<void> {
  const { locked } = turn;
  const { booking, tx, now } = locked;
  if (turn.cause.by === 'owner' && (booking.status !== 'draft' || booking.awaitedCallId)) return;
  turn.allow('pay');
  const tooSoon = leadTimeProblem(booking.startAt, now);
  if (tooSoon) throw new Refusal('wrongState', tooSoon);
  const petIds = booking.pets.map(({ id }) => id);
  locked.edit({ pets: await requirePets(tx, booking.ownerId, petIds) });
  await requireMatch(tx, locked.booking, 'owner');
  const amountCents = booking.totalCents;
  await orderAndAwait(locked, { kind: 'authorize', amountCents, instrument: paymentMethod });
}

export async function accept({ locked, allow }: Turn): Promise<void> {
  allow('accept');
  await requireMatch(locked.tx, locked.booking, 'caregiver');
  await orderAndAwait(locked, { kind: 'capture', ...theHold(locked) }, locked.booking);
}

export const decline = ({ locked, allow, cause }: Turn): Promise<void> =>
  moveOn(locked, allow('decline'), cause);

export const complete = ({ locked, allow, cause }: Turn): Promise<void> =>
  moveOn(locked, allow('complete'), cause);

/** What the owner gets back, or has released, if this party cancels now. */
export const refundOnCancel = (booking: BookingRow, by: Role, now: Date): number =>
  booking.status === 'requested'
    ? booking.totalCents
    : cancellationShares(booking, by, now).refundCents;

export async function cancel(
  { locked, allow, cause }: Turn,
  expectedRefundCents?: number,
): Promise<void> {
  const transition = allow('cancel');
  const refundCents = refundOnCancel(locked.booking, cause.by, cause.at);
  if (refundCents !== (expectedRefundCents ?? refundCents)) {
    const amount = moneyText(refundCents, locked.booking.currency, 'en');
    throw new Refusal('wrongState', `The refund is now ${amount}, so nothing was cancelled.`);
  }
  await moveOn(locked, transition, cause);
}
