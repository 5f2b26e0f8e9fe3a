import { lockUsers } from '../accounts/lockUsers';
import type { Context } from '../context';
import type { Db } from '../db/database';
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
    await lockUsers(tx, [caregiverId]);
    const result = await work(tx);
    await rebuildSearchRows(tx, [caregiverId], context.clock.now());
    return result;
  });
}
