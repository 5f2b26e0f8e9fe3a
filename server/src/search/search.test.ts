import { HOUR_MS, type Animal, type SearchQuery } from '@nearpaw/domain';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { changeCaregiver } from '../caregivers/changeCaregiver';
import { bookings, caregiverProfiles } from '../db/schema';
import { writeCursor } from '../http/paging';
import { BERLIN, listedCaregiver, listingBody } from '../testing/listings';
import { TEST_NOW, serverForSuite, type Person } from '../testing/testServer';
import { rebuildAllSearchRows } from './rebuild';
import { search } from './testing/checkSearch';
import { bookingRow } from './testing/randomWorld';

const server = serverForSuite();
let owner: Person;

beforeAll(async () => void (owner = await server.person()));
beforeEach(async () => {
  const { db } = server.context.database;
  await db.update(caregiverProfiles).set({ published: false });
  await rebuildAllSearchRows(db, TEST_NOW);
});

const dog: Animal = { type: 'dog' };
const cat: Animal = { type: 'cat' };
const LOS_ANGELES = { lat: 34.05, lng: -118.24 };
const offer = (kind: string, priceCents = 3000, limits = {}) => ({ kind, priceCents, ...limits });
const find = (query: Partial<SearchQuery> = {}) => search(owner, { ...BERLIN, ...query });
const total = async (query?: Partial<SearchQuery>) => (await find(query)).total;
const labels = async (query: Partial<SearchQuery>) =>
  (await find(query)).suggestions.map(({ label }) => label);

test('boarding narrowed to cats finds a dog only walks', async () => {
  const offers = [offer('boarding', 1000, { petTypes: ['cat'] }), offer('walk', 1500)];
  await listedCaregiver(server, { offers });
  for (const pet of [[dog], [dog, cat]]) {
    const { items, counts } = await find({ pet });
    expect(items).toMatchObject([{ priceFrom: { kind: 'walk' }, petTypes: ['dog', 'cat'] }]);
    expect(counts.services).toMatchObject({ walk: 1, boarding: 0 });
    expect(await total({ pet, service: 'boarding' })).toBe(0);
  }
  expect((await find({ pet: [cat] })).items[0]?.priceFrom.kind).toBe('boarding');
});

test('one offer must take the whole household', async () => {
  await listedCaregiver(server, {
    offers: [
      offer('boarding', 1000, { petTypes: ['cat'] }),
      offer('walk', 1000, { petTypes: ['dog'] }),
    ],
  });
  expect((await find({ pet: [dog] })).counts.petTypes).toMatchObject({ dog: 1, cat: 0 });
  expect(await total({ pet: [dog, cat] })).toBe(0);
});

test('a weight limit holds to the gram', async () => {
  await listedCaregiver(server, { maxWeightKg: 10 });
  const totals = [10, 10.001, 10.1, 12].map((weightKg) => total({ pet: [{ ...dog, weightKg }] }));
  expect(await Promise.all(totals)).toEqual([1, 0, 0, 0]);
});

