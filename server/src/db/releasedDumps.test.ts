import { DAY_MS } from '@nearpaw/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runAllDue } from '../jobs';
import { auditBooks } from '../payments/audit';
import { dumpNames, photoHash, readDump } from '../testing/dumps';
import { restoredDatabase } from '../testing/testDatabase';
import { rowsOf } from '../testing/allRows';
import { startTestServer, type TestServer } from '../testing/testServer';

async function expectBalancedBooks({ context }: TestServer) {
  let checked = 0;
  for await (const finding of auditBooks(context)) {
    expect(finding).toMatchObject({ unsettled: false, faults: [] });
    checked += 1;
  }
  expect(checked).toBeGreaterThan(0);
}

describe.each(dumpNames())('the dump of release %s', (name) => {
  test('migrates, shows all that it showed then, and carries on', async () => {
    const { script, recording } = readDump(name);
    const { database, rowsBefore } = await restoredDatabase(script);
    const server = await startTestServer({ database, demo: null });
    onTestFinished(() => server.close());
    expect(rowsBefore.ledger?.length).toBeGreaterThan(0);
    expect(await rowsOf(database)).toMatchObject(rowsBefore);

    server.clock.set(new Date(recording.now));
    for (const { deviceKey, token, replies } of recording.people) {
      for (const [path, body] of Object.entries(replies)) {
        expect(await server.client(token).get(path), path).toMatchObject({ status: 200, body });
      }
      const again = await server.client().post('/auth/session', { deviceKey, existingOnly: true });
      expect(again.body.user).toMatchObject(replies['/me'] as object);
    }
    for (const [url, hash] of Object.entries(recording.photos)) {
      const { rawPayload } = await server.api.inject({ url });
      expect(photoHash(rawPayload)).toBe(hash);
    }
    await expectBalancedBooks(server);

    const caregiver = server.client(recording.people[0]?.token);
    const [request] = (await caregiver.get('/bookings?tab=requests')).body.items;
    expect((await caregiver.post(`/bookings/${request.id}/accept`, {})).status).toBe(200);
    server.clock.set(new Date(Date.parse(recording.now) + 60 * DAY_MS));
    await runAllDue(server.context);
    expect((await caregiver.get('/bookings?tab=upcoming')).body.items).toEqual([]);
    expect((await caregiver.get(`/bookings/${request.id}`)).body.status).toBe('completed');
    await expectBalancedBooks(server);
  });
});
