import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { announce } from '../live/announce';
import { markRead } from './inbox';

interface SentMessage {
  threadId: string;
  senderId: string;
  recipientId: string;
  at: Date;
}

/**
 * A thread has one notification, which each message makes unread and moves to the top. It also gets
 * a new id, so that marking the one that was seen never swallows a message that came since.
 */
export async function notifyOfMessage(
  tx: Db,
  { threadId, senderId, recipientId, at }: SentMessage,
): Promise<void> {
  await tx.execute(sql`
    insert into notifications (user_id, other_id, kind, ref_id, created_at)
    values (${recipientId}, ${senderId}, 'message', ${threadId}, ${at.toISOString()})
    on conflict (user_id, ref_id) where kind = 'message' do update
    set id = excluded.id, seq = default, read_at = null, created_at = excluded.created_at`);
  await announce(tx, [recipientId], { type: 'notifications.changed' });
}

/** For when a user has read a thread to its end. */
export const markThreadNotificationRead = (
  tx: Db,
  userId: string,
  threadId: string,
  at: Date,
): Promise<void> => markRead(tx, userId, { refId: threadId }, at);
