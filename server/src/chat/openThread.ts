import type { Thread } from '@nearpaw/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { lockUsers } from '../accounts/lockUsers';
import { hasBooked } from '../caregivers/publicProfile';
import { onlyRow, type Db } from '../db/database';
import { caregiverProfiles, threads, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { requireBothPresent } from './parties';
import { readThread } from './threadList';
import { threadsOf } from './unread';

/** An owner may write to a listed or booked caregiver, and a caregiver to an owner who has asked. */
async function sidesOfNewThread(
  tx: Db,
  userId: string,
  otherId: string,
): Promise<{ ownerId: string; caregiverId: string }> {
  const asOwner = { ownerId: userId, caregiverId: otherId };
  if (await hasBooked(tx, userId, otherId)) return asOwner;
  if (await hasBooked(tx, otherId, userId)) return { ownerId: otherId, caregiverId: userId };
  const listed = and(eq(caregiverProfiles.userId, otherId), caregiverProfiles.published);
  if (await tx.$count(caregiverProfiles, listed)) return asOwner;
  throw new Refusal(
    'missing',
    'You can message a listed caregiver, or an owner who has written to you or requested a booking.',
  );
}

/** The id of the pair's one thread, which is started if there is none and `userId` may start it. */
async function findOrStart(tx: Db, userId: string, otherId: string): Promise<string> {
  await lockUsers(tx, [userId, otherId]);
  const [existing] = await tx
    .select()
    .from(threads)
    .where(and(threadsOf(userId), threadsOf(otherId)));
  if (existing?.lastPosition) return existing.id;

  const sides = await sidesOfNewThread(tx, userId, otherId);
  const people = await tx
    .select()
    .from(users)
    .where(inArray(users.id, [userId, otherId]));
  const person = (id: string): typeof users.$inferSelect =>
    onlyRow(people.filter((user) => user.id === id));
  requireBothPresent(person(userId), person(otherId));

  const opened =
    (existing ?? sides).ownerId === userId ? { ownerOpened: true } : { caregiverOpened: true };
  const save = existing
    ? tx.update(threads).set(opened).where(eq(threads.id, existing.id))
    : tx.insert(threads).values({ ...sides, ...opened });
  return onlyRow(await save.returning()).id;
}

export async function openThread(db: Db, userId: string, otherId: string): Promise<Thread> {
  if (userId === otherId) throw new Refusal('badInput', 'You can’t message yourself.');
  return db.transaction(async (tx) =>
    readThread(tx, userId, await findOrStart(tx, userId, otherId)),
  );
}
