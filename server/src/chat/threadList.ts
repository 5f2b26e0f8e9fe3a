import type { Page, PageQuery, Thread } from '@nearpaw/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { toParty } from '../accounts/party';
import type { Db } from '../db/database';
import { messages, threads, users } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { toMessage } from './history';
import { noSuchThread } from './parties';
import { threadsOf, unreadInThread } from './unread';

/** Joins a row of `threads` to its last message. */
export const isLastMessage = sql`messages.id = (
  select id from messages latest where latest.thread_id = threads.id order by position desc limit 1)`;

async function loadThreads(
  db: Db,
  userId: string,
  chosen: SQL | undefined,
): Promise<(Thread & { activity: number })[]> {
  const otherId = sql`case when threads.owner_id = ${userId}
    then threads.caregiver_id else threads.owner_id end`;
  const rows = await db
    .select({ thread: threads, other: users, last: messages, unreadCount: unreadInThread(userId) })
    .from(threads)
    .innerJoin(users, eq(users.id, otherId))
    .leftJoin(messages, isLastMessage)
    .where(chosen)
    .orderBy(desc(threads.activity));
  return rows.map(({ thread, other, last, unreadCount }) => ({
    id: thread.id,
    ownerId: thread.ownerId,
    caregiverId: thread.caregiverId,
    other: toParty(other),
    lastMessage: last && toMessage(last),
    lastMessageAt: thread.lastMessageAt?.toISOString() ?? null,
    unreadCount,
    activity: thread.activity,
  }));
}

export async function readThread(db: Db, userId: string, threadId: string): Promise<Thread> {
  const [thread] = await loadThreads(db, userId, and(eq(threads.id, threadId), threadsOf(userId)));
  if (!thread) throw noSuchThread();
  return thread;
}

/** The thread with the latest message comes first. */
export async function listThreads(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Thread>> {
  const before = readCursor(cursor, z.int().positive());
  const rest = before ? sql`and activity < ${before}` : sql``;
  const firstRows = sql`order by activity desc limit ${limit + 1}`;
  // One short index scan for each side, however many threads the user has.
  const ids = sql`select id from (
    (select id, activity from threads where owner_id = ${userId}
      and (owner_opened or last_position > 0) ${rest} ${firstRows})
    union all
    (select id, activity from threads where caregiver_id = ${userId}
      and (caregiver_opened or last_position > 0) ${rest} ${firstRows})) heads ${firstRows}`;
  const rows = await loadThreads(db, userId, sql`threads.id = any(array(${ids}))`);
  return toPage(rows, limit, ({ activity }) => activity);
}
