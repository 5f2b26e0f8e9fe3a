import { DAY_MS, HOUR_MS } from '@nearpaw/domain';
import { beforeEach, expect, test } from 'vitest';
import { ledger } from '../db/schema';
import { JUNE_STAY, bookingPair } from '../testing/bookings';
import { TEST_NOW, serverForSuite } from '../testing/testServer';
import { runDueBookings } from './due';

const server = serverForSuite();
beforeEach(() => server.clock.set(TEST_NOW));

const setClock = (from, ms) => server.clock.set(new Date(+new Date(from) + ms));
const until = (day) => ({ newStartAt: JUNE_STAY.startAt, newEndAt: `2027-06-${day}T08:00:00Z` });

test('a request expires after 24 hours, with no job having run', async () => {
  const { owner, caregiver, request, books } = await bookingPair(server);
  const path = await request();
  setClock(TEST_NOW, DAY_MS - 1);
  expect((await owner.get(path)).body.status).toBe('requested');
  setClock(TEST_NOW, DAY_MS);
  expect((await caregiver.post(`${path}/accept`, {})).status).toBe(409);
  expect((await owner.get(path)).body.status).toBe('expired');
  expect(await books(path)).toMatchObject({ heldCents: 0, capturedCents: 0 });
});

test.each([
  ['owner', 48 * HOUR_MS + 1, 2756, 0],
  ['owner', 48 * HOUR_MS, 1253, 1252],
  ['caregiver', HOUR_MS, 2756, 0],
])(
  'the %s cancels 2505 + 251, %i ms ahead: %i back, %i earned',
  async (by, ahead, back, earned) => {
    const pair = await bookingPair(server, { offers: [{ kind: 'boarding', priceCents: 835 }] });
    const path = await pair.accepted();
    setClock(JUNE_STAY.startAt, -ahead);
    expect((await pair[by].get(path)).body.cancelRefundCents).toBe(back);
    expect((await pair[by].post(`${path}/cancel`, { expectedRefundCents: 1 })).status).toBe(409);
    const { body } = await pair[by].post(`${path}/cancel`, { expectedRefundCents: back });
    expect(body).toMatchObject({ status: 'cancelled', cancelledBy: pair[by].id });
    expect(body.money).toMatchObject({ refundedCents: back, caregiverCents: earned });
    expect(await pair.books(path)).toMatchObject({ refundedCents: back, paidOutCents: earned });
  },
);

test('after downtime a stay starts and completes on its own dates, and is paid out once', async () => {
  const { caregiver, accepted, books } = await bookingPair(server);
  const path = await accepted();
  setClock(JUNE_STAY.endAt, 5 * DAY_MS);
  await Promise.all([runDueBookings(server.context), runDueBookings(server.context)]);
  expect((await books(path)).paidOutCents).toBe(9000);
  expect((await caregiver.get(path)).body.timeline.slice(2)).toMatchObject([
    { event: 'in_progress', at: JUNE_STAY.startAt },
    { event: 'completed', at: '2027-06-14T08:00:00.000Z' },
  ]);
  expect((await caregiver.get('/me/payouts')).body).toMatchObject({
    items: [{ amountCents: 9000, status: 'paid', reason: 'completed' }],
    totals: [{ currency: 'EUR', paidCents: 9000, pendingCents: 0 }],
  });
});

test('changes charge or refund the difference, and a refund spans every charge', async () => {
  const { owner, caregiver, accepted, books } = await bookingPair(server);
  const path = await accepted();
  const longer = (await owner.post(`${path}/changes`, until(15))).body;
  expect((await caregiver.post(`${path}/changes`, until(12))).status).toBe(409);
  expect((await owner.post(`${path}/changes/${longer.id}/accept`, {})).status).toBe(403);
  const changed = await caregiver.post(`${path}/changes/${longer.id}/accept`, {});
  expect(changed.body).toMatchObject({ units: 5, feeCents: 1500, totalCents: 16500 });

  const shorter = (await caregiver.post(`${path}/changes`, until(12))).body;
  expect((await owner.post(`${path}/changes/${longer.id}/accept`, {})).status).toBe(409);
  await owner.post(`${path}/changes/${shorter.id}/accept`, {});
  expect(await books(path)).toMatchObject({ capturedCents: 16500, refundedCents: 9900 });
  await caregiver.post(`${path}/cancel`, {});
  expect(await books(path)).toMatchObject({ capturedCents: 16500, refundedCents: 16500 });
});

