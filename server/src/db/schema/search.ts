import type { GeoPoint, PetKind, ServiceKind } from '@nearpaw/domain';
import {
  bigint,
  customType,
  doublePrecision,
  integer,
  json,
  pgTable,
  real,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { caregiverProfiles } from './caregivers';
import { instantColumn } from './columns';

const timesColumn = customType<{ data: string }>({ dataType: () => 'tstzmultirange' });

/** What a result shows of a listing, kept here so that a page reads no profiles and no offers. */
export interface Card extends GeoPoint {
  photoUrl: string | null;
  areaLabel: string;
  timeZone: string;
  /** Cheapest first. Of equal prices, the first in SERVICE_KINDS comes first. */
  offers: [kind: ServiceKind, priceCents: number, currency: string, petTypes: PetKind[]][];
}

/**
 * One derived row per listed caregiver, written only by `search/rebuild.ts`. A hand-written
 * migration adds the index on (band, lng) that covers every column but `allBusy` and `card`.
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
  card: json().$type<Card>().notNull(),
});
