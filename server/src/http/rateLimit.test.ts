import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { serverForSuite } from '../testing/testServer';

const server = serverForSuite({ settings: readSettings({ RATE_LIMIT_PER_MINUTE: '3' }) });

test('each account has its own allowance, and the health check has none', async () => {
  const [busy, calm] = [await server.person(), await server.person()];
  for (const status of [200, 200, 429]) expect((await busy.get('/me')).status).toBe(status);
  expect((await busy.get('/pets')).body).toEqual({ message: expect.stringMatching(/too many/) });
  expect((await calm.get('/me')).status).toBe(200);
  for (let n = 0; n < 4; n += 1) expect((await server.client().get('/health')).status).toBe(204);
});
