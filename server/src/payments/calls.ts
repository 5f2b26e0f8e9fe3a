import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { paymentCalls } from '../db/schema';
import type { CardProcessor, Outcome } from './processor';

export type PaymentCall = typeof paymentCalls.$inferSelect;

export type NewCall = Omit<typeof paymentCalls.$inferInsert, 'id' | 'chargeId'> & {
  chargeId?: string;
};

/** Stores a call, to be made once the transaction has committed. Gives its id. */
export async function storeCall(tx: Db, call: NewCall): Promise<string> {
  const id = randomUUID();
  await tx.insert(paymentCalls).values({ ...call, id, chargeId: call.chargeId ?? id });
  return id;
}

export const callsOf = (db: Db, bookingId: string): Promise<PaymentCall[]> =>
  db
    .select()
    .from(paymentCalls)
    .where(eq(paymentCalls.bookingId, bookingId))
    .orderBy(paymentCalls.seq);

function makeCall(processor: CardProcessor, call: PaymentCall): Promise<Outcome> {
  const { id, chargeId, amountCents, currency, instrument } = call;
  const money = { id, reference: call.bookingId, amountCents, currency };
  switch (call.kind) {
    case 'authorize':
    case 'charge':
      return processor[call.kind]({ ...money, paymentMethod: instrument });
    case 'capture':
    case 'release':
      return processor[call.kind]({ id, chargeId });
    case 'refund':
      return processor.refund({ id, chargeId, amountCents });
    case 'payout':
      return processor.payOut({ ...money, accountId: instrument });
  }
}

/** Asks a second time if the first answer is lost. Throws when the outcome is still unknown. */
export const askProcessor = (processor: CardProcessor, call: PaymentCall): Promise<Outcome> =>
  makeCall(processor, call).catch(() => makeCall(processor, call));

/** Spreads a refund over a booking's charges, newest first, leaving out what is already refunded. */
export function splitRefund(
  calls: PaymentCall[],
  refundCents: number,
): Pick<PaymentCall, 'chargeId' | 'amountCents'>[] {
  const refundable = new Map<string, number>();
  for (const { kind, status, chargeId, amountCents } of calls) {
    if ((kind === 'capture' || kind === 'charge') && status === 'done') {
      refundable.set(chargeId, amountCents);
    } else if (kind === 'refund' && status !== 'declined') {
      refundable.set(chargeId, (refundable.get(chargeId) ?? 0) - amountCents);
    }
  }
  let left = refundCents;
  const parts = [...refundable].reverse().flatMap(([chargeId, available]) => {
    const amountCents = Math.min(left, available);
    left -= amountCents;
    return amountCents > 0 ? { chargeId, amountCents } : [];
  });
  if (left > 0) throw new Error('A refund is larger than what was captured.');
  return parts;
}
