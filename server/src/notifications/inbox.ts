import type { InboxItem, MarkReadInput, Page, PageQuery } from '@nearpaw/domain';
import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { shownName } from '../accounts/party';
import type { Db } from '../db/database';
import { bookings, notifications, users } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { announce } from '../live/announce';
import { isSilenced, readToggles } from './toggles';
import { bookingWords, messageWords } from './wording';

const { ownerId, service, pets, startAt, endAt, timeZone, timeline } = bookings;

const latestMessage = sql<string | null>`case when ${notifications.kind} = 'message' then (
  select text from messages
  where thread_id = ${notifications.refId} and sender_id = ${notifications.otherId}
  order by position desc limit 1) end`;

/** Latest first. */
export async function listNotifications(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxItem>> {
  const after = readCursor(cursor, z.int().positive());
  const [toggles, rows] = await Promise.all([
    readToggles(db, userId),
    db
      .select({
        row: notifications,
        other: users,
        booking: { ownerId, service, pets, startAt, endAt, timeZone, timeline },
        latestMessage,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.otherId))
      .leftJoin(bookings, eq(bookings.id, notifications.refId))
      .where(
        and(eq(notifications.userId, userId), after ? lt(notifications.seq, after) : undefined),
      )
      .orderBy(desc(notifications.seq))
      .limit(limit + 1),
  ]);
  const page = toPage(rows, limit, ({ row }) => row.seq);
  const items = page.items.map(({ row, other, booking, latestMessage }) => ({
    ...row,
    ...(booking && row.timelineIndex !== null
      ? bookingWords(booking, row.timelineIndex, userId, shownName(other))
      : messageWords(latestMessage, shownName(other))),
    silent: isSilenced(row.kind, toggles),
    readAt: row.readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

const unreadOf = (userId: string) =>
  and(eq(notifications.userId, userId), isNull(notifications.readAt));

export const countUnreadNotifications = (db: Db, userId: string): Promise<number> =>
  db.$count(notifications, unreadOf(userId));

/** Ids that are unknown, already read or someone else's are passed over. */
export async function markRead(
  tx: Db,
  userId: string,
  { ids, refId }: MarkReadInput,
  readAt: Date,
): Promise<void> {
  const named = ids && inArray(notifications.id, ids);
  const about = refId ? eq(notifications.refId, refId) : undefined;
  const marked = await tx
    .update(notifications)
    .set({ readAt })
    .where(and(unreadOf(userId), named, about))
    .returning({ id: notifications.id });
  if (marked.length > 0) await announce(tx, [userId], { type: 'notifications.changed' });
}