test.each([
  [{ lat: -16.8, lng: 179.98 }, { lat: -16.8, lng: -179.98 }, 4],
  [{ lat: -16.8, lng: -180 }, { lat: -16.8, lng: 179.98 }, 2],
  [{ lat: 89.98, lng: 10 }, { lat: 89.98, lng: -170 }, 4],
  [{ lat: -90, lng: 0 }, { lat: -89.97, lng: 120 }, 3],
  [{ lat: 5e-324, lng: 1e-200 }, { lat: 0.02, lng: 0 }, 2],
])('a search at %j finds %j', async (centre, home, km) => {
  await listedCaregiver(server, home);
  const { items } = await find(centre);
  expect(items.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([km]);
});

test('a move within one grid cell changes no reply', async () => {
  const caregiver = await listedCaregiver(server);
  const before = await find();
  const { lat, lng } = caregiver.listing;
  await caregiver.put('/me/caregiver', listingBody({ lat: lat + 0.001, lng: lng - 0.001 }));
  expect(before.total).toBe(1);
  expect(await find()).toEqual(before);
});

test('only others find a caregiver, and only while published and payable', async () => {
  const caregiver = await server.person();
  await caregiver.put('/me/caregiver', listingBody());
  expect(await total()).toBe(0);
  await caregiver.post('/stand-in/payouts/ready');
  expect(await total()).toBe(1);
  expect(await search(caregiver, BERLIN)).toMatchObject({ total: 0, suggestions: [] });
  await caregiver.put('/me/caregiver', listingBody({ published: false }));
  expect(await total()).toBe(0);
});

test('blocked days follow the caregiver’s wall clock, also after a move', async () => {
  const caregiver = await listedCaregiver(server, LOS_ANGELES);
  const days = { startDate: '2027-06-11', endDate: '2027-06-11' };
  const block = await caregiver.post('/me/unavailability', days);
  const evening = { startAt: '2027-06-11T12:00:00+09:00', endAt: '2027-06-11T13:00:00+09:00' };
  expect(await total({ ...LOS_ANGELES, ...evening })).toBe(1);
  await caregiver.put('/me/caregiver', listingBody());
  expect(await total(evening)).toBe(0);
  await caregiver.delete(`/me/unavailability/${block.body.id}`);
  expect(await total(evening)).toBe(1);
});

test('a caregiver with hundreds of bookings is free exactly between them', async () => {
  const { id } = await listedCaregiver(server);
  const at = (hour: number) => new Date(TEST_NOW.getTime() + hour * HOUR_MS);
  const rows = Array.from({ length: 600 }, (_, index) =>
    bookingRow(id, { startAt: at(index * 2 - 100), endAt: at(index * 2 - 99) }),
  );
  await changeCaregiver(server.context, id, (tx) => tx.insert(bookings).values(rows));
  for (const hour of [-100, -99, 4, 5, 1034, 1035, 1036, 1098, 1099]) {
    const times = { startAt: at(hour).toISOString(), endAt: at(hour + 1).toISOString() };
    expect(await total(times), `hour ${hour}`).toBe(Math.abs(hour % 2));
  }
});

test('each service has its own hours on searched dates', async () => {
  const caregiver = await listedCaregiver(server, {
    offers: [offer('boarding'), offer('walk', 4000)],
  });
  await caregiver.post('/me/unavailability', { startDate: '2027-06-11', endDate: '2027-06-11' });
  const dates = { startDate: '2027-06-10', endDate: '2027-06-10', timeZone: 'Europe/Berlin' };
  expect(await find(dates)).toMatchObject({
    items: [{ priceFrom: { kind: 'walk' } }],
    counts: { services: { boarding: 0, walk: 1 } },
  });
});

test('three nights for two pets show the whole price', async () => {
  await listedCaregiver(server);
  const dates = { startDate: '2027-10-29', endDate: '2027-11-01', timeZone: 'Europe/Berlin' };
  const { items } = await find({ ...dates, pet: [dog, cat], service: 'boarding' });
  expect(items[0]?.quote).toMatchObject({ units: 3, subtotalCents: 18000, totalCents: 19800 });
});

test('an empty search offers one fix for each filter', async () => {
  const dates = { startDate: '2027-06-10', endDate: '2027-06-12' };
  const all = { petTypes: ['dog', 'small_mammal'] };
  await listedCaregiver(server, { ...all, lat: BERLIN.lat + 0.15 });
  await listedCaregiver(server, { ...all, offers: [offer('home_visit')] });
  await listedCaregiver(server, { ...all, offers: [offer('home_visit')] });
  await (await listedCaregiver(server, all)).post('/me/unavailability', dates);
  await listedCaregiver(server);
  const pet: Animal[] = [dog, dog, { type: 'small_mammal' }];
  expect(await labels({ ...dates, timeZone: 'UTC', pet, service: 'boarding' })).toEqual([
    '1 within 25 km',
    '2 offer home visits',
    '1 on other dates',
    '1 without the small pet',
  ]);
});

test('a fix says which of two dogs it leaves out', async () => {
  await listedCaregiver(server, { maxWeightKg: 10 });
  const pet = [5, 30].map((weightKg) => ({ ...dog, weightKg }));
  expect(await labels({ pet })).toEqual(['1 without the 30 kg dog']);
  expect(await labels({ service: 'walk' })).toEqual(['1 offers boarding']);
});

test('a cursor from another order, or a made-up one, is refused', async () => {
  const [{ id }] = [await listedCaregiver(server), await listedCaregiver(server)];
  const statusOf = async (cursor: string | null) =>
    (await owner.get(`/caregivers/search?lat=52.52&lng=13.4&sort=rating&cursor=${cursor}`)).status;
  const refused = [
    (await find({ limit: 1 })).nextCursor,
    'nonsense',
    writeCursor(['rating', 5, 2 ** 31, 0, id]),
    writeCursor(['rating', 5, 1.5, 0, id]),
    writeCursor(['rating', '5', 1, 0, id]),
    writeCursor(['rating', 5, 1, 0, 'someone']),
  ];
  for (const cursor of refused) expect(await statusOf(cursor)).toBe(400);
  expect(await statusOf(writeCursor(['rating', 1e308, 2 ** 31 - 1, 5e-324, id]))).toBe(200);
});
