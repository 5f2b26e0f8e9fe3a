import { DAY_MS } from '@nearpaw/domain';
import { describe, expect, test } from 'vitest';
import { sessions, users } from '../db/schema';
import { TEST_NOW, serverForSuite } from '../testing/testServer';

const key = (digit) => digit.repeat(64);

describe('real sign-in', () => {
  const server = serverForSuite({ demo: null });
  const signIn = (body) => server.client().post('/auth/session', body);

  test('a device key always opens the same account, however it was copied', async () => {
    const first = await signIn({ deviceKey: key('a') });
    const again = await signIn({ deviceKey: ` ${'AAAA-'.repeat(16)} `, existingOnly: true });
    expect(first.body.user).toMatchObject({ displayName: '', roles: [] });
    expect(again.body.user.id).toBe(first.body.user.id);
    expect(again.body.token).not.toBe(first.body.token);
  });

  test('neither keys nor tokens are stored', async () => {
    const { body } = await signIn({ deviceKey: key('b') });
    const { db } = server.context.database;
    const stored = JSON.stringify([
      await db.select().from(users),
      await db.select().from(sessions),
    ]);
    expect(stored).not.toContain(key('b'));
    expect(stored).not.toContain(body.token);
  });

  test('a bare subject, a short key and an unknown recovery key are refused', async () => {
    expect((await signIn({ subject: 'anyone' })).status).toBe(400);
    expect((await signIn({ deviceKey: 'abc' })).body.message).toMatch(/64 digits/);
    expect((await signIn({ deviceKey: key('c'), existingOnly: true })).status).toBe(404);
  });

  test('signing out ends that session only', async () => {
    const [phone, tablet] = await Promise.all(
      [1, 2].map(async () => server.client((await signIn({ deviceKey: key('d') })).body.token)),
    );
    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  test('a session lasts 90 days', async () => {
    const me = server.client((await signIn({ deviceKey: key('e') })).body.token);
    server.clock.set(new Date(TEST_NOW.getTime() + 90 * DAY_MS - 1));
    expect((await me.get('/me')).status).toBe(200);
    server.clock.set(new Date(TEST_NOW.getTime() + 90 * DAY_MS));
    expect(await me.get('/me')).toEqual({ status: 401, body: { message: expect.any(String) } });
  });
});

describe('the demo', () => {
  const server = serverForSuite();

  test('gives each subject one fixed token', async () => {
    const signIn = async (subject) =>
      (await server.client().post('/auth/session', { subject })).body.token;
    expect(await signIn('one')).toBe(await signIn('one'));
    expect(await signIn('one')).not.toBe(await signIn('two'));
  });

  test('tidies an edited account and refuses what it can’t keep', async () => {
    const me = await server.person();
    const { body } = await me.patch('/me', {
      displayName: ' Zoe\u0308 ',
      roles: ['owner', 'owner'],
    });
    expect(body).toMatchObject({ displayName: 'Zoë', roles: ['owner'] });
    for (const bad of [{ displayName: ' ' }, { city: 'a\0' }, { avatarUrl: '/photos/x' }]) {
      expect((await me.patch('/me', bad)).status).toBe(400);
    }
    expect((await me.get('/me')).body).toEqual(body);
  });

  test('describes its routes, and answers an unknown one with a message', async () => {
    const { body } = await server.client().get('/openapi.json');
    expect(body.paths['/me'].get.security).toEqual([{ session: [] }]);
    expect(body.paths['/auth/session'].post.security).toEqual([]);
    expect(await server.client().get('/nowhere')).toEqual({
      status: 404,
      body: { message: 'There is nothing at that address.' },
    });
  });
});
