import type { Stay } from '@nearpaw/domain';
import { callsOf, splitRefund, storeCall, type NewCall } from '../payments/calls';
import { postMovements, type Movement } from '../payments/ledger';
import { findPayoutAccount } from '../payments/payoutAccounts';
import type { LockedBooking } from './lockedBooking';

/* What a booking asks of the processor. Calls are only stored here; `settle.ts` makes them. */

type Order = Pick<NewCall, 'kind' | 'amountCents' | 'chargeId' | 'instrument' | 'payeeId'>;

export function order(locked: LockedBooking, call: Order, tryAfter = locked.now): Promise<string> {
  const { id: bookingId, currency } = locked.booking;
  locked.orderedCall = true;
  return storeCall(locked.tx, { ...call, bookingId, currency, tryAfter, createdAt: locked.now });
}

/** Orders a call and stops the booking until it is answered, keeping `claim` free meanwhile. */
export async function orderAndAwait(
  locked: LockedBooking,
  call: Order,
  claim?: Stay,
): Promise<void> {
  locked.edit({
    awaitedCallId: await order(locked, call),
    claimStartAt: claim?.startAt ?? null,
    claimEndAt: claim?.endAt ?? null,
  });
}

export function post(locked: LockedBooking, ...movements: Movement[]): Promise<void> {
  locked.movedMoney = true;
  return postMovements(locked.tx, locked.booking, movements, locked.now);
}

/** Names the hold that was made when the booking was requested. */
export function theHold({ booking }: LockedBooking): Pick<Order, 'chargeId' | 'amountCents'> {
  if (!booking.paymentIntentId) throw new Error('The booking has no hold.');
  return { chargeId: booking.paymentIntentId, amountCents: booking.totalCents };
}

/** The card that the booking was paid with. */
export async function cardOf(locked: LockedBooking): Promise<string | undefined> {
  const calls = await callsOf(locked.tx, locked.booking.id);
  return calls.find(({ id }) => id === locked.booking.paymentIntentId)?.instrument;
}

/** Cuts the two shares down to `kept`, and orders the difference refunded. */
export async function refundDownTo(
  locked: LockedBooking,
  kept: { caregiverCents: number; platformCents: number },
): Promise<void> {
  const { id, subtotalCents, feeCents } = locked.booking;
  const fromCaregiver = subtotalCents - kept.caregiverCents;
  const fromPlatform = feeCents - kept.platformCents;
  await post(
    locked,
    ['caregiver', 'refund_due', fromCaregiver],
    ['platform', 'refund_due', fromPlatform],
  );
  for (const part of splitRefund(await callsOf(locked.tx, id), fromCaregiver + fromPlatform)) {
    await order(locked, { kind: 'refund', ...part });
  }
}

export async function payCaregiver(locked: LockedBooking, amountCents: number): Promise<void> {
  if (amountCents === 0) return;
  const payeeId = locked.booking.caregiverId;
  const account = await findPayoutAccount(locked.tx, payeeId);
  if (!account) throw new Error('A caregiver with earnings has no payout account.');
  await order(locked, { kind: 'payout', amountCents, payeeId, instrument: account.accountId });
}
