import type { PetKind, ServiceKind } from '@nearpaw/domain';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, kilogramsColumn } from './columns';

export const caregiverProfiles = pgTable('caregiver_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  bio: text().notNull(),
  experienceYears: integer().notNull(),
  photoUrls: text().array().notNull(),
  /** The public grid point. The exact position is never stored. */
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  areaLabel: text().notNull(),
  timeZone: text().notNull(),
  serviceRadiusKm: integer().notNull(),
  petTypes: text().array().$type<PetKind[]>().notNull(),
  maxWeightKg: kilogramsColumn().notNull(),
  /** To two decimals; 0 while unrated. */
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  published: boolean().notNull(),
});

/** Apart from the profile, since payouts can be set up before there is a listing. */
export const payoutAccounts = pgTable('payout_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  accountId: text().notNull().unique(),
  ready: boolean().notNull().default(false),
});

export const serviceOffers = pgTable(
  'service_offers',
  {
    id: idColumn(),
    caregiverId: uuid()
      .notNull()
      .references(() => caregiverProfiles.userId, { onDelete: 'cascade' }),
    kind: text().$type<ServiceKind>().notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    /** Null inherits the profile's limit. */
    petTypes: text().array().$type<PetKind[]>(),
    maxWeightKg: kilogramsColumn(),
  },
  (table) => [unique().on(table.caregiverId, table.kind)],
);

/** Whole days on the caregiver's wall clock, the last one included. */
export const unavailability = pgTable(
  'unavailability',
  {
    id: idColumn(),
    caregiverId: uuid()
      .notNull()
      .references(() => caregiverProfiles.userId, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [index().on(table.caregiverId, table.endDate)],
);
