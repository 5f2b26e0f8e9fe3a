import type { NotificationKind } from '@nearpaw/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from './accounts';
import { idColumn, instantColumn, sequenceColumn } from './columns';

/** Holds only references. It is worded when read, so erasing an account leaves no trace here. */
export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    seq: sequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The person on the other side of the booking or thread. */
    otherId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    /** The thread of a `message`, else the booking. */
    refId: uuid().notNull(),
    /** Which entry of the booking's timeline it tells of. */
    timelineIndex: integer(),
    readAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('notifications_of_user').on(table.userId, table.seq),
    index('notifications_unread')
      .on(table.userId, table.refId)
      .where(sql`read_at is null`),
    uniqueIndex('one_notification_per_thread')
      .on(table.userId, table.refId)
      .where(sql`kind = 'message'`),
  ],
);

/** A token goes with the session that registered it, so signing out clears it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    seq: sequenceColumn(),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionHash)],
);

/** An account with no row has every toggle on. */
export const notificationToggles = pgTable('notification_toggles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  bookings: boolean().notNull().default(true),
  messages: boolean().notNull().default(true),
  reviewReminders: boolean().notNull().default(true),
});
