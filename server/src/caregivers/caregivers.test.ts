import { publicPoint } from '@nearpaw/domain';
import { expect, test } from 'vitest';
import { caregiverProfiles, reviews } from '../db/schema';
import { BERLIN, listedCaregiver, listingBody } from '../testing/listings';
import { TEST_NOW, serverForSuite } from '../testing/testServer';

const server = serverForSuite();
const walk = { kind: 'walk', priceCents: 1200 };

test('only the grid point is stored, and moving within its cell changes no reply', async () => {
  const point = publicPoint(BERLIN);
  const caregiver = await listedCaregiver(server, { ...point, lat: point.lat + 0.001234 });
  const owner = await server.person();
  const before = await owner.get(`/caregivers/${caregiver.id}`);
  await caregiver.put('/me/caregiver', listingBody({ lat: point.lat - 0.002, lng: point.lng }));
  expect(await owner.get(`/caregivers/${caregiver.id}`)).toEqual(before);
  expect(before.body).toMatchObject({ point, timeZone: 'Europe/Berlin', bookable: true });
  expect(await server.context.database.db.select().from(caregiverProfiles)).toMatchObject([point]);
});

test('the area label is never the typed street', async () => {
  const { listing } = await listedCaregiver(server, { areaLabel: 'Oranienstraße 12, Berlin' });
  expect(listing.areaLabel).toBe('Berlin');
});

test('prices default to the country’s currency, and a kept service keeps its id', async () => {
  const caregiver = await listedCaregiver(server, { lat: 35.68, lng: 139.69, offers: [walk] });
  const offers = [{ ...walk, priceCents: 1500 }];
  const { body } = await caregiver.put('/me/caregiver', listingBody({ offers }));
  const [{ id }] = caregiver.listing.offers;
  expect(body.offers).toMatchObject([{ id, priceCents: 1500, currency: 'JPY', unit: 'per_visit' }]);
});

test('owners see each offer’s real limits', async () => {
  const offers = [walk, { kind: 'boarding', priceCents: 3000, petTypes: ['cat'], maxWeightKg: 8 }];
  const caregiver = await listedCaregiver(server, { offers });
  const { body } = await (await server.person()).get(`/caregivers/${caregiver.id}`);
  expect(body.offers).toMatchObject([
    { kind: 'boarding', petTypes: ['cat'], maxWeightKg: 8 },
    { kind: 'walk', petTypes: ['dog', 'cat'], maxWeightKg: 40 },
  ]);
});

test.each([
  [[{ ...walk, petTypes: ['bird'] }], /can’t take birds/],
  [[{ ...walk, maxWeightKg: 41 }], /limit of 40 kg/],
  [[walk, walk], /listed twice/],
  [[{ ...walk, priceCents: 19.99 }], /whole number/],
  [
    [
      { ...walk, currency: 'EUR' },
      { kind: 'daycare', priceCents: 1, currency: 'usd' },
    ],
    /one currency/,
  ],
])('offers %j are refused and change nothing', async (offers, message) => {
  const caregiver = await listedCaregiver(server);
  const answer = await caregiver.put('/me/caregiver', listingBody({ offers }));
  expect(answer).toEqual({ status: 400, body: { message: expect.stringMatching(message) } });
  expect((await caregiver.get('/me/caregiver')).body).toEqual(caregiver.listing);
});

test('an unpublished listing is hidden from others', async () => {
  const caregiver = await listedCaregiver(server, { published: false });
  const stranger = await server.person();
  expect((await stranger.get(`/caregivers/${caregiver.id}`)).status).toBe(404);
  expect((await stranger.get(`/caregivers/${caregiver.id}/reviews`)).status).toBe(404);
  expect((await caregiver.get(`/caregivers/${caregiver.id}`)).body.bookable).toBe(false);
});

test('dates can be blocked once, and unblocked only by their caregiver', async () => {
  const caregiver = await listedCaregiver(server);
  const days = { startDate: '2027-06-11', endDate: '2027-06-11' };
  const { body: block } = await caregiver.post('/me/unavailability', days);
  await caregiver.post('/me/unavailability', days);
  expect((await caregiver.get('/me/unavailability')).body.items).toEqual([block]);
  for (const startDate of ['2027-06-12', '2027-02-30', '2020-01-01']) {
    expect((await caregiver.post('/me/unavailability', { ...days, startDate })).status).toBe(400);
  }
  expect((await (await server.person()).delete(`/me/unavailability/${block.id}`)).status).toBe(404);
  expect((await caregiver.delete(`/me/unavailability/${block.id}`)).status).toBe(204);
  expect((await caregiver.get('/me/unavailability')).body.items).toEqual([]);
});

test('reviews written at the same instant page without repeats or gaps', async () => {
  const [caregiver, owner] = [await listedCaregiver(server), await server.person()];
  const review = { ownerId: owner.id, caregiverId: caregiver.id, rating: 5, createdAt: TEST_NOW };
  await server.context.database.db
    .insert(reviews)
    .values([...'ABC'].map((text) => ({ ...review, text })));
  const path = `/caregivers/${caregiver.id}/reviews?limit=2`;
  const first = (await owner.get(path)).body;
  const second = (await owner.get(`${path}&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ text }) => text).sort()).toEqual([...'ABC']);
});
