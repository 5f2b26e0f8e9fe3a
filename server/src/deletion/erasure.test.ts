import { randomUUID } from 'node:crypto';
import { DAY_MS, SESSION_ENDED_CODE } from '@nearpaw/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { sha256 } from '../accounts/sessions';
import { photoFiles, sessions } from '../db/schema';
import { runAllDue } from '../jobs';
import { auditBooks } from '../payments/audit';
import { rowsOf, tablesHolding, type Tables } from '../testing/allRows';
import { JUNE_STAY, petOwner } from '../testing/bookings';
import { listedCaregiver, listingBody } from '../testing/listings';
import { newPhoto, plainImage, upload } from '../testing/photos';
import { serverForSuite, type TestServer } from '../testing/testServer';
import { closeAccount } from './closeAccount';

const DEVICE_KEY = 'd'.repeat(64);
const TROMSO = { lat: 69.6496, lng: 18.956 };
const JULY_STAY = { startAt: '2027-07-10T08:00:00.000Z', endAt: '2027-07-13T08:00:00.000Z' };

async function request(owner, caregiver, stay, note = ''): Promise<string> {
  const serviceOfferId = caregiver.listing.offers[0].id;
  const draft = await owner.post('/bookings', {
    serviceOfferId,
    petIds: owner.petIds,
    ...stay,
    note,
  });
  const path = `/bookings/${draft.body.id}`;
  const paid = await owner.post(`${path}/payment`, { paymentMethod: owner.card ?? 'test_ok' });
  expect(paid.body.status).toBe('requested');
  return path;
}

/** Someone in both roles who has used everything. All that they wrote starts with `MARK`. */
async function fullLife(server: TestServer) {
  const { token, user } = (await server.client().post('/auth/session', { deviceKey: DEVICE_KEY }))
    .body;
  const person = { ...server.client(token), id: user.id, token };
  const photos: string[] = [];
  for (let n = 0; n < 4; n += 1) photos.push(await newPhoto(server, person));
  const [avatarUrl, photoUrl, listed] = photos;

  await person.patch('/me', {
    displayName: 'MARK name',
    city: 'MARK city',
    roles: ['owner'],
    avatarUrl,
  });
  const pet = { name: 'MARK pet', type: 'dog', weightKg: 17.125, careNotes: 'MARK care', photoUrl };
  const petIds = [(await person.post('/pets', pet)).body.id];
  await person.post('/stand-in/payouts/ready');
  const place = { ...TROMSO, areaLabel: 'Tromsø' };
  const { body: listing } = await person.put(
    '/me/caregiver',
    listingBody({ ...place, bio: 'MARK bio', photoUrls: [listed] }),
  );
  await person.post('/me/unavailability', { startDate: '2027-12-24', endDate: '2027-12-26' });
  await person.patch('/me/notification-toggles', { messages: false });
  const me = { ...person, petIds, listing, card: 'test_reply_lost' };

  const sitter = await listedCaregiver(server);
  const client = await petOwner(server);
  const had = await request(me, sitter, JUNE_STAY, 'MARK note');
  const gave = await request(client, me, JUNE_STAY, 'The client’s note');
  await sitter.post(`${had}/accept`, {});
  await me.post(`${gave}/accept`, {});
  await me.post(`${had}/changes`, { newStartAt: JUNE_STAY.startAt, newEndAt: JULY_STAY.endAt });
  // Both stays are over, and so is the first session.
  server.clock.set(new Date(Date.parse(JUNE_STAY.endAt) + DAY_MS));
  const again = (await server.client().post('/auth/session', { deviceKey: DEVICE_KEY })).body.token;
  Object.assign(me, server.client(again), { token: again });
  await me.post('/me/push-tokens', { token: 'MARK-push' });
  await me.post(`${had}/review`, { rating: 4, text: 'A kept review' });

  const sent = await request(me, sitter, JULY_STAY, 'MARK second note');
  const received = await request(client, me, JULY_STAY);
  const serviceOfferId = sitter.listing.offers[0]?.id;
  const unpaid = { serviceOfferId, petIds, ...JULY_STAY, note: 'MARK draft' };
  const draft = `/bookings/${(await me.post('/bookings', unpaid)).body.id}`;

  const threadId = (await me.post('/threads', { userId: sitter.id })).body.id;
  const socket = await server.socket(me);
  await (await server.socket(sitter)).say(threadId, 'The sitter’s message');
  await socket.say(threadId, 'MARK message', 'MARK client id');
  return { me, sitter, client, photos, threadId, socket, had, gave, sent, received, draft };
}

