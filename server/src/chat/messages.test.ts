import { MAX_MESSAGE_CHARACTERS } from '@nearpaw/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { lockUsers } from '../accounts/lockUsers';
import { messages, notifications, users } from '../db/schema';
import { chatPair, historyOf } from '../testing/chats';
import { listedCaregiver } from '../testing/listings';
import { onPostgres } from '../testing/testDatabase';
import { serverForSuite, TEST_NOW } from '../testing/testServer';
import { countUnreadMessages } from './unread';

const server = serverForSuite();

const unreadNotifications = (userId: string) =>
  server.context.database.db.$count(
    notifications,
    and(eq(notifications.userId, userId), isNull(notifications.readAt)),
  );

test('a message reaches both people on all their devices, and notifies the other', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const tablet = await server.socket(caregiver);
  const message = await caregiver.live.say(threadId, '  See you at <b>six</b> ', 'c1');
  expect(message).toEqual({
    id: expect.any(String),
    threadId,
    clientId: 'c1',
    senderId: caregiver.id,
    text: 'See you at <b>six</b>',
    createdAt: TEST_NOW.toISOString(),
  });
  expect(await owner.live.next('message.new')).toEqual({ type: 'message.new', message });
  expect(await tablet.next('message.new')).toEqual({ type: 'message.new', message });
  expect(await historyOf(owner, threadId)).toEqual([message]);
  await owner.live.next('notifications.changed');
  expect(await unreadNotifications(owner.id)).toBe(1);
  expect(await unreadNotifications(caregiver.id)).toBe(0);
});

test('the same client id makes one message, and a new one makes two', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const first = await owner.live.say(threadId, 'Hello', 'same');
  expect(await owner.live.say(threadId, 'Hello', 'same')).toEqual(first);
  expect(await historyOf(caregiver, threadId)).toEqual([first]);

  const second = await owner.live.say(threadId, 'Hello', 'new');
  expect(await historyOf(caregiver, threadId)).toEqual([first, second]);
  expect((await caregiver.live.next('message.new')).message).toEqual(first);
  expect((await caregiver.live.next('message.new')).message).toEqual(second);
});

test('client ids are each sender’s own, and one reused in another chat is refused', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  await owner.live.say(threadId, 'Mine', '1');
  await caregiver.live.next('message.new');
  expect(await caregiver.live.say(threadId, 'Also mine', '1')).toMatchObject({ text: 'Also mine' });

  const elsewhere = await owner.post('/threads', { userId: (await listedCaregiver(server)).id });
  await owner.live.next('message.new');
  await expect(owner.live.say(elsewhere.body.id, 'Hi', '1')).rejects.toMatchObject({ status: 409 });
});

test('a queue that is flushed twice, over two sockets at once, gives A, B, C once each', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const sockets = [owner.live, await server.socket(owner)];
  for (const live of sockets) {
    for (const text of 'ABC') live.send({ type: 'message.send', threadId, clientId: text, text });
    live.send({ type: 'ping' });
  }
  await Promise.all(sockets.map((live) => live.next('pong')));
  expect((await historyOf(caregiver, threadId)).map(({ text }) => text)).toEqual([...'ABC']);
});

test('frames sent just before the socket closes are still saved', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  for (const text of 'ABC')
    owner.live.send({ type: 'message.send', threadId, clientId: text, text });
  owner.live.socket.close();
  for (const text of 'ABC')
    expect((await caregiver.live.next('message.new')).message.text).toBe(text);
});

test('when both write at once, everyone sees one order, live and in pages', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const numbers = Array.from({ length: 50 }, (_, n) => String(n));
  for (const text of numbers) {
    for (const { live } of [owner, caregiver]) {
      live.send({ type: 'message.send', threadId, clientId: text, text });
    }
  }
  const heard = async ({ live }: typeof owner) => {
    const all = [];
    while (all.length < 100) all.push((await live.next('message.new')).message);
    return all;
  };
  const order = await heard(owner);
  expect(await heard(caregiver)).toEqual(order);
  expect(await historyOf(owner, threadId, 7)).toEqual(order);
  expect(order.filter((m) => m.senderId === owner.id).map(({ text }) => text)).toEqual(numbers);
});

test.each(['🐕', '\u0001', '"', 'a\n'.repeat(999) + 'aa'])(
  'the longest message is delivered whole (%#)',
  async (piece) => {
    const { owner, caregiver, threadId } = await chatPair(server);
    const text = piece.repeat(MAX_MESSAGE_CHARACTERS / [...piece].length);
    await owner.live.say(threadId, text);
    expect((await caregiver.live.next('message.new')).message.text).toBe(text);
  },
);

