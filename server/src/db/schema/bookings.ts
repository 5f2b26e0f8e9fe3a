import type { ServiceKind } from '@nearpaw/domain';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { centsColumn, idColumn, instantColumn } from './columns';

/** A hand-written migration adds the constraint that forbids overlapping accepted bookings. */
export const bookings = pgTable('bookings', {
  id: idColumn(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  caregiverId: uuid()
    .notNull()
    .references(() => users.id),
  serviceOfferId: uuid().notNull(),
  service: text().$type<ServiceKind>().notNull(),
  petIds: uuid().array().notNull(),
  startAt: instantColumn().notNull(),
  endAt: instantColumn().notNull(),
  units: integer().notNull(),
  subtotalCents: centsColumn().notNull(),
  feeCents: centsColumn().notNull(),
  totalCents: centsColumn().notNull(),
  currency: text().notNull(),
  status: text().notNull(),
  note: text().notNull().default(''),
  createdAt: instantColumn().notNull(),
  updatedAt: instantColumn().notNull(),
});

export const reviews = pgTable(
  'reviews',
  {
    id: idColumn(),
    /** Null only for the demo's sample reviews. */
    bookingId: uuid()
      .unique()
      .references(() => bookings.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    caregiverId: uuid()
      .notNull()
      .references(() => users.id),
    rating: integer().notNull(),
    text: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.caregiverId, table.createdAt, table.id)],
);
