import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeCursor } from '../http/paging';
import { bookingPair } from '../testing/bookings';
import { chatPair } from '../testing/chats';
import { listedCaregiver, listingBody } from '../testing/listings';
import { serverForSuite, TEST_NOW, type Client } from '../testing/testServer';

const server = serverForSuite();

const listed = async (person: Client) => (await person.get('/threads')).body.items;

test('a thread is listed for the other person only once it has a message', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  expect(await listed(owner)).toEqual([
    {
      id: threadId,
      ownerId: owner.id,
      caregiverId: caregiver.id,
      other: expect.objectContaining({ id: caregiver.id, displayName: 'Sample caregiver' }),
      lastMessage: null,
      lastMessageAt: null,
      unreadCount: 0,
    },
  ]);
  expect(await listed(caregiver)).toEqual([]);
  expect((await caregiver.post('/threads', { userId: owner.id })).status).toBe(404);

  const lastMessage = await owner.live.say(threadId, 'Hello');
  const thread = { id: threadId, lastMessage, lastMessageAt: TEST_NOW.toISOString() };
  expect(await listed(caregiver)).toMatchObject([{ ...thread, unreadCount: 1 }]);
  expect((await owner.get(`/threads/${threadId}`)).body).toMatchObject({
    ...thread,
    unreadCount: 0,
  });
  expect((await caregiver.post('/threads', { userId: owner.id })).body).toMatchObject(thread);
});

test('two caregivers who open a chat with each other at once share one thread', async () => {
  const [a, b] = [await listedCaregiver(server), await listedCaregiver(server)];
  const opened = await Promise.all(
    [1, 2, 3].flatMap(() => [
      a.post('/threads', { userId: b.id }),
      b.post('/threads', { userId: a.id }),
    ]),
  );
  const id = opened[0]?.body.id;
  expect(opened).toMatchObject(Array(6).fill({ status: 200, body: { id } }));
  expect(await listed(a)).toMatchObject([{ id, other: { id: b.id } }]);
  expect(await listed(b)).toMatchObject([{ id, other: { id: a.id } }]);
});

test('a caregiver may start a chat after a request, but not after a mere draft', async () => {
  const { owner, caregiver, draft, request } = await bookingPair(server);
  await draft();
  expect((await caregiver.post('/threads', { userId: owner.id })).status).toBe(404);
  await request();
  expect(await caregiver.post('/threads', { userId: owner.id })).toMatchObject({
    status: 200,
    body: { ownerId: owner.id, caregiverId: caregiver.id },
  });
  expect(await listed(owner)).toEqual([]);
});

test('an unpublished caregiver is reached only by owners who have booked them', async () => {
  const { owner, caregiver, request } = await bookingPair(server);
  await request();
  await caregiver.put('/me/caregiver', listingBody({ published: false }));
  const stranger = await server.person();
  expect((await stranger.post('/threads', { userId: caregiver.id })).status).toBe(404);
  expect((await owner.post('/threads', { userId: caregiver.id })).status).toBe(200);
});

test('nobody starts a chat with themselves or with no one', async () => {
  const caregiver = await listedCaregiver(server);
  const statusFor = async (userId: string) => (await caregiver.post('/threads', { userId })).status;
  expect(await statusFor(caregiver.id)).toBe(400);
  expect(await statusFor(caregiver.id.toUpperCase())).toBe(400);
  expect(await statusFor('nobody')).toBe(400);
  expect(await statusFor(randomUUID())).toBe(404);
});

test('a stranger can neither read, write to nor mark a thread', async () => {
  const { owner, threadId } = await chatPair(server);
  const { id: messageId } = await owner.live.say(threadId, 'The key is under the mat');
  const stranger = await server.person();
  const live = await server.socket(stranger);
  expect((await stranger.get(`/threads/${threadId}`)).status).toBe(404);
  expect((await stranger.get(`/threads/${threadId}/messages`)).status).toBe(404);
  await expect(live.say(threadId, 'Hi')).rejects.toMatchObject({ status: 404 });
  await owner.live.say(threadId, 'And the code is 1234');
  live.send({ type: 'message.read', threadId, messageId });
  expect(await live.next('error')).toMatchObject({ status: 404 });
  expect(live.frames).toEqual([]);
});

test('the list runs by latest message over both roles, in pages, while the clock stands still', async () => {
  const me = await listedCaregiver(server);
  const live = await server.socket(me);
  const ids: string[] = [];
  for (let n = 0; n < 5; n += 1) {
    const other = await listedCaregiver(server);
    const [from, to] = n % 2 ? [me, other] : [other, me];
    ids.push((await from.post('/threads', { userId: to.id })).body.id);
  }
  const order = [3, 0, 4, 1, 2].map((n) => ids[n] as string);
  for (const id of order.toReversed()) await live.say(id, 'Hello');

  const first = (await me.get('/threads?limit=3')).body;
  const second = (await me.get(`/threads?limit=3&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(order);
  expect(second.nextCursor).toBeNull();
});

test.each(['nonsense', writeCursor(2 ** 60), writeCursor(-1)])(
  'the cursor %s is refused',
  async (cursor) => {
    const { owner, threadId } = await chatPair(server);
    expect((await owner.get(`/threads?cursor=${cursor}`)).status).toBe(400);
    expect((await owner.get(`/threads/${threadId}/messages?cursor=${cursor}`)).status).toBe(400);
  },
);
