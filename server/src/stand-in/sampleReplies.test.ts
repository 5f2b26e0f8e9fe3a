import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../db/schema';
import { chatPair, historyOf } from '../testing/chats';
import { serverForSuite } from '../testing/testServer';
import { replyAsSamples } from './sampleReplies';

const server = serverForSuite();

test('a sample caregiver replies once, and only while nobody is signed in as them', async () => {
  const [sample, real] = [await chatPair(server), await chatPair(server)];
  const { owner, caregiver, threadId } = sample;
  await server.context.database.db
    .update(users)
    .set({ sample: true })
    .where(eq(users.id, caregiver.id));
  await real.caregiver.delete('/auth/session');
  await real.owner.live.say(real.threadId, 'Hello');
  const { id: messageId } = await owner.live.say(threadId, 'Hello');
  await replyAsSamples(server.context);
  expect(await historyOf(owner, threadId)).toHaveLength(1);

  await caregiver.delete('/auth/session');
  await replyAsSamples(server.context);
  await replyAsSamples(server.context);
  expect(await owner.live.next('message.read')).toMatchObject({ messageId });
  expect((await owner.live.next('message.new')).message).toMatchObject({
    senderId: caregiver.id,
    text: expect.stringMatching(/^Sample reply: /),
  });
  expect(await historyOf(owner, threadId)).toHaveLength(2);
  expect(await historyOf(real.owner, real.threadId)).toHaveLength(1);
});
