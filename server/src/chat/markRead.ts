import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { messages, threads } from '../db/schema';
import { Refusal } from '../http/refusal';
import { announce } from '../live/announce';
import { markThreadNotificationRead } from '../notifications/ofMessages';
import { lockParties } from './parties';
import { unreadInThread } from './unread';

/** Marks a message and all before it as read, and tells both people. The mark never moves back. */
export function markRead(
  { database, clock }: Context,
  readerId: string,
  { threadId, messageId }: { threadId: string; messageId: string },
): Promise<void> {
  return database.db.transaction(async (tx) => {
    const { me, other } = await lockParties(tx, readerId, threadId);
    const [message] = await tx
      .select({ position: messages.position })
      .from(messages)
      .where(and(eq(messages.id, messageId), eq(messages.threadId, threadId)));
    if (!message) throw new Refusal('missing', 'That message is not in this chat.');

    const mark = me.isOwner ? 'ownerReadPosition' : 'caregiverReadPosition';
    const [moved] = await tx
      .update(threads)
      .set({ [mark]: message.position })
      .where(and(eq(threads.id, threadId), lt(threads[mark], message.position)))
      .returning({ unread: unreadInThread(readerId) });
    if (!moved) return;
    await announce(tx, [readerId, other.id], {
      type: 'message.read',
      threadId,
      messageId,
      readerId,
    });
    if (moved.unread === 0) await markThreadNotificationRead(tx, readerId, threadId, clock.now());
  });
}
