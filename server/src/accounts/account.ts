import type { Account, AccountInput } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';
import { users } from '../db/schema';
import { requireOwnPhotos } from '../photos/ownership';
import { writeAs } from './lockUsers';
import { isDemoSubject } from './sessions';

export const toAccount = (user: typeof users.$inferSelect): Account => ({
  id: user.id,
  displayName: user.displayName,
  city: user.city,
  roles: user.roles,
  avatarUrl: user.avatarUrl,
  hasRecoveryKey: user.authSubject !== null && !isDemoSubject(user.authSubject),
  createdAt: user.createdAt.toISOString(),
});

export async function readAccount(db: Db, userId: string): Promise<Account> {
  return toAccount(onlyRow(await db.select().from(users).where(eq(users.id, userId))));
}

export function updateAccount(db: Db, userId: string, input: AccountInput): Promise<Account> {
  return writeAs(db, userId, async (tx) => {
    const current = await readAccount(tx, userId);
    if (Object.keys(input).length === 0) return current;
    await requireOwnPhotos(tx, userId, [input.avatarUrl], [current.avatarUrl]);
    return toAccount(
      onlyRow(await tx.update(users).set(input).where(eq(users.id, userId)).returning()),
    );
  });
}
