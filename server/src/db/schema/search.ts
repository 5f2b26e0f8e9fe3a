import {
  bigint,
  customType,
  doublePrecision,
  integer,
  pgTable,
  real,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { caregiverProfiles } from './caregivers';
import { instantColumn } from './columns';

const timesColumn = customType<{ data: string }>({ dataType: () => 'tstzmultirange' });

/**
 * One derived row per listed caregiver, written only by `search/rebuild.ts`. A hand-written
 * migration adds the index on (band, lng) that covers every column but `allBusy`.
 */
export const searchRows = pgTable('search_rows', {
  id: uuid()
    .primaryKey()
    .references(() => caregiverProfiles.userId, { onDelete: 'cascade' }),
  band: smallint().notNull(),
  lng: real().notNull(),
  /** The public point as a unit vector. */
  x: doublePrecision().notNull(),
  y: doublePrecision().notNull(),
  z: doublePrecision().notNull(),
  /** The cosine of the service radius. */
  reach: doublePrecision().notNull(),
  /** Each service's limits, packed as `search/lanes.ts` describes. */
  refused: bigint({ mode: 'bigint' }).notNull(),
  gramsHigh: bigint({ mode: 'bigint' }).notNull(),
  gramsLow: bigint({ mode: 'bigint' }).notNull(),
  ratingAvg: doublePrecision().notNull(),
  ratingCount: integer().notNull(),
  /** The end of the last busy time that `comingBusy` leaves out. */
  omittedUntil: instantColumn(),
  comingBusy: timesColumn(),
  allBusy: timesColumn(),
});
