import { randomBytes, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pushTokens, sessions } from '../db/schema';
import { JUNE_STAY, bookingPair } from '../testing/bookings';
import { TEST_NOW, serverForSuite, type Client, type Person } from '../testing/testServer';

const server = serverForSuite();

const listOf = async (person: Client, query = '') =>
  (await person.get(`/notifications${query}`)).body;
const say = async (sender: Person, threadId: string, text: string) =>
  (await server.socket(sender)).say(threadId, text);
const idOf = ({ id }: { id: string }) => id;

/** A caregiver who has been told of this many requests. */
async function asked(count: number) {
  const pair = await bookingPair(server);
  const bookingIds: string[] = [];
  while (bookingIds.length < count) bookingIds.push((await pair.request()).replace(/.*\//, ''));
  return { ...pair, bookingIds };
}

describe('the list', () => {
  it('pages latest first, and a new notification shifts no page', async () => {
    const { caregiver, bookingIds, request } = await asked(3);
    const first = await listOf(caregiver, '?limit=2');
    await request();
    const second = await listOf(caregiver, `?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ refId }) => refId)).toEqual(
      bookingIds.reverse(),
    );
    expect(second.nextCursor).toBeNull();
    expect((await caregiver.get('/notifications?cursor=nonsense')).status).toBe(400);
  });

  it('is marked read by id, by booking or whole, and only by its own user', async () => {
    const { caregiver, owner, bookingIds } = await asked(4);
    const ids = (await listOf(caregiver)).items.map(idOf);
    const left = async (person: Client, which: object) =>
      (await person.post('/notifications/read', which)).body.notifications;
    for (const stranger of [owner, await server.person()]) {
      for (const which of [{ ids }, { refId: bookingIds[0] }, { all: true }])
        await left(stranger, which);
      expect((await listOf(stranger)).items).toEqual([]);
    }
    expect(await left(caregiver, { ids: [] })).toBe(4);
    expect(await left(caregiver, { ids: [ids[0], randomUUID()] })).toBe(3);
    expect(await left(caregiver, { refId: bookingIds[0] })).toBe(2);
    const now = TEST_NOW.toISOString();
    expect((await listOf(caregiver)).items).toMatchObject(
      [now, null, null, now].map((readAt) => ({ readAt })),
    );
    expect(await left(caregiver, { all: true })).toBe(0);
  });

  it.each([{}, { all: false }, { ids: ['7'] }, { ids: 'all' }, { ids: [], all: true }])(
    'marks nothing for %j',
    async (which) => {
      const { caregiver } = await asked(1);
      expect((await caregiver.post('/notifications/read', which)).status).toBe(400);
      expect((await caregiver.get('/me/unread')).body.notifications).toBe(1);
    },
  );
});

it('keeps one notification for a thread, which its latest message brings back', async () => {
  const { owner, caregiver, request } = await bookingPair(server);
  const threadId = (await owner.post('/threads', { userId: caregiver.id })).body.id;
  await say(owner, threadId, 'Hello');
  const [seen] = (await listOf(caregiver)).items;
  await request();
  await say(owner, threadId, `Are you\n\nfree? ${'🐕'.repeat(200)}`);
  await say(caregiver, threadId, 'Yes');
  await caregiver.post('/notifications/read', { ids: [seen.id] });
  expect((await listOf(caregiver)).items).toMatchObject([
    {
      kind: 'message',
      refId: threadId,
      title: 'Sample owner sent you a message',
      body: `Are you free? ${'🐕'.repeat(106)}…`,
      readAt: null,
    },
    { kind: 'booking_request' },
  ]);
});

it('lists and counts what a toggle silences', async () => {
  const { owner, caregiver, accepted } = await bookingPair(server);
  const path = await accepted();
  const threadId = (await caregiver.post('/threads', { userId: owner.id })).body.id;
  await say(caregiver, threadId, 'Hello');
  server.clock.set(new Date(JUNE_STAY.endAt));
  await caregiver.post(`${path}/complete`, {});
  server.clock.set(TEST_NOW);

  const silenced = async (change: object) => {
    await owner.patch('/me/notification-toggles', change);
    const { items } = await listOf(owner);
    expect(items).toHaveLength(3);
    return items.flatMap(({ kind, silent }: Record<string, unknown>) => (silent ? [kind] : []));
  };
  expect(await silenced({})).toEqual([]);
  expect(await silenced({ bookings: false })).toEqual(['booking_accepted']);
  expect(await silenced({ messages: false })).toEqual(['message', 'booking_accepted']);
  expect(await silenced({ bookings: true, messages: true, reviewReminders: false })).toEqual([
    'review_prompt',
  ]);
  expect((await owner.get('/me/unread')).body).toEqual({ notifications: 3, messages: 1 });
  expect((await owner.patch('/me/notification-toggles', { messages: 'no' })).status).toBe(400);
  const allOn = { bookings: true, messages: true, reviewReminders: true };
  expect((await caregiver.get('/me/notification-toggles')).body).toEqual(allOn);
});

describe('push tokens', () => {
  async function tokensOf(userId: string): Promise<string[]> {
    const rows = await server.context.database.db
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionHash))
      .where(eq(sessions.userId, userId))
      .orderBy(pushTokens.seq);
    return rows.map(({ token }) => token);
  }

  const register = (person: Client, token: string) => person.post('/me/push-tokens', { token });

  it('move to the account that registered them last', async () => {
    const [first, second] = [await server.person(), await server.person()];
    for (const person of [first, first, second]) {
      expect((await register(person, 'handed-on')).status).toBe(204);
    }
    expect([await tokensOf(first.id), await tokensOf(second.id)]).toEqual([[], ['handed-on']]);
    expect((await register(first, ' ')).status).toBe(400);
    expect((await register(first, 'x'.repeat(501))).status).toBe(400);
  });

  it('are kept to an account’s ten latest', async () => {
    const person = await server.person();
    for (const name of 'abcdefghijakl') await register(person, name);
    expect((await tokensOf(person.id)).join('')).toBe('defghijakl');
  });

  it('go with the session that registered them', async () => {
    const deviceKey = randomBytes(32).toString('hex');
    const signIn = async () => (await server.client().post('/auth/session', { deviceKey })).body;
    const [phone, tablet] = [await signIn(), await signIn()];
    await register(server.client(phone.token), 'phone');
    await register(server.client(tablet.token), 'tablet');
    await server.client(phone.token).delete('/auth/session');
    expect(await tokensOf(phone.user.id)).toEqual(['tablet']);
  });
});
