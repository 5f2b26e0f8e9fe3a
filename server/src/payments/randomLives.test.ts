import { DAY_MS, HOUR_MS } from '@nearpaw/domain';
import { expect, test } from 'vitest';
import { runDueBookings } from '../bookings/due';
import { standInCharges } from '../db/schema';
import { Dice } from '../stand-in/dice';
import { bookingPair } from '../testing/bookings';
import { serverForSuite } from '../testing/testServer';
import { auditBooks } from './audit';

const server = serverForSuite();

/** The spec's steps, written apart from the product's table: who, from where, and to where. */
const MODEL = {
  accept: { caregiver: { requested: 'accepted' } },
  decline: { caregiver: { requested: 'declined' } },
  cancel: {
    owner: { requested: 'cancelled', accepted: 'cancelled' },
    caregiver: { accepted: 'cancelled' },
  },
  complete: { caregiver: { in_progress: 'completed' } },
};

/** Calls that never arrive, take effect unanswered, or are declined. Each fault comes twice running. */
function unreliable(real, dice) {
  const [declined, seen] = [new Set(), new Set()];
  let outage = 0;
  const wrap = (name) => async (call) => {
    if (!seen.has(call.id) && dice.chance(0.1)) declined.add(call.id);
    seen.add(call.id);
    if (outage === 0 && dice.chance(0.15)) outage = 2;
    const failing = outage > 0 && outage-- > 0;
    if (failing && dice.chance(0.5)) throw new Error('Never arrived');
    const outcome = declined.has(call.id) ? { ok: false, message: 'No.' } : await real[name](call);
    if (failing) throw new Error('Reply lost');
    return outcome;
  };
  const names = ['authorize', 'capture', 'release', 'charge', 'refund', 'payOut'];
  return { ...real, ...Object.fromEntries(names.map((name) => [name, wrap(name)])) };
}

async function audit() {
  const findings = [];
  for await (const finding of auditBooks(server.context)) findings.push(finding);
  return findings;
}

test('the books balance through random actions, clock jumps and processor faults', async () => {
  const dice = new Dice('lives');
  const real = server.context.processor;
  const pair = await bookingPair(server, { offers: [{ kind: 'boarding', priceCents: 835 }] });
  server.context.processor = unreliable(real, new Dice('faults'));
  const [paths, events] = [[], new Set()];
  const ahead = (ms) => new Date(+server.clock.now() + ms);
  const stay = () => {
    const wait = dice.between(3, 150) * HOUR_MS;
    return [ahead(wait), ahead(wait + dice.between(1, 3) * DAY_MS)];
  };

  async function request() {
    const [startAt, endAt] = stay();
    const { status, body } = await pair.draft({ startAt, endAt });
    if (status !== 201) return;
    paths.push(`/bookings/${body.id}`);
    await pair.owner.post(`${paths.at(-1)}/payment`, { paymentMethod: 'test_ok' });
  }

  async function act(path) {
    const role = dice.pick(['owner', 'caregiver', 'caregiver']);
    const before = (await pair.owner.get(path)).body;
    for (const { event } of before.timeline ?? []) events.add(event);
    const action = dice.pick([
      'accept',
      'accept',
      'accept',
      'change',
      'change',
      'change',
      ...Object.keys(MODEL),
    ]);
    if (action === 'change') {
      const [newStartAt, newEndAt] = stay();
      const answer = `${before.pendingChange?.id}/${dice.chance(0.8) ? 'accept' : 'reject'}`;
      const { status } = await (before.pendingChange
        ? pair[role].post(`${path}/changes/${answer}`, {})
        : pair[role].post(`${path}/changes`, { newStartAt, newEndAt }));
      return expect(status).not.toBe(500);
    }
    const wasSettled = !(await audit()).some((f) => f.bookingId === before.id && f.unsettled);
    const { status, body } = await pair[role].post(`${path}/${action}`, {});
    expect(status).not.toBe(500);
    if (!wasSettled) return;
    const expected = MODEL[action][role]?.[before.status];
    if (!expected) {
      expect([403, 404, 409]).toContain(status);
      expect((await pair.owner.get(path)).body).toEqual(before);
    } else if (action !== 'accept' || status === 200) {
      expect(body.status).toBe(expected);
    }
  }

  for (let step = 0; step < 500; step += 1) {
    const roll = dice.fraction();
    if (roll < 0.15 || paths.length === 0) await request();
    else if (roll < 0.22) server.clock.set(ahead(dice.between(1, 60) * HOUR_MS));
    else if (roll < 0.27) await runDueBookings(server.context);
    else await act(dice.pick(paths.slice(-3)));
    expect((await audit()).flatMap(({ faults }) => faults)).toEqual([]);
  }

  server.context.processor = { ...real };
  server.clock.set(ahead(30 * DAY_MS));
  await runDueBookings(server.context);
  expect((await audit()).filter(({ unsettled, faults }) => unsettled || faults.length)).toEqual([]);
  const { items } = (await pair.owner.get('/bookings?limit=100')).body;
  for (const { status } of items) events.add(status);
  expect([...events]).toEqual(
    expect.arrayContaining([
      'declined',
      'cancelled',
      'expired',
      'completed',
      'change_accepted',
      'payment_failed',
    ]),
  );

  // The check itself must notice when the processor's books differ.
  await server.context.database.db.update(standInCharges).set({ heldCents: 1 });
  expect((await audit()).flatMap(({ faults }) => faults)[0]).toMatch(/held, against the processor/);
});
