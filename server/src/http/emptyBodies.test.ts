import { describe, expect, test } from 'vitest';
import { serverForSuite } from '../testing/testServer';

const server = serverForSuite();

describe.each(['application/json', 'application/x-www-form-urlencoded'])(
  'no body as %s',
  (type) => {
    test.each([
      ['POST', '/me/deletion', 202],
      ['DELETE', '/auth/session', 204],
      ['POST', '/stand-in/payouts/ready', 200],
      ['POST', '/pets', 400],
    ])('%s %s answers %i', async (method, path, status) => {
      const { token } = await server.person();
      const headers = { authorization: `Bearer ${token}`, 'content-type': type };
      expect((await fetch((await server.url()) + path, { method, headers })).status).toBe(status);
    });
  },
);
