import type { Earning, PageQuery, Payouts } from '@nearpaw/domain';
import { and, desc, eq, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { shownName } from '../accounts/party';
import type { Context } from '../context';
import { bookings, paymentCalls, users } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { findPayoutAccount, syncPayoutAccount } from './payoutAccounts';

const { seq, status, amountCents, currency } = paymentCalls;

const sumOf = (wanted: 'done' | 'pending'): SQL<number> =>
  sql`coalesce(sum(${amountCents}) filter (where ${status} = ${wanted}), 0)`.mapWith(Number);

async function isReady(context: Context, userId: string): Promise<boolean> {
  const account = await findPayoutAccount(context.database.db, userId);
  return account !== undefined && (account.ready || syncPayoutAccount(context, account.accountId));
}

/** An earning is its payout call. A declined one is left out, since another has taken its place. */
export async function readPayouts(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<Payouts> {
  const { db } = context.database;
  const before = readCursor(page.cursor, z.int());
  const earned = and(eq(paymentCalls.payeeId, userId), ne(status, 'declined'));
  const [payoutReady, totals, rows] = await Promise.all([
    isReady(context, userId),
    db
      .select({ currency, paidCents: sumOf('done'), pendingCents: sumOf('pending') })
      .from(paymentCalls)
      .where(earned)
      .groupBy(currency)
      .orderBy(currency),
    db
      .select({ call: paymentCalls, booking: bookings, owner: users })
      .from(paymentCalls)
      .innerJoin(bookings, eq(bookings.id, paymentCalls.bookingId))
      .innerJoin(users, eq(users.id, bookings.ownerId))
      .where(and(earned, before === undefined ? undefined : lt(seq, before)))
      .orderBy(desc(seq))
      .limit(page.limit + 1),
  ]);
  const { items, nextCursor } = toPage(rows, page.limit, ({ call }) => call.seq);
  const earnings = items.map(({ call, booking, owner }): Earning => ({
    bookingId: booking.id,
    service: booking.service,
    ownerName: shownName(owner),
    reason: booking.status === 'completed' ? 'completed' : 'late_cancellation',
    amountCents: call.amountCents,
    currency: call.currency,
    status: call.status === 'done' ? 'paid' : 'pending',
    earnedAt: booking.statusAt.toISOString(),
  }));
  return { payoutReady, totals, items: earnings, nextCursor };
}
