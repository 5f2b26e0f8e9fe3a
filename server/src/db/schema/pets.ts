import type { PetKind } from '@nearpaw/domain';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, kilogramsColumn, sequenceColumn } from './columns';

export const pets = pgTable(
  'pets',
  {
    id: idColumn(),
    seq: sequenceColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    type: text().$type<PetKind>().notNull(),
    weightKg: kilogramsColumn().notNull(),
    birthYear: integer(),
    photoUrl: text(),
    careNotes: text().notNull().default(''),
  },
  (table) => [index().on(table.ownerId, table.seq)],
);
