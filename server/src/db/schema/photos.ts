import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const photos = pgTable(
  'photos',
  {
    url: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);
