import type { Role } from '@nearpaw/domain';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from './columns';

export const users = pgTable('users', {
  id: idColumn(),
  authSubject: text().unique(),
  displayName: text().notNull().default(''),
  roles: text().array().$type<Role[]>().notNull().default([]),
  city: text().notNull().default(''),
  avatarUrl: text(),
  /** One of the demo's made-up people. */
  sample: boolean().notNull().default(false),
  deletionRequestedAt: instantColumn(),
  createdAt: instantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Deleted accounts of which something is still to be erased. */
export const erasures = pgTable('erasures', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  tryAfter: instantColumn().notNull(),
});
