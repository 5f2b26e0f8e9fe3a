import { MINUTE_MS } from '@nearpaw/domain';
import { beforeEach, expect, test } from 'vitest';
import { JUNE_STAY, bookingPair, petOwner } from '../testing/bookings';
import { BERLIN, listingBody } from '../testing/listingBody';
import { TEST_NOW, serverForSuite } from '../testing/testServer';

const server = serverForSuite();
beforeEach(() => server.clock.set(TEST_NOW));

const refused = (status, message) => ({
  status,
  body: { message: expect.stringMatching(message) },
});

test('3 nights for 2 pets at 3000 are held at request and captured at accept', async () => {
  const { owner, caregiver, draft, books } = await bookingPair(server, {}, 2);
  const { body } = await draft();
  const path = `/bookings/${body.id}`;
  expect(body).toMatchObject({ units: 3, subtotalCents: 18000, feeCents: 1800, totalCents: 19800 });
  expect((await owner.get('/bookings')).body.items).toEqual([]);
  expect((await caregiver.get(path)).status).toBe(404);

  await owner.post(`${path}/payment`, { paymentMethod: 'test_ok' });
  expect(await books(path)).toMatchObject({ heldCents: 19800, capturedCents: 0 });
  expect((await caregiver.get('/bookings?role=caregiver&tab=requests')).body.items).toMatchObject([
    { id: body.id, actions: ['accept', 'decline'], other: { id: owner.id } },
  ]);

  const accepted = (await caregiver.post(`${path}/accept`, {})).body;
  expect(accepted.timeline.map(({ event }) => event)).toEqual(['requested', 'accepted']);
  expect(await books(path)).toMatchObject({ heldCents: 0, capturedCents: 19800 });
  const search = `/caregivers/search?${new URLSearchParams({ ...BERLIN, ...JUNE_STAY, limit: 100 })}`;
  expect((await owner.get(search)).body.items.map(({ id }) => id)).not.toContain(caregiver.id);
});

test('a decline shows the card error, creates no booking and lets another card be tried', async () => {
  const { owner, caregiver, draft } = await bookingPair(server);
  const path = `/bookings/${(await draft()).body.id}/payment`;
  expect(await owner.post(path, { paymentMethod: 'test_declined' })).toEqual(
    refused(402, /declined/),
  );
  expect(await owner.post(path, { paymentMethod: '4242424242424242' })).toEqual(
    refused(400, /token/),
  );
  expect((await owner.get('/bookings')).body.items).toEqual([]);
  expect((await caregiver.get('/bookings')).body.items).toEqual([]);
  expect((await owner.post(path, { paymentMethod: 'test_ok' })).body.status).toBe('requested');
});

test.each(['test_ok', 'test_reply_lost'])(
  'paying five times at once with %s holds once',
  async (paymentMethod) => {
    const { owner, draft, books } = await bookingPair(server);
    const path = `/bookings/${(await draft()).body.id}`;
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => owner.post(`${path}/payment`, { paymentMethod })),
    );
    expect(answers.map(({ body }) => body.status)).toEqual(Array(5).fill('requested'));
    expect((await books(path)).heldCents).toBe(9900);
  },
);

test('a failed capture leaves the request as it was, and says why to both', async () => {
  const { owner, caregiver, request, books } = await bookingPair(server);
  const path = await request({}, 'test_capture_fails');
  expect(await caregiver.post(`${path}/accept`, {})).toEqual(refused(402, /could not be charged/));
  const { body } = await owner.get(path);
  expect(body.status).toBe('requested');
  expect(body.timeline.at(-1)).toMatchObject({ event: 'payment_failed', message: /charged/ });
  await caregiver.post(`${path}/decline`, {});
  expect(await books(path)).toMatchObject({ heldCents: 0, capturedCents: 0 });
});

test('of two overlapping requests accepted at once, one is captured', async () => {
  const { caregiver, request, books } = await bookingPair(server);
  const later = { startAt: '2027-06-12T08:00:00Z', endAt: '2027-06-14T08:00:00Z' };
  const paths = [await request(), await request(later)];
  const answers = await Promise.all(paths.map((path) => caregiver.post(`${path}/accept`, {})));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const captured = await Promise.all(
    paths.map(async (path) => (await books(path)).capturedCents > 0),
  );
  expect(captured).toEqual(answers.map(({ status }) => status === 200));
});

test('a booking may start when another ends, and its dates can’t be blocked', async () => {
  const { caregiver, accepted } = await bookingPair(server);
  await accepted();
  await accepted({ startAt: JUNE_STAY.endAt, endAt: '2027-06-14T08:00:00Z' });
  const days = { startDate: '2027-06-14', endDate: '2027-06-20' };
  expect(await caregiver.post('/me/unavailability', days)).toEqual(
    refused(409, /accepted booking/),
  );
});

test('blocked days are on the caregiver’s wall clock', async () => {
  const offers = [{ kind: 'walk', priceCents: 2000 }];
  const { caregiver, draft } = await bookingPair(server, { lat: 34.05, lng: -118.24, offers });
  await caregiver.post('/me/unavailability', { startDate: '2027-06-11', endDate: '2027-06-11' });
  const fromTokyo = (start, end) =>
    draft({ startAt: `2027-06-11T${start}:00+09:00`, endAt: `2027-06-11T${end}:00+09:00` });
  expect((await fromTokyo('12:00', '13:00')).body).toMatchObject({ units: 1, currency: 'USD' });
  expect((await fromTokyo('15:00', '16:00')).status).toBe(201);
  expect(await fromTokyo('15:00', '16:01')).toEqual(refused(409, /not free on 11 Jun\.$/));
});

