import { HOUR_MS, PET_TYPES, SEARCH_SORTS, SERVICE_KINDS } from '@nearpaw/domain';
import { publicPoint, shiftDay } from '@nearpaw/domain';
import type { DayRange, GeoPoint, PetKind, SearchQuery, ServiceKind, Stay } from '@nearpaw/domain';
import type { Db } from '../../db/database';
import { insertAll } from '../../db/insertAll';
import * as schema from '../../db/schema';
import type { Dice } from '../../stand-in/dice';
import { rebuildAllSearchRows } from '../rebuild';

export interface Cluster extends GeoPoint {
  /** In degrees of latitude and longitude. */
  spread: [number, number];
  zones: string[];
}

export const DOWNTOWN: Cluster = {
  lat: 52.52,
  lng: 13.4,
  spread: [0.01, 0.01],
  zones: ['Europe/Berlin'],
};

/** Havana's clocks skip midnight on 14 March 2027, and Berlin's go forward on the 28th. */
export const CLUSTERS: Cluster[] = [
  DOWNTOWN,
  { ...DOWNTOWN, spread: [0.3, 0.5] },
  { lat: 23.1, lng: -82.4, spread: [0.1, 0.1], zones: ['America/Havana', 'America/New_York'] },
  { lat: -16.8, lng: 180, spread: [0.15, 0.15], zones: ['Pacific/Fiji', 'Pacific/Pago_Pago'] },
  { lat: 0, lng: 0, spread: [0.1, 0.1], zones: ['UTC', 'Asia/Kathmandu'] },
  { lat: 89.85, lng: 0, spread: [0.15, 180], zones: ['Arctic/Longyearbyen'] },
  { lat: -89.9, lng: 0, spread: [0.1, 180], zones: ['Antarctica/McMurdo'] },
];

/** A gram apart, on both sides of the point where a weight is split in two, and at the extremes. */
const WEIGHTS_KG = [0.1, 2.047, 2.048, 2.049, 4.095, 4.096, 9.999, 10, 10.001, 40, 99.999, 100];

const some = <T>(dice: Dice, choices: readonly T[], odds: number): T[] =>
  choices.filter(() => dice.chance(odds));
const times = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index));

function pointIn(dice: Dice, { lat, lng, spread }: Cluster): GeoPoint {
  const shift = (degrees: number): number => (dice.fraction() * 2 - 1) * degrees;
  return { lat: lat + shift(spread[0]), lng: ((lng + shift(spread[1]) + 540) % 360) - 180 };
}

/** Within about a month of 1 March 2027, some of it before. */
export function randomDays(dice: Dice): DayRange {
  const startDate = shiftDay('2027-03-01', dice.between(-4, 30));
  return { startDate, endDate: shiftDay(startDate, dice.between(0, 3)) };
}

export function randomStay(dice: Dice): Stay {
  const start = Date.parse(randomDays(dice).startDate) + dice.between(0, 23) * HOUR_MS;
  const hours = dice.pick([1, 1, 3, 10, 24, 73]);
  return { startAt: new Date(start), endAt: new Date(start + hours * HOUR_MS) };
}

interface Terms extends GeoPoint {
  serviceRadiusKm: number;
  petTypes: PetKind[];
  maxWeightKg: number;
  published: boolean;
  offers: { kind: ServiceKind; priceCents: number; petTypes?: PetKind[]; maxWeightKg?: number }[];
}

export function randomTerms(dice: Dice, cluster: Cluster): Terms {
  const always = dice.pick(PET_TYPES);
  const petTypes = PET_TYPES.filter((type) => type === always || dice.chance(0.7));
  const maxWeightKg = dice.pick([...WEIGHTS_KG, 40, 100, 100]);
  return {
    ...publicPoint(pointIn(dice, cluster)),
    serviceRadiusKm: dice.pick([1, 5, 10, 25, 50, 50]),
    petTypes,
    maxWeightKg,
    published: dice.chance(0.95),
    offers: some(dice, SERVICE_KINDS, 0.5).map((kind) => ({
      kind,
      priceCents: dice.pick([1000, 1000, 2505, 3000]),
      petTypes: dice.chance(0.3)
        ? petTypes.filter((it) => it === always || dice.chance(0.5))
        : undefined,
      maxWeightKg: dice.chance(0.3) ? Math.min(maxWeightKg, dice.pick(WEIGHTS_KG)) : undefined,
    })),
  };
}

