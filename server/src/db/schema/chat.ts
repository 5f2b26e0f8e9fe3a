import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instantColumn, sequenceColumn } from './columns';

/** One for each pair of people. Who is its owner and who its caregiver is settled when it starts. */
export const threads = pgTable(
  'threads',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    caregiverId: uuid()
      .notNull()
      .references(() => users.id),
    /** Until it has a message, a thread is listed only for those who opened it. */
    ownerOpened: boolean().notNull().default(false),
    caregiverOpened: boolean().notNull().default(false),
    /** The position of the latest message, and of the latest that each side has read. */
    lastPosition: integer().notNull().default(0),
    ownerReadPosition: integer().notNull().default(0),
    caregiverReadPosition: integer().notNull().default(0),
    lastMessageAt: instantColumn(),
    /** Drawn afresh with each message. Orders the chat list. */
    activity: sequenceColumn(),
  },
  (table) => [
    uniqueIndex('threads_one_per_pair').on(
      sql`least(owner_id, caregiver_id)`,
      sql`greatest(owner_id, caregiver_id)`,
    ),
    index('threads_of_owner').on(table.ownerId, table.activity),
    index('threads_of_caregiver').on(table.caregiverId, table.activity),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    /** Counts up within the thread under its row's lock, so this order is the order of commit. */
    position: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    text: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.threadId, table.position),
    uniqueIndex('messages_sent_once').on(table.senderId, table.clientId),
  ],
);
