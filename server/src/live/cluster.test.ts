import { SESSION_ENDED_CODE } from '@nearpaw/domain';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openPostgres } from '../db/postgres';
import { readSettings } from '../settings';
import { chatPair, historyOf } from '../testing/chats';
import { startPostgres, type LocalPostgres } from '../testing/localPostgres';
import { onPostgres } from '../testing/testDatabase';
import { startTestServer, type TestServer } from '../testing/testServer';

describe.runIf(onPostgres)('two servers that share only PostgreSQL', () => {
  let cluster: LocalPostgres;
  let here: TestServer;
  let there: TestServer;

  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' });
    const start = async () =>
      startTestServer({
        database: await openPostgres(`${cluster.baseUrl}postgres`),
        settings: readSettings({ LOG_LEVEL: 'silent' }),
      });
    [here, there] = [await start(), await start()];
  });
  afterAll(async () => {
    await Promise.all([here.close(), there.close()]);
    await cluster.stop();
  });

  test('a message, its receipt and a sign-out cross from one to the other', async () => {
    const { owner, caregiver, threadId } = await chatPair(here);
    const far = await there.socket(caregiver);
    const message = await owner.live.say(threadId, '🐕'.repeat(2_000));
    expect((await far.next('message.new')).message).toEqual(message);
    far.send({ type: 'message.read', threadId, messageId: message.id });
    expect(await owner.live.next('message.read')).toMatchObject({ messageId: message.id });
    await caregiver.delete('/auth/session');
    expect(await far.closed).toBe(SESSION_ENDED_CODE);
  });

  test('after a database restart, clients are made to catch up, and delivery goes on', async () => {
    const { owner, caregiver, threadId } = await chatPair(here);
    const far = await there.socket(caregiver);
    const before = await owner.live.say(threadId, 'Before', 'c1');

    await cluster.restart();
    expect([await owner.live.closed, await far.closed]).toEqual([1012, 1012]);
    const sender = await vi.waitFor(() => here.socket(owner), 30_000);
    const receiver = await vi.waitFor(() => there.socket(caregiver), 30_000);
    expect(await sender.say(threadId, 'Before', 'c1')).toEqual(before);
    const after = await sender.say(threadId, 'After');
    expect((await receiver.next('message.new')).message).toEqual(after);
    expect(await historyOf(caregiver, threadId)).toEqual([before, after]);
  });
});
