import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { writeAs } from '../accounts/lockUsers';
import { changeCaregiver } from '../caregivers/changeCaregiver';
import type { Context } from '../context';
import { onlyRow, type Db } from '../db/database';
import { payoutAccounts } from '../db/schema';

export type PayoutAccount = typeof payoutAccounts.$inferSelect;

export async function findPayoutAccount(
  db: Db,
  userId: string,
): Promise<PayoutAccount | undefined> {
  const [account] = await db.select().from(payoutAccounts).where(eq(payoutAccounts.userId, userId));
  return account;
}

/** The user's account, with its id stored before the processor hears of it. */
export async function openPayoutAccount(db: Db, userId: string): Promise<PayoutAccount> {
  return onlyRow(
    await writeAs(db, userId, (tx) =>
      tx
        .insert(payoutAccounts)
        .values({ userId, accountId: randomUUID() })
        .onConflictDoUpdate({ target: payoutAccounts.userId, set: { userId } })
        .returning(),
    ),
  );
}

/** Asks the processor whether an account can be paid, and lists its caregiver accordingly. */
export async function syncPayoutAccount(context: Context, accountId: string): Promise<boolean> {
  const ready = await context.processor.isPayoutReady(accountId);
  const isThisOne = eq(payoutAccounts.accountId, accountId);
  const [account] = await context.database.db.select().from(payoutAccounts).where(isThisOne);
  if (account && account.ready !== ready) {
    await changeCaregiver(context, account.userId, (tx) =>
      tx.update(payoutAccounts).set({ ready }).where(isThisOne),
    );
  }
  return ready;
}
