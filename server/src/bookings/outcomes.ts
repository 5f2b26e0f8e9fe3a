import { HOUR_MS } from '@nearpaw/domain';
import type { CallKind } from '../db/schema';
import type { PaymentCall } from '../payments/calls';
import type { LockedBooking } from './lockedBooking';
import { order, post } from './money';
import { applyChange, pendingChange } from './proposal';

/* What the processor's answers mean for a booking. A step is dated from when it was asked for. */

type Handler = (locked: LockedBooking, call: PaymentCall) => Promise<void>;

export const ON_SUCCESS: Record<CallKind, Handler> = {
  async authorize(locked, { id, amountCents, createdAt }) {
    await post(locked, ['card', 'hold', amountCents]);
    locked.edit({ paymentIntentId: id });
    locked.enter('requested', { by: 'owner', at: createdAt });
  },
  async capture(locked, { createdAt }) {
    const { subtotalCents, feeCents } = locked.booking;
    await post(locked, ['hold', 'caregiver', subtotalCents], ['hold', 'platform', feeCents]);
    locked.enter('accepted', { by: 'caregiver', at: createdAt });
  },
  async charge(locked, { amountCents, createdAt }) {
    const { newSubtotalCents, proposedBy } = pendingChange(locked);
    const earned = newSubtotalCents - locked.booking.subtotalCents;
    await post(locked, ['card', 'caregiver', earned], ['card', 'platform', amountCents - earned]);
    const by = proposedBy === locked.booking.ownerId ? 'caregiver' : 'owner';
    await applyChange(locked, { by, at: createdAt });
  },
  release: (locked, { amountCents }) => post(locked, ['hold', 'card', amountCents]),
  refund: (locked, { amountCents }) => post(locked, ['refund_due', 'refunded', amountCents]),
  payout: (locked, { amountCents }) => post(locked, ['caregiver', 'paid_out', amountCents]),
};

const RETRY_DECLINED_MS = HOUR_MS;

/** Money that we take may be refused, and the booking stays as it was. Money that we owe stays owed. */
export async function onDecline(
  locked: LockedBooking,
  { kind, chargeId, amountCents, instrument, payeeId }: PaymentCall,
  message: string,
): Promise<void> {
  if (kind === 'authorize') return;
  if (kind === 'capture' || kind === 'charge') {
    locked.record('payment_failed', { by: null, at: locked.now }, message);
    return;
  }
  const later = new Date(locked.now.getTime() + RETRY_DECLINED_MS);
  await order(locked, { kind, chargeId, amountCents, instrument, payeeId }, later);
}
