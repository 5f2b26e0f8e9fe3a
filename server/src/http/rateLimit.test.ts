import type { InjectOptions } from 'fastify';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { serverForSuite, type TestServer } from '../testing/testServer';

const server = serverForSuite({
  settings: readSettings({ RATE_LIMIT_PER_MINUTE: '3', LOG_LEVEL: 'error' }),
});

test('each account has its own allowance, and the health check has none', async () => {
  const [busy, calm] = [await server.person(), await server.person()];
  for (const status of [200, 200, 429]) expect((await busy.get('/me')).status).toBe(status);
  expect((await busy.get('/pets')).body).toEqual({ message: expect.stringMatching(/too many/) });
  expect((await calm.get('/me')).status).toBe(200);
  for (let n = 0; n < 4; n += 1) expect((await server.client().get('/health')).status).toBe(204);
});

const statusFrom = async (to: TestServer, remoteAddress: string, request: InjectOptions) =>
  (await to.api.inject({ url: '/me', remoteAddress, ...request })).statusCode;

test('requests with no session or no route count against their address, not its accounts', async () => {
  const person = await server.person();
  const from = (request: InjectOptions) => statusFrom(server, '192.0.2.1', request);
  expect(await from({})).toBe(401);
  expect(await from({ headers: { authorization: 'Bearer wrong' } })).toBe(401);
  expect(await from({ url: '/nowhere' })).toBe(404);
  for (const url of ['/me', '/nowhere']) expect(await from({ url })).toBe(429);
  expect(await from({ headers: { authorization: `Bearer ${person.token}` } })).toBe(200);
  expect(await statusFrom(server, '192.0.2.2', {})).toBe(401);
});

test('the addresses of one IPv6 network share an allowance', async () => {
  for (const n of [1, 2, 3]) expect(await statusFrom(server, `2001:db8::${n}`, {})).toBe(401);
  expect(await statusFrom(server, '2001:db8::4', {})).toBe(429);
});

describe('behind a proxy', () => {
  const settings = { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: 'loopback, 10.0.0.0/8' };
  const proxied = serverForSuite({ settings: readSettings({ ...settings, LOG_LEVEL: 'error' }) });
  const signIn = (peer: string, client: string) =>
    statusFrom(proxied, peer, {
      method: 'POST',
      url: '/auth/session',
      payload: { subject: 'sample' },
      headers: { 'x-forwarded-for': client },
    });

  test('each client has its own allowance, and only the proxy may name one', async () => {
    expect(await signIn('10.0.0.5', '192.0.2.1')).toBe(200);
    expect(await signIn('10.0.0.5', '192.0.2.2')).toBe(200);
    expect(await signIn('10.0.0.5', '192.0.2.9, 192.0.2.1')).toBe(429);
    expect(await signIn('198.51.100.1', '192.0.2.3')).toBe(200);
    expect(await signIn('198.51.100.1', '192.0.2.4')).toBe(429);
  });
});
