import type {
  BookedPet,
  BookingStatus,
  BookingTab,
  ChangeProposal,
  ServiceKind,
  TimelineEntry,
} from '@nearpaw/domain';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { centsColumn, idColumn, instantColumn } from './columns';

/** A hand-written migration adds the constraint that forbids overlapping accepted bookings. */
export const bookings = pgTable(
  'bookings',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    caregiverId: uuid()
      .notNull()
      .references(() => users.id),
    /** The offer, its price, the zone and the pets are kept as they were at the request. */
    serviceOfferId: uuid().notNull(),
    service: text().$type<ServiceKind>().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    pets: jsonb().$type<BookedPet[]>().notNull(),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    units: integer().notNull(),
    subtotalCents: centsColumn().notNull(),
    feeCents: centsColumn().notNull(),
    totalCents: centsColumn().notNull(),
    note: text().notNull().default(''),
    status: text().$type<BookingStatus>().notNull(),
    statusAt: instantColumn().notNull(),
    dueAt: instantColumn(),
    timeline: jsonb().$type<TimelineEntry[]>().notNull().default([]),
    paymentIntentId: uuid(),
    /** The processor call on whose answer the next step depends. Until then, nothing else moves. */
    awaitedCallId: uuid(),
    /** Time kept free meanwhile, so that money is never taken for time that has just gone. */
    claimStartAt: instantColumn(),
    claimEndAt: instantColumn(),
    cancelledBy: uuid(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
    tab: text()
      .$type<BookingTab>()
      .generatedAlwaysAs(
        sql`case status when 'draft' then null when 'requested' then 'requests' when 'accepted' then 'upcoming' when 'in_progress' then 'upcoming' else 'past' end`,
      ),
    /** Open bookings are listed by their start, closed ones by when they closed. */
    listedAt: instantColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`case when status in ('requested', 'accepted', 'in_progress') then start_at else status_at end`,
      ),
  },
  (table) => [
    index('bookings_of_owner').on(table.ownerId, table.tab, table.listedAt, table.id),
    index('bookings_of_caregiver').on(table.caregiverId, table.tab, table.listedAt, table.id),
    index('bookings_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('bookings_claiming')
      .on(table.caregiverId)
      .where(sql`claim_start_at is not null`),
    index('bookings_drafts')
      .on(table.createdAt)
      .where(sql`status = 'draft'`),
  ],
);

export const changeProposals = pgTable(
  'change_proposals',
  {
    id: idColumn(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    proposedBy: uuid()
      .notNull()
      .references(() => users.id),
    newStartAt: instantColumn().notNull(),
    newEndAt: instantColumn().notNull(),
    newUnits: integer().notNull(),
    newSubtotalCents: centsColumn().notNull(),
    newTotalCents: centsColumn().notNull(),
    status: text().$type<ChangeProposal['status']>().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    uniqueIndex('one_pending_change')
      .on(table.bookingId)
      .where(sql`status = 'pending'`),
  ],
);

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
