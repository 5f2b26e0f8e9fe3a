import type { ChatMessage, Page, PageQuery } from '@nearpaw/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database';
import { messages, threads } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { noSuchThread } from './parties';
import { threadsOf } from './unread';

export const toMessage = (row: typeof messages.$inferSelect): ChatMessage => ({
  id: row.id,
  threadId: row.threadId,
  clientId: row.clientId,
  senderId: row.senderId,
  text: row.text,
  createdAt: row.createdAt.toISOString(),
});

/** Newest first. */
export async function listMessages(
  db: Db,
  userId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatMessage>> {
  const before = readCursor(cursor, z.int32().positive());
  if (!(await db.$count(threads, and(eq(threads.id, threadId), threadsOf(userId))))) {
    throw noSuchThread();
  }
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), before ? lt(messages.position, before) : undefined))
    .orderBy(desc(messages.position))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ position }) => position);
  return { items: items.map(toMessage), nextCursor };
}
