import { inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema';

/** Writes that concern the same person take turns. Locking in id order rules out deadlock. */
export async function lockUsers(tx: Db, ids: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for('no key update');
}
