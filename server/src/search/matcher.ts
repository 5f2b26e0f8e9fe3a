import type { Animal, GeoPoint, PetKind, SearchResults } from '@nearpaw/domain';
import type { SearchSort, ServiceKind, Stay } from '@nearpaw/domain';
import type { Database } from '../db/database';

/** When a caregiver must be free: for per-night services, and for the rest. Null matches nobody. */
export type Stays = Record<'nights' | 'days', Stay | null>;

/** A place in the order of results. The rating counts only when sorting by it. */
export interface Position {
  ratingAvg: number;
  ratingCount: number;
  /** Any measure that grows with distance, and that the matcher can compare exactly. */
  remoteness: number;
  id: string;
}

export interface Criteria {
  searcherId: string;
  centre: GeoPoint;
  radiusKm: number;
  household: Animal[];
  service?: ServiceKind;
  stays?: Stays;
  sort: SearchSort;
  after?: Position;
  /** The most matches to give in full. */
  take: number;
}

export interface Match extends Position, GeoPoint {
  distanceKm: number;
  displayName: string;
  photoUrl: string | null;
  sample: boolean;
  areaLabel: string;
  timeZone: string;
  /** The rest is the cheapest matching offer. Of equal prices, the first in SERVICE_KINDS wins. */
  kind: ServiceKind;
  priceCents: number;
  currency: string;
  petTypes: PetKind[];
}

export interface Matches extends Pick<SearchResults, 'total' | 'counts'> {
  page: Match[];
}

/** Page, total and counts, all from one snapshot of the database. */
export type Matcher = (database: Database, criteria: Criteria) => Promise<Matches>;