test.each([
  [' \n ', 'A message is required.'],
  ['🐕'.repeat(2_001), 'A message can have at most 2000 characters.'],
  ['a\0b', "A message has a character that can't be saved."],
])('bad text is refused by its client id (%#)', async (text, message) => {
  const { owner, threadId } = await chatPair(server);
  await expect(owner.live.say(threadId, text)).rejects.toMatchObject({ status: 400, message });
  expect(await historyOf(owner, threadId)).toEqual([]);
});

test('reading only moves forward, and clears the notification at the end of the thread', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const ids: string[] = [];
  for (const text of 'ABC') ids.push((await owner.live.say(threadId, text)).id);
  async function unreadAfter(messageId?: string) {
    caregiver.live.send({ type: 'message.read', threadId, messageId });
    caregiver.live.send({ type: 'ping' });
    await caregiver.live.next('pong');
    return [
      (await caregiver.get(`/threads/${threadId}`)).body.unreadCount,
      await countUnreadMessages(server.context.database.db, caregiver.id),
      await unreadNotifications(caregiver.id),
    ];
  }
  expect(await unreadAfter(ids[1])).toEqual([1, 1, 1]);
  expect(await unreadAfter(ids[0])).toEqual([1, 1, 1]);
  expect(await unreadAfter(ids[2])).toEqual([0, 0, 0]);
  for (const { live } of [owner, caregiver]) {
    const read = { type: 'message.read', threadId, readerId: caregiver.id };
    expect(await live.next('message.read')).toEqual({ ...read, messageId: ids[1] });
    expect(await live.next('message.read')).toEqual({ ...read, messageId: ids[2] });
  }
});

test('a message of another thread can’t be the read mark', async () => {
  const [here, there] = [await chatPair(server), await chatPair(server)];
  const { id: messageId } = await there.owner.live.say(there.threadId, 'Hello');
  here.owner.live.send({ type: 'message.read', threadId: here.threadId, messageId });
  expect(await here.owner.live.next('error')).toMatchObject({ status: 404 });
});

test('a save that fails late leaves nothing, tells only the sender, and can be repeated', async () => {
  const { db } = server.context.database;
  const { owner, caregiver, threadId } = await chatPair(server);
  const logged = vi.spyOn(server.api.log, 'error').mockReturnValue();
  await db.execute(sql`alter table notifications add constraint broken check (false) not valid`);
  await expect(owner.live.say(threadId, 'Lost', 'c1')).rejects.toMatchObject({ status: 500 });
  await db.execute(sql`alter table notifications drop constraint broken`);
  expect(logged).toHaveBeenCalledOnce();
  logged.mockRestore();

  const message = await owner.live.say(threadId, 'Kept', 'c1');
  expect((await caregiver.live.next('message.new')).message).toEqual(message);
  expect(await historyOf(owner, threadId)).toEqual([message]);
});

test('a message waits for a deletion that is under way, and is then refused', async () => {
  const { db, run } = server.context.database;
  const { owner, caregiver, threadId } = await chatPair(server);
  const waiting = {
    name: 'waiting',
    text: `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  };
  await db.transaction(async (tx) => {
    await lockUsers(tx, [caregiver.id]);
    owner.live.send({ type: 'message.send', threadId, clientId: 'late', text: 'Still there?' });
    if (onPostgres) await expect.poll(() => run(waiting, []), { timeout: 30_000 }).toHaveLength(1);
    await tx.update(users).set({ deletionRequestedAt: TEST_NOW }).where(eq(users.id, caregiver.id));
  });
  expect(await owner.live.next('error')).toMatchObject({ status: 409, clientId: 'late' });
  await expect(caregiver.live.say(threadId, 'Bye')).rejects.toMatchObject({ status: 401 });
  expect(await db.$count(messages, eq(messages.threadId, threadId))).toBe(0);
  expect((await owner.get(`/threads/${threadId}`)).body.other).toMatchObject({
    displayName: 'Former user',
    former: true,
  });
  expect((await owner.post('/threads', { userId: caregiver.id })).status).toBe(409);
});

test('a message saved before the other person’s deletion still gets its receipt', async () => {
  const { owner, caregiver, threadId } = await chatPair(server);
  const saved = await owner.live.say(threadId, 'Goodbye', 'before');
  expect(await caregiver.post('/me/deletion', {})).toMatchObject({ status: 202 });
  expect(await owner.live.say(threadId, 'Goodbye', 'before')).toEqual(saved);
  await expect(owner.live.say(threadId, 'Hello?', 'after')).rejects.toMatchObject({ status: 409 });
  expect(await historyOf(owner, threadId)).toEqual([saved]);
});
