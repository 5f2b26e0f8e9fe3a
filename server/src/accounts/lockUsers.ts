import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { Refusal } from '../http/refusal';

/** Writes that concern the same person take turns. Locking in id order rules out deadlock. */
const lockWhere = (tx: Db, which?: SQL) =>
  tx.select({ id: users.id }).from(users).where(which).orderBy(users.id).for('no key update');

export async function lockUsers(tx: Db, ids: string[]): Promise<void> {
  await lockWhere(tx, inArray(users.id, ids));
}

/** Locks the `count` accounts that follow `after`, or the first ones, and gives their ids. */
export async function lockNextUsers(tx: Db, count: number, after?: string): Promise<string[]> {
  const batch = await lockWhere(tx, after ? gt(users.id, after) : undefined).limit(count);
  return batch.map(({ id }) => id);
}

/**
 * Locks the caller's account for a write that stores something of theirs. A request can pass the
 * session check just before the account is deleted, and must then leave nothing behind.
 */
export async function lockLiveAccount(tx: Db, userId: string): Promise<void> {
  const live = await lockWhere(tx, and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
  if (live.length === 0) throw new Refusal('noSession', 'This account has been deleted.');
}

/** A transaction that starts with `lockLiveAccount`. */
export function writeAs<Result>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockLiveAccount(tx, userId);
    return work(tx);
  });
}
