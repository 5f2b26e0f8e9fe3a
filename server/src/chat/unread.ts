import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../db/database';
import { threads } from '../db/schema';

/** Chooses the threads that this user is in. */
export const threadsOf = (userId: string): SQL | undefined =>
  or(eq(threads.ownerId, userId), eq(threads.caregiverId, userId));

const readPosition = (userId: string): SQL => sql`case when threads.owner_id = ${userId}
  then threads.owner_read_position else threads.caregiver_read_position end`;

/** How many messages in a row of `threads` this user has yet to read. */
export const unreadInThread = (userId: string): SQL<number> => sql`(
  select count(*)::int from messages unread
  where unread.thread_id = threads.id and unread.sender_id <> ${userId}
    and unread.position > ${readPosition(userId)})`;

export async function countUnreadMessages(db: Db, userId: string): Promise<number> {
  const total = sql<number>`coalesce(sum(${unreadInThread(userId)}), 0)::int`;
  const behind = and(threadsOf(userId), gt(threads.lastPosition, readPosition(userId)));
  return onlyRow(await db.select({ total }).from(threads).where(behind)).total;
}