export const bookingRow = (
  caregiverId: string,
  stay: Stay,
  status: (typeof schema.bookings.$inferInsert)['status'] = 'accepted',
): typeof schema.bookings.$inferInsert => ({
  ownerId: caregiverId,
  caregiverId,
  serviceOfferId: caregiverId,
  service: 'walk',
  pets: [],
  priceCents: 1000,
  timeZone: 'UTC',
  statusAt: stay.startAt,
  ...stay,
  units: 1,
  subtotalCents: 1000,
  feeCents: 100,
  totalCents: 1100,
  currency: 'EUR',
  status,
  createdAt: stay.startAt,
  updatedAt: stay.startAt,
});

const STATUSES = [
  'accepted',
  'accepted',
  'in_progress',
  'requested',
  'cancelled',
  'completed',
] as const;

/** Loads caregivers straight into the tables, which allows any zone, rating and past. */
export async function loadRandomWorld(db: Db, dice: Dice, size: number, now: Date): Promise<void> {
  const people = times(size, () => {
    const cluster = dice.pick(CLUSTERS);
    const { offers, ...terms } = randomTerms(dice, cluster);
    return { id: dice.uuid(), offers, terms, timeZone: dice.pick(cluster.zones) };
  });
  const load = (
    table: Parameters<typeof insertAll>[1],
    rowsOf: (person: (typeof people)[number]) => object | object[],
  ): Promise<void> => insertAll(db, table, people.flatMap(rowsOf));

  await load(schema.users, ({ id }) => ({
    id,
    displayName: `Sample ${id}`,
    avatarUrl: dice.pick([null, `/avatar/${id}`]),
    sample: dice.chance(0.5),
    createdAt: now,
  }));
  await load(schema.caregiverProfiles, ({ id, terms, timeZone }) => {
    const ratingCount = dice.pick([0, 3, 3, 12]);
    return {
      userId: id,
      ...terms,
      timeZone,
      bio: '',
      experienceYears: 1,
      areaLabel: timeZone,
      photoUrls: some(dice, [`/first/${id}`, `/second/${id}`], 0.5),
      ratingCount,
      ratingAvg: ratingCount && dice.pick([1, 4.33, 4.67, 5]),
    };
  });
  await load(schema.payoutAccounts, ({ id }) =>
    dice.chance(0.97) ? { userId: id, accountId: id, ready: dice.chance(0.95) } : [],
  );
  await load(schema.serviceOffers, ({ id, offers }) =>
    offers.map((offer) => ({ caregiverId: id, currency: 'EUR', ...offer })),
  );
  await load(schema.unavailability, ({ id }) =>
    times(dice.between(0, 3), () => ({ caregiverId: id, ...randomDays(dice) })),
  );
  await load(schema.bookings, ({ id }) => {
    // A few have more bookings than the index holds.
    const stays = times(dice.pick([0, 0, 0, 1, 1, 2, 2, 4, 4, 8, 150]), () => randomStay(dice));
    const apart = stays.filter((stay) =>
      stays.every(
        (other) => other === stay || other.startAt < stay.startAt || other.startAt >= stay.endAt,
      ),
    );
    return apart.map((stay) => bookingRow(id, stay, dice.pick(STATUSES)));
  });
  await rebuildAllSearchRows(db, now);
}

export function randomQuery(dice: Dice, cluster: Cluster): SearchQuery {
  const { startAt, endAt } = randomStay(dice);
  return {
    ...pointIn(dice, cluster),
    radiusKm: dice.pick([1, 2.5, 10, 10, 25, 50]),
    pet: times(dice.pick([0, 1, 1, 2, 3, 5]), () => ({
      type: dice.pick(PET_TYPES),
      ...(dice.chance(0.6) && { weightKg: dice.pick(WEIGHTS_KG) }),
    })),
    ...(dice.chance(0.6) && { service: dice.pick(SERVICE_KINDS) }),
    ...(dice.chance(0.3) && { visits: dice.between(1, 60) }),
    ...dice.pick([
      {},
      { startAt: startAt.toISOString(), endAt: endAt.toISOString() },
      { ...randomDays(dice), timeZone: dice.pick(cluster.zones) },
    ]),
    sort: dice.pick(SEARCH_SORTS),
    limit: dice.pick([3, 7, 20, 100]),
  };
}