describe('a deleted account', () => {
  const server = serverForSuite();
  let life: Awaited<ReturnType<typeof fullLife>>;
  let before: Tables;
  let after: Tables;
  let traces: string[];

  beforeAll(async () => {
    life = await fullLife(server);
    const { db } = server.context.database;
    const { lat, lng, areaLabel } = life.me.listing;
    const bytes = (await db.select().from(photoFiles)).map(({ full }) => full.toString('hex'));
    const written = ['name', 'city', 'pet', 'care', 'bio', 'note', 'draft', 'message'];
    traces = [
      ...['MARK', 'MARK-push', ...written.map((what) => `MARK ${what}`)],
      ...[String(lat), String(lng), areaLabel, '17.125', '2027-12-24'],
      ...[sha256(DEVICE_KEY), sha256(life.me.token), ...life.photos, ...bytes],
    ];
    before = await rowsOf(server.context.database);
    expect(await life.me.post('/me/deletion')).toMatchObject({ status: 202 });
    after = await rowsOf(server.context.database);
  });

  test('had something in every table', () => {
    expect(Object.keys(before).filter((name) => before[name]?.length === 0)).toEqual(['erasures']);
    expect(traces.filter((trace) => tablesHolding(before, trace).length === 0)).toEqual([]);
  });

  test('leaves no name, text, position or photo in any table', () => {
    const found = traces.flatMap((trace) => tablesHolding(after, trace).map((at) => [at, trace]));
    expect(found).toEqual([]);
    // The processor's own books are not ours to erase.
    expect(tablesHolding(after, life.me.card)).toEqual(['stand_in_charges']);
    expect(after.erasures).toEqual([]);
  });

  test('is referred to only by money records, reviews and what is the other party’s', () => {
    expect(tablesHolding(after, life.me.id)).toEqual([
      'bookings',
      'change_proposals',
      'notifications',
      'payment_calls',
      'reviews',
      'threads',
      'users',
    ]);
  });

  test('is signed out everywhere, and its key starts a new account', async () => {
    expect((await life.me.get('/me')).status).toBe(401);
    expect(await life.socket.closed).toBe(SESSION_ENDED_CODE);
    const signIn = (more) =>
      server.client().post('/auth/session', { deviceKey: DEVICE_KEY, ...more });
    expect((await signIn({ existingOnly: true })).status).toBe(404);
    const { user } = (await signIn({})).body;
    expect(user).toMatchObject({ displayName: '', roles: [] });
    expect(user.id).not.toBe(life.me.id);
  });

  test('can’t be found, opened or seen in a photo', async () => {
    const { client, me, photos } = life;
    const search = await client.get(`/caregivers/search?lat=${TROMSO.lat}&lng=${TROMSO.lng}`);
    expect(search.body.total).toBe(0);
    expect((await client.get(`/caregivers/${me.id}`)).status).toBe(404);
    for (const url of photos) expect((await client.get(url)).status).toBe(404);
  });

  test('has its requests cancelled in both roles, and the other party told', async () => {
    for (const [other, path] of [
      [life.sitter, life.sent],
      [life.client, life.received],
    ] as const) {
      const { body } = await other.get(path);
      expect(body).toMatchObject({
        status: 'cancelled',
        money: { heldCents: 0, capturedCents: 0 },
      });
      expect(body.other).toMatchObject({
        displayName: 'Former user',
        avatarUrl: null,
        former: true,
      });
      expect((await other.get('/notifications')).body.items[0]).toMatchObject({
        refId: body.id,
        title: 'Former user cancelled the request',
      });
    }
  });

  test('leaves books that balance', async () => {
    const [books] = await server.context.processor.books([life.gave.replace('/bookings/', '')]);
    expect(books?.paidOutCents).toBe(9000);
    const findings = [];
    for await (const finding of auditBooks(server.context)) findings.push(finding);
    expect(findings).toMatchObject(Array(4).fill({ unsettled: false, faults: [] }));
  });

  test('leaves the others their reviews, bookings, payouts and messages', async () => {
    const { sitter, client, threadId } = life;
    expect((await client.get(`/caregivers/${sitter.id}/reviews`)).body.items).toMatchObject([
      { authorName: 'Former user', rating: 4, text: 'A kept review' },
    ]);
    expect((await sitter.get(life.had)).body).toMatchObject({ note: '', pets: [{ name: '' }] });
    expect((await client.get(life.gave)).body).toMatchObject({
      note: 'The client’s note',
      pets: [{ name: 'Dog 1' }],
    });
    expect((await sitter.get('/bookings')).body.items).toHaveLength(2);
    expect((await sitter.get('/me/payouts')).body.items).toMatchObject([
      { ownerName: 'Former user', amountCents: 9000, status: 'paid' },
    ]);
    expect((await sitter.get('/threads')).body.items).toMatchObject([
      { other: { former: true }, lastMessage: { text: 'The sitter’s message' }, unreadCount: 0 },
    ]);
    expect((await sitter.get(`/threads/${threadId}/messages`)).body.items).toHaveLength(1);
  });
});

describe('an account that was closed, and whose server then crashed', () => {
  const server = serverForSuite();

  test('takes no write that was past the session check, and is erased by the job', async () => {
    const { context } = server;
    const { db } = context.database;
    const { me, sitter, draft } = await fullLife(server);
    await closeAccount(context, me.id);
    expect(tablesHolding(await rowsOf(context.database), 'MARK')).not.toEqual([]);

    const late = { ...me, token: randomUUID() };
    const expiresAt = new Date('2200-01-01');
    await db.insert(sessions).values({ tokenHash: sha256(late.token), userId: me.id, expiresAt });
    const { post, put, patch } = server.client(late.token);
    const serviceOfferId = sitter.listing.offers[0]?.id;
    const answers = [
      await patch('/me', { displayName: 'MARK late' }),
      await post('/pets', { name: 'MARK late', type: 'cat', weightKg: 4 }),
      await patch(`/pets/${me.petIds[0]}`, { name: 'MARK late' }),
      await put('/me/caregiver', listingBody({ bio: 'MARK late' })),
      await post('/bookings', {
        serviceOfferId,
        petIds: me.petIds,
        ...JULY_STAY,
        note: 'MARK late',
      }),
      await patch('/me/notification-toggles', { bookings: false }),
      await post('/me/payouts/link'),
      await post('/me/deletion'),
      await upload(server, late, await plainImage().jpeg().toBuffer()),
    ];
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 401));
    expect((await post(`${draft}/payment`, { paymentMethod: 'test_ok' })).status).toBe(404);

    await runAllDue(context);
    const tables = await rowsOf(context.database);
    expect(tablesHolding(tables, 'MARK')).toEqual([]);
    expect([tables.photo_files, tables.erasures]).toEqual([[], []]);
  });
});
