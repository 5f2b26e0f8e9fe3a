import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { threads, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { threadsOf } from './unread';

export const noSuchThread = (): Refusal => new Refusal('missing', 'That chat was not found.');

interface Member {
  id: string;
  deletionRequestedAt: Date | null;
}

/** Nothing may be written by or to an account once its deletion has begun. */
export function requireBothPresent(me: Member, other: Member): void {
  if (me.deletionRequestedAt) throw new Refusal('noSession', 'Please sign in again.');
  if (other.deletionRequestedAt) {
    throw new Refusal('wrongState', 'This person has deleted their account.');
  }
}

/** Takes the locks of `lockUsers` on a thread's two people, in the trip that finds out who they are. */
export async function lockParties(
  tx: Db,
  userId: string,
  threadId: string,
): Promise<Record<'me' | 'other', Member & { isOwner: boolean }>> {
  const parties = await tx
    .select({
      id: users.id,
      deletionRequestedAt: users.deletionRequestedAt,
      isOwner: eq(users.id, threads.ownerId).mapWith(Boolean),
    })
    .from(threads)
    .innerJoin(users, sql`${users.id} in (${threads.ownerId}, ${threads.caregiverId})`)
    .where(and(eq(threads.id, threadId), threadsOf(userId)))
    .orderBy(users.id)
    .for('no key update', { of: users });
  const me = parties.find(({ id }) => id === userId);
  const other = parties.find(({ id }) => id !== userId);
  if (!me || !other) throw noSuchThread();
  return { me, other };
}
