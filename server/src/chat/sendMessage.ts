import type { ChatMessage } from '@nearpaw/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { messages, threads } from '../db/schema';
import { Refusal } from '../http/refusal';
import { announce } from '../live/announce';
import { notifyOfMessage } from '../notifications/ofMessages';
import { toMessage } from './history';
import { lockParties, noSuchThread, requireBothPresent } from './parties';

type Outgoing = Pick<ChatMessage, 'threadId' | 'clientId' | 'text'>;

/** Gives the new message's id, or nothing if its sender has used its client id before. */
async function append(
  tx: Db,
  senderId: string,
  { threadId, clientId, text }: Outgoing,
  at: Date,
): Promise<string | undefined> {
  const saved = tx.$with('saved', { id: messages.id }).as(sql`
    insert into messages (thread_id, position, sender_id, client_id, text, created_at)
    select id, last_position + 1, ${senderId}, ${clientId}, ${text}, ${at.toISOString()}
    from threads where id = ${threadId}
    on conflict (sender_id, client_id) do nothing
    returning id, position`);
  const [message] = await tx
    .with(saved)
    .update(threads)
    .set({ lastPosition: sql`saved.position`, lastMessageAt: at, ...{ activity: sql`default` } })
    .from(saved)
    .where(eq(threads.id, threadId))
    .returning({ id: sql<string>`saved.id` });
  return message?.id;
}

async function findSent(
  tx: Db,
  senderId: string,
  { threadId, clientId }: Outgoing,
): Promise<ChatMessage | undefined> {
  const [sent] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
  if (!sent) return undefined;
  if (sent.threadId !== threadId) {
    throw new Refusal('wrongState', 'That client id belongs to a message in another chat.');
  }
  return toMessage(sent);
}

/** Saves a message and delivers it to both people. A repeat goes back to its sender only. */
export function sendMessage(
  { database, clock }: Context,
  senderId: string,
  outgoing: Outgoing,
): Promise<void> {
  const { threadId, clientId, text } = outgoing;
  return database.db.transaction(async (tx) => {
    const { me, other } = await lockParties(tx, senderId, threadId);
    const at = clock.now();
    const bothPresent = !me.deletionRequestedAt && !other.deletionRequestedAt;
    const id = bothPresent && (await append(tx, senderId, outgoing, at));
    if (!id) {
      // What was saved before a deletion still gets its receipt.
      const message = await findSent(tx, senderId, outgoing);
      if (!message) {
        requireBothPresent(me, other);
        throw noSuchThread();
      }
      return announce(tx, [senderId], { type: 'message.new', message });
    }
    const message = { id, threadId, clientId, senderId, text, createdAt: at.toISOString() };
    await announce(tx, [senderId, other.id], { type: 'message.new', message });
    await notifyOfMessage(tx, { threadId, senderId, recipientId: other.id, at });
  });
}