test('a refusal names the first part of the stay that is not free, and no more', async () => {
  const { caregiver, draft, accepted } = await bookingPair(server);
  await accepted();
  await caregiver.post('/me/unavailability', { startDate: '2027-06-24', endDate: '2027-06-30' });
  await caregiver.post('/me/unavailability', { startDate: '2027-06-20', endDate: '2027-06-22' });
  const inJune = (first, last) =>
    draft({ startAt: `2027-06-${first}T07:00:00Z`, endAt: `2027-06-${last}T07:00:00Z` });
  expect(await inJune(19, 26)).toEqual(refused(409, /not free on 20 – 22 Jun\.$/));
  expect(await inJune(23, 26)).toEqual(refused(409, /not free on 24 – 26 Jun\.$/));
  expect(await inJune(12, 15)).toEqual(refused(409, /from 12 Jun, 09:00 to 13 Jun, 10:00\.$/));
});

test('a draft says when its owner has already asked that caregiver for that time', async () => {
  const { owner, caregiver, draft, request } = await bookingPair(server);
  expect((await draft()).body.alreadyAsked).toBe(false);
  const path = await request();
  expect((await draft()).body.alreadyAsked).toBe(true);
  const after = { startAt: JUNE_STAY.endAt, endAt: '2027-06-14T08:00:00Z' };
  expect((await draft(after)).body.alreadyAsked).toBe(false);

  const others = await bookingPair(server);
  const offerOf = ({ listing }) => ({ serviceOfferId: listing.offers[0].id });
  expect((await draft(offerOf(others.caregiver))).body.alreadyAsked).toBe(false);
  expect((await others.draft(offerOf(caregiver))).body.alreadyAsked).toBe(false);
  await owner.post(`${path}/cancel`, {});
  expect((await draft()).body.alreadyAsked).toBe(false);
});

test.each([
  [{ endAt: JUNE_STAY.startAt }, 400, /after the start/],
  [{ endAt: '2027-06-10T20:00:00Z' }, 400, /one night/],
  [{ endAt: '2028-06-13T08:00:00Z' }, 400, /365 days/],
  [{ startAt: '2027-03-01T10:59:59Z' }, 400, /2 hours/],
  [{ petIds: [] }, 400, /at least one pet/],
])('a draft with %j is refused', async (changes, status, message) => {
  expect(await (await bookingPair(server)).draft(changes)).toEqual(refused(status, message));
});

test('nobody books themselves, or with someone else’s pet', async () => {
  const { owner, caregiver, draft } = await bookingPair(server);
  const body = {
    serviceOfferId: caregiver.listing.offers[0].id,
    petIds: owner.petIds,
    ...JUNE_STAY,
  };
  expect(await caregiver.post('/bookings', body)).toEqual(refused(403, /yourself/));
  expect((await draft({ petIds: (await petOwner(server)).petIds })).status).toBe(404);
});

test('the match rules hold again at payment and at accept, but the price stays', async () => {
  const { owner, caregiver, draft, request } = await bookingPair(server);
  const [unpaid, path] = [(await draft()).body.id, await request()];
  const offers = [{ kind: 'boarding', priceCents: 9000 }];
  await caregiver.put('/me/caregiver', listingBody({ maxWeightKg: 10, offers }));
  const payment = await owner.post(`/bookings/${unpaid}/payment`, { paymentMethod: 'test_ok' });
  expect(payment).toEqual(refused(409, /Dog 1 for boarding: the limit is 10 kg/));
  expect(await caregiver.post(`${path}/accept`, {})).toEqual(refused(409, /Your listing/));
  await caregiver.put('/me/caregiver', listingBody({ offers }));
  expect((await caregiver.post(`${path}/accept`, {})).body.totalCents).toBe(9900);
});

test('a draft lapses after 30 minutes', async () => {
  const { owner, draft } = await bookingPair(server);
  const path = `/bookings/${(await draft()).body.id}/payment`;
  server.clock.set(new Date(+TEST_NOW + 30 * MINUTE_MS));
  expect(await owner.post(path, { paymentMethod: 'test_ok' })).toEqual(refused(409, /30 minutes/));
});

test('an open booking shows its pet’s care notes and keeps the pet from being deleted', async () => {
  const { owner, caregiver, request } = await bookingPair(server);
  const [path, [petId]] = [await request(), owner.petIds];
  expect((await caregiver.get(path)).body.careNotes).toEqual({ [petId]: 'Feed at six.' });
  expect(await owner.delete(`/pets/${petId}`)).toEqual(refused(409, /active booking/));
  expect((await caregiver.post(`${path}/decline`, {})).body.careNotes).toEqual({});
  expect((await owner.delete(`/pets/${petId}`)).status).toBe(204);
  expect((await owner.get(path)).body.pets).toMatchObject([{ name: 'Dog 1', weightKg: 12 }]);
});

test('lists page in order, with each booking once', async () => {
  const { owner, request } = await bookingPair(server);
  for (const day of [3, 1, 2, 2, 5]) await request({ startAt: `2027-06-0${day}T08:00:00Z` });
  for (const [query, days] of [
    ['tab=requests', '12235'],
    ['role=owner', '53221'],
  ]) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await owner.get(`/bookings?${query}&limit=2&cursor=${cursor}`);
      seen.push(...body.items);
      cursor = body.nextCursor;
    }
    expect(seen.map(({ startAt }) => startAt[9]).join('')).toBe(days);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  }
});

test('opening the payout link makes the account ready', async () => {
  const caregiver = await server.person();
  const { url } = (await caregiver.post('/me/payouts/link', {})).body;
  expect((await caregiver.get('/me/payouts')).body).toMatchObject({
    payoutReady: false,
    items: [],
  });
  expect((await server.api.inject(new URL(url).pathname)).body).toContain('no money moves');
  expect((await caregiver.get('/me/payouts')).body.payoutReady).toBe(true);
});
