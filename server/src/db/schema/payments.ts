import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { bookings } from './bookings';
import { centsColumn, instantColumn, sequenceColumn } from './columns';

export type CallKind = 'authorize' | 'capture' | 'charge' | 'release' | 'refund' | 'payout';

/** Each call to the processor is stored here before it is made, so it can be asked again. */
export const paymentCalls = pgTable(
  'payment_calls',
  {
    id: uuid().primaryKey(),
    seq: sequenceColumn(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    kind: text().$type<CallKind>().notNull(),
    /** The call that opened the charge which this one acts on; its own id if it opens one. */
    chargeId: uuid().notNull(),
    amountCents: centsColumn().notNull(),
    currency: text().notNull(),
    /** The card's token, or for a payout the payee's account at the processor. */
    instrument: text().notNull().default(''),
    payeeId: uuid().references(() => users.id),
    status: text().$type<'pending' | 'done' | 'declined'>().notNull().default('pending'),
    /** The processor's reason for declining, or why its answer is still unknown. */
    problem: text(),
    tryAfter: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    index('payment_calls_pending')
      .on(table.tryAfter)
      .where(sql`status = 'pending'`),
    index('payment_calls_of_payee')
      .on(table.payeeId, table.seq)
      .where(sql`payee_id is not null`),
  ],
);

export const LEDGER_ACCOUNTS = [
  'card',
  'hold',
  'caregiver',
  'platform',
  'refund_due',
  'refunded',
  'paid_out',
] as const;
export type LedgerAccount = (typeof LEDGER_ACCOUNTS)[number];

/** Each row moves money between two of a booking's accounts. A trigger forbids changing rows. */
export const ledger = pgTable(
  'ledger',
  {
    seq: sequenceColumn().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    source: text().$type<LedgerAccount>().notNull(),
    target: text().$type<LedgerAccount>().notNull(),
    amountCents: centsColumn().notNull(),
    currency: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.bookingId), check('ledger_amount_positive', sql`amount_cents > 0`)],
);
