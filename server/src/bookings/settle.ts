import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { paymentCalls } from '../db/schema';
import { askProcessor, callsOf, type PaymentCall } from '../payments/calls';
import type { Outcome } from '../payments/processor';
import { withLockedBooking, type BookingKey, type LockedBooking } from './lockedBooking';
import { passDeadlines } from './moveOn';
import { ON_SUCCESS, onDecline } from './outcomes';

const RETRY_UNKNOWN_MS = 5_000;

const stillPending = (call: PaymentCall): SQL | undefined =>
  and(eq(paymentCalls.id, call.id), sql`status = 'pending'`);

/** Any number of processes may ask about one call. Only the first to get here books the answer. */
async function bookOutcome(
  locked: LockedBooking,
  call: PaymentCall,
  outcome: Outcome,
): Promise<void> {
  const claimed = await locked.tx
    .update(paymentCalls)
    .set({ status: outcome.ok ? 'done' : 'declined', problem: outcome.ok ? null : outcome.message })
    .where(stillPending(call))
    .returning({ id: paymentCalls.id });
  if (claimed.length === 0) return;
  if (locked.booking.awaitedCallId === call.id) {
    locked.edit({ awaitedCallId: null, claimStartAt: null, claimEndAt: null });
  }
  await (outcome.ok
    ? ON_SUCCESS[call.kind](locked, call)
    : onDecline(locked, call, outcome.message));
  await passDeadlines(locked);
}

async function settleCall(context: Context, key: BookingKey, call: PaymentCall): Promise<void> {
  let outcome: Outcome;
  try {
    outcome = await askProcessor(context.processor, call);
  } catch (error) {
    const tryAfter = new Date(context.clock.now().getTime() + RETRY_UNKNOWN_MS);
    await context.database.db
      .update(paymentCalls)
      .set({ tryAfter, problem: String(error) })
      .where(stillPending(call));
    return;
  }
  await withLockedBooking(context, key, (locked) => bookOutcome(locked, call, outcome));
}

/**
 * Makes a booking's stored calls that are due, and `awaitedCallId` even if it is not, once each.
 * It may stop at any point: whoever comes next starts again from what is stored.
 */
export async function settleCalls(
  context: Context,
  key: BookingKey & { awaitedCallId: string | null },
): Promise<PaymentCall[]> {
  const asked = new Set<string>();
  for (;;) {
    const calls = await callsOf(context.database.db, key.id);
    const now = context.clock.now();
    const next = calls.find(
      ({ id, status, tryAfter }) =>
        status === 'pending' && !asked.has(id) && (tryAfter <= now || id === key.awaitedCallId),
    );
    if (!next) return calls;
    asked.add(next.id);
    await settleCall(context, key, next);
  }
}
