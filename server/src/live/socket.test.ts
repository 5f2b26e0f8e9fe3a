import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { DAY_MS, SESSION_ENDED_CODE } from '@nearpaw/domain';
import { describe, expect, test } from 'vitest';
import { openSocket } from '../testing/socketClient';
import { serverForSuite, startTestServer, TEST_NOW } from '../testing/testServer';
import { announce, endSockets } from './announce';

const server = serverForSuite();

const NEWS = { type: 'notifications.changed' } as const;

async function signIn(deviceKey = randomBytes(32).toString('hex')) {
  const { token, user } = (await server.client().post('/auth/session', { deviceKey })).body;
  return { deviceKey, token, id: user.id, live: await server.socket({ token }) };
}

describe('signing in', () => {
  test.each([{ type: 'auth', token: 'unknown' }, { type: 'auth' }, { type: 'ping' }, {}])(
    'the first frame %j ends the socket',
    async (frame) => {
      const live = await openSocket(await server.url());
      live.send(frame);
      live.send({ type: 'ping' });
      expect(await live.closed).toBe(SESSION_ENDED_CODE);
      expect(live.frames).toMatchObject([{ type: 'error', status: 401 }]);
    },
  );

  test('frames may follow auth without waiting for ready', async () => {
    const { token } = await server.person();
    const live = await openSocket(await server.url());
    live.send({ type: 'auth', token });
    live.send({ type: 'ping' });
    await live.next('pong');
    expect(live.frames).toEqual([{ type: 'ready' }]);
  });

  test('signing out closes that session’s sockets, and ending an account closes them all', async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.deviceKey);
    await server.client(phone.token).delete('/auth/session');
    expect(await phone.live.closed).toBe(SESSION_ENDED_CODE);
    tablet.live.send({ type: 'ping' });
    await tablet.live.next('pong');

    await endSockets(server.context.database.db, { userId: tablet.id });
    expect(await tablet.live.closed).toBe(SESSION_ENDED_CODE);
  });

  test('an expired session can neither send nor receive', async ({ onTestFinished }) => {
    const [sender, receiver] = [await signIn(), await signIn()];
    server.clock.set(new Date(+TEST_NOW + 90 * DAY_MS));
    onTestFinished(() => server.clock.set(TEST_NOW));
    sender.live.send({ type: 'ping' });
    await announce(server.context.database.db, [receiver.id], NEWS);
    for (const { live } of [sender, receiver]) {
      expect(await live.closed).toBe(SESSION_ENDED_CODE);
      expect(live.frames).toEqual([]);
    }
  });
});

test('a malformed frame gets an error, and the socket goes on', async () => {
  const { live, token } = await signIn();
  const frames = ['', '{', 'null', '7', '{"type":"dance"}', '{"type":"message.read"}'];
  for (const frame of [...frames, Buffer.from([0xff, 0]), '['.repeat(60_000)]) {
    live.socket.send(frame);
    expect(await live.next('error')).toEqual({
      type: 'error',
      status: 400,
      message: expect.stringMatching(/\.$/),
    });
  }
  live.send({ type: 'auth', token });
  expect(await live.next('error')).toMatchObject({ status: 409 });
  live.send({ type: 'ping' });
  await live.next('pong');
});

test('a frame is delivered on commit only, once, and only to those it names', async () => {
  const { db } = server.context.database;
  const [named, bystander] = [await signIn(), await signIn()];
  const undone = db.transaction(async (tx) => {
    await announce(tx, [named.id], { type: 'booking.changed', bookingId: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow();
  const frame = { type: 'booking.changed', bookingId: 'kept' } as const;
  await db.transaction(async (tx) => {
    await announce(tx, [named.id, named.id], frame);
    await announce(tx, [named.id, bystander.id], NEWS);
  });
  await Promise.all([named, bystander].map(({ live }) => live.next(NEWS.type)));
  expect(named.live.frames).toEqual([frame]);
  expect(bystander.live.frames).toEqual([]);
});

test('stopping closes every socket, even one whose peer never answers', async () => {
  const stopping = await startTestServer();
  const person = await stopping.person();
  const [awake, asleep] = [await stopping.socket(person), await stopping.socket(person)];
  const stranger = await openSocket(await stopping.url());
  asleep.socket.pause();
  await stopping.close();
  asleep.socket.resume();
  for (const { closed } of [awake, asleep, stranger]) expect(await closed).toBe(1001);
});

test('a plain request to /ws is told what it is for', async () => {
  expect(await server.client().get('/ws')).toEqual({
    status: 400,
    body: { message: 'This address takes WebSocket connections only.' },
  });
});

test('a request that offers another protocol, as Java’s client does, is served as plain HTTP', async () => {
  const url = `${await server.url()}/auth/session`;
  const headers = { connection: 'Upgrade', upgrade: 'h2c', 'content-type': 'application/json' };
  const status = await new Promise((done, failed) => {
    request(url, { method: 'POST', headers }, (reply) => done(reply.resume().statusCode))
      .on('error', failed)
      .end(JSON.stringify({ subject: 'h2c' }));
  });
  expect(status).toBe(200);
});
