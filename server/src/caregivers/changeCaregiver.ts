import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import { rebuildSearchRows } from '../search/rebuild';

/**
 * Runs a write that can affect who finds or books a caregiver. Such writes take turns on the
 * caregiver's row, so each sees the result of the one before, and search changes with them.
 */
export function changeCaregiver<Result>(
  context: Context,
  caregiverId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return context.database.db.transaction(async (tx) => {
    await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, caregiverId))
      .for('no key update');
    const result = await work(tx);
    await rebuildSearchRows(tx, [caregiverId], context.clock.now());
    return result;
  });
}
