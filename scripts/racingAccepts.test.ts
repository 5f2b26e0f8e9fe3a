import { expect, onTestFinished, test } from 'vitest';
import { listingBody } from '../server/src/testing/listingBody';
import { findPostgres, startPostgres } from '../server/src/testing/localPostgres';
import { runProgram } from './processes';
import { startNearpaw } from './serverProcess';

const daysAhead = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

test.skipIf(!findPostgres())('50 accepts racing across two processes capture once', async () => {
  const postgres = await startPostgres({ fsync: 'off' });
  onTestFinished(postgres.stop);
  const env = { DATABASE_URL: `${postgres.baseUrl}postgres` };
  const servers = await Promise.all([1, 2].map(() => startNearpaw('start', env)));
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));

  let turn = 0;
  const caller = (token) => async (method, path, body) => {
    const reply = await fetch(servers[turn++ % 2].url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    return { ...(await reply.json()), code: reply.status };
  };
  const signIn = async (digit) =>
    caller((await caller()('POST', '/auth/session', { deviceKey: digit.repeat(64) })).token);
  const [owner, caregiver] = [await signIn('a'), await signIn('b')];
  await (await fetch((await caregiver('POST', '/me/payouts/link', {})).url)).text();
  const { offers } = await caregiver('PUT', '/me/caregiver', listingBody());
  const pet = await owner('POST', '/pets', { name: 'Rex', type: 'dog', weightKg: 12 });

  const paths = [];
  for (let n = 0; n < 50; n += 1) {
    const stay = { startAt: daysAhead(10 + (n % 3)), endAt: daysAhead(14 + (n % 5)) };
    const draft = await owner('POST', '/bookings', {
      serviceOfferId: offers[0].id,
      petIds: [pet.id],
      ...stay,
    });
    paths.push(`/bookings/${draft.id}`);
    await owner('POST', `${paths[n]}/payment`, { paymentMethod: 'test_ok' });
  }
  const answers = await Promise.all(paths.map((path) => caregiver('POST', `${path}/accept`, {})));
  expect(answers.map(({ code }) => code).sort()).toEqual([200, ...Array(49).fill(409)]);
  const after = await Promise.all(paths.map((path) => owner('GET', path)));
  expect(after.filter(({ money }) => money.capturedCents > 0)).toMatchObject([
    { status: 'accepted' },
  ]);

  const args = ['dist/server/cli.js', 'check-books'];
  expect(await runProgram(process.execPath, args, { stdio: 'pipe', env })).toEqual({
    status: 0,
    output: '50 bookings: 0 wrong, 0 unsettled.\n',
  });
});
