import { afterEach, expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { chatPair, historyOf } from '../testing/chats';
import { openSocket, signedInSocket, type SocketClient } from '../testing/socketClient';
import { serverForSuite, startTestServer } from '../testing/testServer';
import { announce } from './announce';
import { SOCKET_LIMITS } from './limits';

const server = serverForSuite();

const STATED = { ...SOCKET_LIMITS };
afterEach(() => {
  Object.assign(SOCKET_LIMITS, STATED);
  vi.useRealTimers();
});

async function roundTrip(live: SocketClient) {
  live.send({ type: 'ping' });
  await live.next('pong');
}

test('a frame past the size limit closes the socket', async () => {
  const live = await server.socket(await server.person());
  live.socket.send('{"type":"ping"}'.padEnd(SOCKET_LIMITS.frameBytes));
  await live.next('pong');
  live.socket.send('{"type":"ping"}'.padEnd(SOCKET_LIMITS.frameBytes + 1));
  expect(await live.closed).toBe(1009);
});

test('a socket that never signs in is closed', async () => {
  SOCKET_LIMITS.signInMs = 50;
  expect(await (await openSocket(await server.url())).closed).toBe(1008);
});

test('an account’s oldest socket makes way for one too many', async () => {
  const person = await server.person();
  const oldest = await server.socket(person);
  const rest = [];
  while (rest.length < SOCKET_LIMITS.socketsPerAccount) rest.push(await server.socket(person));
  expect(await oldest.closed).toBe(1008);
  await announce(server.context.database.db, [person.id], { type: 'notifications.changed' });
  await Promise.all(rest.map((live) => live.next('notifications.changed')));
});

test('a full process drops a stranger, else turns sockets away until one leaves', async ({
  onTestFinished,
}) => {
  SOCKET_LIMITS.socketsPerProcess = 1;
  const full = await startTestServer();
  onTestFinished(() => full.close());
  const person = await full.person();
  const stranger = await openSocket(await full.url());
  const only = await full.socket(person);
  expect(await stranger.closed).toBe(1013);
  expect(await (await openSocket(await full.url())).closed).toBe(1013);
  only.socket.close();
  await roundTrip(await vi.waitFor(() => full.socket(person), 30_000));
});

test('the heartbeat drops a dead peer and keeps a quiet one', async ({ onTestFinished }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const beating = await startTestServer();
  onTestFinished(() => beating.close());
  const { token } = await beating.person();
  const quiet = await beating.socket({ token });
  const dead = await signedInSocket(await beating.url(), token, { autoPong: false });

  const answered = new Promise((done) =>
    quiet.socket.once('ping', () => quiet.socket.once('pong', done).ping()),
  );
  vi.advanceTimersByTime(SOCKET_LIMITS.heartbeatMs);
  await answered;
  vi.advanceTimersByTime(SOCKET_LIMITS.heartbeatMs);
  expect(await dead.closed).toBe(1006);
  await roundTrip(quiet);
});

test('a peer that stops reading is dropped, and others are still served', async () => {
  const [slow, other] = [await server.person(), await server.person()];
  const [stuck, reading] = [await server.socket(slow), await server.socket(other)];
  stuck.socket.pause();
  const ourEnd = [...server.api.websocketServer.clients].at(-2);
  const large = { type: 'booking.changed', bookingId: 'x'.repeat(200_000) } as const;
  while (ourEnd?.readyState === stuck.socket.OPEN) {
    await announce(server.context.database.db, [slow.id, other.id], large);
    await reading.next('booking.changed');
  }
  stuck.socket.resume();
  expect(await stuck.closed).toBe(1006);
  await roundTrip(reading);
});

test('an account’s frames are limited over all its sockets, for that minute', async ({
  onTestFinished,
}) => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const limited = await startTestServer({
    settings: readSettings({ LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '200' }),
  });
  onTestFinished(() => limited.close());
  const { owner, caregiver, threadId } = await chatPair(limited);
  for (let n = 0; n < 200; n += 1) await roundTrip(owner.live);
  const fresh = await limited.socket(owner);
  await expect(fresh.say(threadId, 'Hello', 'c1')).rejects.toMatchObject({ status: 429 });
  await roundTrip(caregiver.live);

  vi.advanceTimersByTime(60_000);
  const message = await fresh.say(threadId, 'Hello', 'c1');
  expect(await historyOf(caregiver, threadId)).toEqual([message]);
});
