import { MINUTE_MS, SESSION_ENDED_CODE } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { onlyRow } from '../db/database';
import { bookings } from '../db/schema';
import { bookingPair, JUNE_STAY } from '../testing/bookings';
import { BERLIN, listedCaregiver } from '../testing/listings';
import { serverForSuite, type Answer } from '../testing/testServer';

const server = serverForSuite();
const PET = { name: 'Rex', type: 'dog', weightKg: 12 };

const refusal = (status: number, words: RegExp) => ({
  status,
  body: { message: expect.stringMatching(words) },
});
const together = (count: number, call: (n: number) => Promise<Answer>) =>
  Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const failed = (answers: Answer[]) => answers.filter(({ status }) => status >= 300);
const advance = (ms: number) => server.clock.set(new Date(+server.clock.now() + ms));

test('a body, a text and a household each have a size', async () => {
  const person = await server.person();
  const withNotes = (careNotes: string) => person.post('/pets', { ...PET, careNotes });
  expect((await withNotes('🐕'.repeat(1000))).status).toBe(201);
  expect(await withNotes('a'.repeat(1001))).toEqual(refusal(400, /at most 1000 characters/));
  expect(await withNotes('a'.repeat(64 * 1024))).toEqual(refusal(413, /too large/));

  const search = (pets: number) =>
    person.get(`/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}${'&pet=cat'.repeat(pets)}`);
  expect((await search(20)).status).toBe(200);
  expect(await search(21)).toEqual(refusal(400, /at most 20 pets/));
});

test('an account has at most 100 pets and 100 blocked periods, even when requests race', async () => {
  const person = await listedCaregiver(server);
  const pets = await together(105, () => person.post('/pets', PET));
  expect(failed(pets)).toEqual(Array(5).fill(refusal(409, /at most 100 pets/)));

  const blocks = await together(105, (n) => {
    const day = new Date(Date.UTC(2028, 0, 1 + n)).toISOString().slice(0, 10);
    return person.post('/me/unavailability', { startDate: day, endDate: day });
  });
  expect(failed(blocks)).toEqual(Array(5).fill(refusal(409, /at most 100 blocked/)));
});

test('an owner has at most 500 drafts until they lapse', async () => {
  const { draft } = await bookingPair(server);
  const { db } = server.context.database;
  const first = eq(bookings.id, (await draft()).body.id);
  const row = onlyRow(await db.select().from(bookings).where(first));
  await db.insert(bookings).values(Array(498).fill({ ...row, id: undefined }));
  const racing = await together(5, () => draft());
  expect(failed(racing)).toEqual(Array(4).fill(refusal(429, /too many unpaid/)));
  advance(30 * MINUTE_MS);
  expect((await draft()).status).toBe(201);
});

test('each party proposes at most 50 changes to a booking', async () => {
  const { owner, caregiver, accepted } = await bookingPair(server);
  const changes = `${await accepted()}/changes`;
  const longer = { newStartAt: JUNE_STAY.startAt, newEndAt: '2027-06-14T08:00:00Z' };
  for (let n = 0; n < 50; n += 1) {
    const { body } = await owner.post(changes, longer);
    expect((await owner.post(`${changes}/${body.id}/reject`, {})).status).toBe(200);
  }
  expect(await owner.post(changes, longer)).toEqual(refusal(409, /at most 50 changes/));
  expect((await caregiver.post(changes, longer)).status).toBe(201);
});

test('a 51st session ends the oldest, and its socket', async () => {
  async function signIn(): Promise<string> {
    advance(1);
    return (await server.client().post('/auth/session', { deviceKey: 'cd'.repeat(32) })).body.token;
  }
  const token = await signIn();
  const oldest = await server.socket({ token });
  const tokens = [token];
  while (tokens.length < 51) tokens.push(await signIn());
  expect(await oldest.closed).toBe(SESSION_ENDED_CODE);
  const answers = await together(51, (n) => server.client(tokens[n]).get('/me'));
  expect(answers.map(({ status }) => status)).toEqual([401, ...Array(50).fill(200)]);
});
