import { DAY_MS, HOUR_MS } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { payoutAccounts, pets } from '../db/schema';
import { runAllDue } from '../jobs';
import { JUNE_STAY, bookingPair } from '../testing/bookings';
import { TEST_NOW, serverForSuite } from '../testing/testServer';

const server = serverForSuite();
beforeEach(() => server.clock.set(TEST_NOW));
afterEach(() => void vi.restoreAllMocks());

const NOTHING = { heldCents: 0, capturedCents: 0, refundedCents: 0, paidOutCents: 0 };
const OVER = new Date(Date.parse(JUNE_STAY.endAt) + DAY_MS);
const ROUNDS = 8;

const silence = (call: 'authorize' | 'capture') =>
  vi.spyOn(server.context.processor, call).mockRejectedValue(new Error('No answer.'));

describe.each(['owner', 'caregiver'] as const)('the %s', (role) => {
  const otherRole = role === 'owner' ? 'caregiver' : 'owner';

  test('is refused, with the booking named, until it is over; no job need run', async () => {
    const pair = await bookingPair(server);
    const path = await pair.accepted();
    const refusal = await pair[role].post('/me/deletion');
    expect(refusal).toEqual({
      status: 409,
      body: {
        message: `You can’t delete your account while your booking with Sample ${otherRole} (Boarding, 10 June 2027) is accepted. It must be completed or cancelled first.`,
      },
    });
    expect((await pair[role].get('/me/deletion')).body).toMatchObject({
      reason: refusal.body.message,
      blockedBy: [{ id: path.replace('/bookings/', ''), role }],
    });

    server.clock.set(new Date(+OVER - 1));
    expect((await pair[role].post('/me/deletion')).body.message).toMatch(/is in progress/);
    server.clock.set(OVER);
    expect((await pair[role].post('/me/deletion')).status).toBe(202);
    expect(await pair.books(path)).toMatchObject({ paidOutCents: 9000 });
  });

  test('keeps their open requests when refused', async () => {
    const pair = await bookingPair(server);
    await pair.accepted();
    const path = await pair.request({ startAt: JUNE_STAY.endAt, endAt: OVER.toISOString() });
    expect((await pair[role].post('/me/deletion')).status).toBe(409);
    expect((await pair[role].get(path)).body.status).toBe('requested');
  });

  test('is told how many requests would be cancelled, and one that has expired stays so', async () => {
    const pair = await bookingPair(server);
    const expired = await pair.request();
    server.clock.set(new Date(+TEST_NOW + DAY_MS));
    await pair.request();
    await pair.draft();
    expect((await pair[role].get('/me/deletion')).body).toEqual({
      reason: null,
      blockedBy: [],
      requests: { [role]: 1, [otherRole]: 0 },
    });
    await pair[role].post('/me/deletion');
    expect((await pair[otherRole].get(expired)).body.status).toBe('expired');
  });

  test('waits for a capture that has no answer yet, and is then refused', async () => {
    const pair = await bookingPair(server);
    const path = await pair.request();
    const silent = silence('capture');
    expect((await pair.caregiver.post(`${path}/accept`, {})).status).toBe(503);
    expect((await pair[role].post('/me/deletion')).body.message).toMatch(/being confirmed/);
    silent.mockRestore();
    expect((await pair[role].post('/me/deletion')).body.message).toMatch(/is accepted/);
  });

  test('waits for a hold that has no answer yet, and then releases it', async () => {
    const pair = await bookingPair(server);
    const path = `/bookings/${(await pair.draft()).body.id}`;
    const silent = silence('authorize');
    await pair.owner.post(`${path}/payment`, { paymentMethod: 'test_ok' });
    expect((await pair[role].post('/me/deletion')).body.message).toMatch(/being confirmed/);
    silent.mockRestore();
    expect((await pair[role].post('/me/deletion')).status).toBe(202);
    expect((await pair[otherRole].get(path)).body.status).toBe('cancelled');
    expect(await pair.books(path)).toEqual(NOTHING);
  });

  test('who races an accept is either deleted or booked, never both', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const pair = await bookingPair(server);
      const path = await pair.request();
      const [deletion, accept] = await Promise.all([
        afterReads(round % 2 ? round >> 1 : 0).then(() => pair[role].post('/me/deletion')),
        afterReads(round % 2 ? 0 : round >> 1).then(() =>
          pair.caregiver.post(`${path}/accept`, {}),
        ),
      ]);
      const { status } = (await pair[otherRole].get(path)).body;
      expect([
        [202, false, 'cancelled', NOTHING],
        [409, true, 'accepted', { ...NOTHING, capturedCents: 9900 }],
      ]).toContainEqual([deletion.status, accept.status === 200, status, await pair.books(path)]);
    }
  });

  test('who races a payment leaves no request and no hold behind', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const pair = await bookingPair(server);
      const path = `/bookings/${(await pair.draft()).body.id}`;
      const pay = () => pair.owner.post(`${path}/payment`, { paymentMethod: 'test_ok' });
      const [deletion, payment] = await Promise.all([
        afterReads(round % 2 ? round >> 1 : 0).then(() => pair[role].post('/me/deletion')),
        afterReads(round % 2 ? 0 : round >> 1).then(pay),
      ]);
      expect(payment.status).toBeLessThan(500);
      if (deletion.status !== 202) {
        expect(deletion.body.message).toMatch(/being confirmed/);
        expect((await pair[role].post('/me/deletion')).status).toBe(202);
      }
      expect((await pair[otherRole].get('/bookings?tab=requests')).body.items).toEqual([]);
      expect(await pair.books(path)).toEqual(NOTHING);
    }
  });
});

/** Gives the other side of a race a head start that scales with the machine's speed. */
async function afterReads(count: number): Promise<void> {
  for (let n = 0; n < 2 * count; n += 1) await server.context.database.db.$count(pets);
}

test('both parties of a request can be deleted at the same moment', async () => {
  const { owner, caregiver, request, books } = await bookingPair(server);
  const path = await request();
  const answers = await Promise.all([owner, caregiver].map((one) => one.post('/me/deletion')));
  expect(answers.map(({ status }) => status)).toEqual([202, 202]);
  expect(await books(path)).toEqual(NOTHING);
});

test('a payout that is declined is still made, and only then is the payout account forgotten', async () => {
  const { caregiver, accepted, books } = await bookingPair(server);
  const path = await accepted();
  server.clock.set(OVER);
  const { processor, database } = server.context;
  const accounts = () =>
    database.db.$count(payoutAccounts, eq(payoutAccounts.userId, caregiver.id));
  const declining = vi.spyOn(processor, 'payOut').mockResolvedValue({ ok: false, message: 'No.' });
  expect((await caregiver.post('/me/deletion')).status).toBe(202);
  expect([await accounts(), (await books(path))?.paidOutCents]).toEqual([1, 0]);

  declining.mockRestore();
  server.clock.set(new Date(+OVER + HOUR_MS));
  await runAllDue(server.context);
  expect([await accounts(), (await books(path))?.paidOutCents]).toEqual([0, 9000]);
});
