import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listingBody } from '../server/src/testing/listingBody';
import { findPostgres, runOnce, startPostgres } from '../server/src/testing/localPostgres';
import { signedInSocket } from '../server/src/testing/socketClient';
import { clientOf } from '../e2e/harness/api';
import { startNearpaw } from './serverProcess';

const PATIENCE = { timeout: 60_000, interval: 100 };
const DEVICE_KEY = 'ef'.repeat(32);
const PET = { name: 'Rex', type: 'dog', weightKg: 12 };

describe.skipIf(!findPostgres())('in production', () => {
  let postgres, DATABASE_URL;
  beforeAll(async () => {
    postgres = await startPostgres({ fsync: 'off' });
    DATABASE_URL = `${postgres.baseUrl}postgres`;
  });
  afterAll(() => postgres.stop());

  async function start() {
    const settings = { NODE_ENV: 'production', CARD_PROCESSOR: 'stand-in', LOG_LEVEL: 'debug' };
    const server = await startNearpaw('start', { ...settings, DATABASE_URL });
    onTestFinished(() => server.stop('SIGKILL'));
    const { token } = await clientOf(server.url).post('/auth/session', { deviceKey: DEVICE_KEY });
    return { server, token, me: clientOf(server.url, token) };
  }

  /** A connection on which `opening` has been sent. `rest` is all that comes after the first reply. */
  async function rawConnection({ url }, opening) {
    const socket = connect(Number(new URL(url).port), '127.0.0.1').setEncoding('latin1');
    socket.write(opening);
    const [first] = await once(socket, 'data');
    return { socket, first, rest: text(socket).catch(() => '') };
  }

  const upgrade = (path) =>
    `GET ${path} HTTP/1.1\r\nhost: here\r\nconnection: upgrade, close\r\nupgrade: websocket\r\n` +
    `sec-websocket-version: 13\r\nsec-websocket-key: ${'A'.repeat(22)}==\r\n\r\n`;

  /** The server has the headers of this request, and waits for its body. */
  const petUnderWay = ({ server, token }) =>
    rawConnection(
      server,
      `POST /pets HTTP/1.1\r\nhost: here\r\nauthorization: Bearer ${token}\r\n` +
        `content-type: application/json\r\ncontent-length: ${JSON.stringify(PET).length}\r\n` +
        'expect: 100-continue\r\n\r\n',
    );

  test('logs a JSON line for each request, and nothing personal or secret', async () => {
    const { server, token, me } = await start();
    await runOnce(DATABASE_URL, `alter table pets add constraint trap check (name = 'Rex')`);
    await me.patch('/me', { displayName: 'Marker', city: 'Marker' });
    await me.put('/me/caregiver', listingBody({ bio: 'Marker', lat: 52.517263 }));
    await me.get('/caregivers/search?lat=52.517263&lng=13.4');
    await me.get('/places?q=Marker');
    const { url: payoutLink } = await me.post('/me/payouts/link', {});
    await (await fetch(payoutLink)).text();
    await expect(me.post('/pets', { ...PET, name: 'Marker' })).rejects.toThrow('gave 500');
    await expect(me.get('/marker?marker')).rejects.toThrow('gave 404');
    await expect(me.get('/bookings/marker%ff')).rejects.toThrow('gave 400');
    const misdirected = await rawConnection(server, upgrade('/me?marker'));
    expect(misdirected.first).toMatch(/^HTTP\/1.1 401 /);
    await misdirected.rest;
    const live = await signedInSocket(server.url, token);
    await expect(live.say(crypto.randomUUID(), 'Marker')).rejects.toMatchObject({ status: 404 });
    await server.stop();

    const output = server.output();
    for (const secret of ['marker', '52.517', token, DEVICE_KEY, payoutLink.split('/').at(-1)]) {
      expect(output.toLowerCase()).not.toContain(secret.toLowerCase());
    }
    const lines = output
      .split('\n')
      .filter((line) => !/^(Data is kept|Nearpaw is ready|$)/.test(line))
      .map((line) => JSON.parse(line));
    const requests = lines.filter(({ msg }) => msg === 'request');
    expect(requests.map(({ method, route, status }) => `${method} ${route} ${status}`)).toEqual([
      'POST /auth/session 200',
      'PATCH /me 200',
      'PUT /me/caregiver 200',
      'GET /caregivers/search 200',
      'GET /places 200',
      'POST /me/payouts/link 200',
      'GET /processor/payout-setup/:id 200',
      'POST /pets 500',
      'GET null 404',
      'GET null 400',
      'GET /me 401',
      'GET /ws 101',
    ]);
    expect(new Set(requests.map(({ reqId }) => reqId)).size).toBe(requests.length);
    expect(requests[0].ms).toBeGreaterThan(0);
    expect(lines.filter(({ msg }) => msg === 'request failed')).toMatchObject([
      { reqId: requests[7].reqId, err: { causes: [{ code: '23514', constraint: 'trap' }] } },
    ]);
  });

  test('says 503 while the database is away, and recovers by itself', async () => {
    const { server, me, token } = await start();
    const live = await signedInSocket(server.url, token);
    const away = /gave 503: \{"message":"Nearpaw can’t reach its database/;
    await postgres.restart(async () => {
      await expect(me.get('/health')).rejects.toThrow(away);
      await expect(me.get('/me')).rejects.toThrow(away);
      await expect(me.post('/auth/session', { deviceKey: DEVICE_KEY })).rejects.toThrow(away);
      await expect(live.say(crypto.randomUUID(), 'Hello')).rejects.toMatchObject({ status: 503 });
      expect((await fetch(`${server.url}/app/`, { method: 'HEAD' })).status).toBe(200);
    });
    await vi.waitFor(() => me.get('/health'), PATIENCE);
    expect(await me.post('/pets', PET)).toMatchObject(PET);
    expect(await server.stop()).toBe(0);
  });

  test('when told to stop, closes sockets, finishes the request under way and takes no new one', async () => {
    const running = await start();
    const { server, me } = running;
    const { socket, rest } = await petUnderWay(running);
    const live = await signedInSocket(server.url, running.token);
    const stopped = server.stop();
    expect(await live.closed).toBe(1001);
    await vi.waitFor(() => expect(me.get('/health')).rejects.toThrow('fetch failed'), PATIENCE);
    socket.write(JSON.stringify(PET));
    expect(await rest).toMatch(/^HTTP\/1.1 201 .*"name":"Rex"/s);
    expect(await stopped).toBe(0);
    expect(server.output()).not.toContain('cut off');
  });

  test('does not wait for good on a client that stalls', async () => {
    const running = await start();
    const { rest } = await petUnderWay(running);
    const slowHeaders = rawConnection((await start()).server, 'GET /health HTTP/1.1\r\nhost: h');
    expect(await running.server.stop()).toBe(0);
    expect(await rest).toBe('');
    expect(running.server.output()).toContain('cut off');
    expect((await slowHeaders).first).toMatch(/^HTTP\/1.1 408 .*"message"/s);
  });
});
