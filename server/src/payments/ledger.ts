import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { LEDGER_ACCOUNTS, ledger, type LedgerAccount } from '../db/schema';

export type Movement = [source: LedgerAccount, target: LedgerAccount, amountCents: number];

export async function postMovements(
  tx: Db,
  booking: { id: string; currency: string },
  movements: Movement[],
  createdAt: Date,
): Promise<void> {
  const entry = { bookingId: booking.id, currency: booking.currency, createdAt };
  const rows = movements
    .filter(([, , amountCents]) => amountCents !== 0)
    .map(([source, target, amountCents]) => ({ ...entry, source, target, amountCents }));
  if (rows.length > 0) await tx.insert(ledger).values(rows);
}

/** Where one booking's money stands. */
export interface OurBooks {
  heldCents: number;
  capturedCents: number;
  /** Including `refundDueCents`, which the processor has yet to confirm. */
  refundedCents: number;
  refundDueCents: number;
  /** Including `paidOutCents`. */
  caregiverCents: number;
  paidOutCents: number;
  platformCents: number;
}

export function addUp(rows: (typeof ledger.$inferSelect)[]): OurBooks {
  const balance = Object.fromEntries(LEDGER_ACCOUNTS.map((account) => [account, 0])) as Record<
    LedgerAccount,
    number
  >;
  for (const { source, target, amountCents } of rows) {
    balance[source] -= amountCents;
    balance[target] += amountCents;
  }
  return {
    heldCents: balance.hold,
    capturedCents: 0 - balance.card - balance.hold,
    refundedCents: balance.refunded + balance.refund_due,
    refundDueCents: balance.refund_due,
    caregiverCents: balance.caregiver + balance.paid_out,
    paidOutCents: balance.paid_out,
    platformCents: balance.platform,
  };
}

export const booksOf = async (db: Db, bookingId: string): Promise<OurBooks> =>
  addUp(await db.select().from(ledger).where(eq(ledger.bookingId, bookingId)));