test('a proposal can be withdrawn or rejected, and lapses at the start', async () => {
  const { owner, caregiver, accepted } = await bookingPair(server);
  const path = await accepted();
  for (const party of [owner, caregiver, undefined]) {
    const { id } = (await owner.post(`${path}/changes`, until(15))).body;
    await party?.post(`${path}/changes/${id}/reject`, {});
  }
  setClock(JUNE_STAY.startAt, 0);
  const { body } = await owner.get(path);
  expect(body).toMatchObject({ status: 'in_progress', totalCents: 9900, pendingChange: null });
  expect(body.timeline.map(({ event }) => event)).toEqual(
    expect.arrayContaining(['change_withdrawn', 'change_rejected', 'change_lapsed']),
  );
});

test('the owner reviews once, and the rating follows', async () => {
  const { owner, caregiver, accepted } = await bookingPair(server, { lat: 48.14, lng: 11.58 });
  const path = await accepted();
  setClock(JUNE_STAY.endAt, 0);
  expect((await owner.post(`${path}/complete`, {})).status).toBe(403);
  await caregiver.post(`${path}/complete`, {});
  for (const status of [200, 409]) {
    expect((await owner.post(`${path}/review`, { rating: 4, text: 'Good' })).status).toBe(status);
  }
  const { body } = await owner.get('/caregivers/search?lat=48.14&lng=11.58');
  expect(body.items).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
});

test.each([
  [14 * DAY_MS, 200],
  [14 * DAY_MS + 1, 409],
])('a review %i ms after completion gets %i', async (after, status) => {
  const { owner, accepted } = await bookingPair(server);
  const path = await accepted();
  setClock(JUNE_STAY.endAt, DAY_MS + after);
  expect((await owner.post(`${path}/review`, { rating: 5 })).status).toBe(status);
});

test('a per-visit change keeps its visits unless it names a new number', async () => {
  const offers = [{ kind: 'walk', priceCents: 1000 }];
  const { owner, accepted } = await bookingPair(server, { offers });
  const path = await accepted({ visits: 3 });
  const moved = (await owner.post(`${path}/changes`, until(15))).body;
  expect(moved).toMatchObject({ newUnits: 3, newTotalCents: 3300 });
  await owner.post(`${path}/changes/${moved.id}/reject`, {});
  const more = (await owner.post(`${path}/changes`, { ...until(13), visits: 5 })).body;
  expect(more).toMatchObject({ newUnits: 5, newTotalCents: 5500 });
});

test('a hold whose answer never came is found again, not made twice', async () => {
  const { owner, draft, books } = await bookingPair(server);
  const path = `/bookings/${(await draft()).body.id}`;
  const pay = () => owner.post(`${path}/payment`, { paymentMethod: 'test_ok' });
  const { processor } = server.context;
  const authorize = (call) =>
    processor.authorize(call).then(() => Promise.reject(new Error('Lost')));
  server.context.processor = { ...processor, authorize };
  const unanswered = await pay().finally(() => (server.context.processor = processor));
  expect(unanswered.status).toBe(503);
  expect((await pay()).body.status).toBe('requested');
  expect((await owner.get('/bookings')).body.items).toHaveLength(1);
  expect((await books(path)).heldCents).toBe(9900);
});

test('the ledger refuses to be changed', async () => {
  await expect(server.context.database.db.delete(ledger)).rejects.toMatchObject({
    cause: { message: 'The ledger is append-only.' },
  });
});
