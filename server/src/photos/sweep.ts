import { DAY_MS } from '@nearpaw/domain';
import { and, eq, inArray, lte, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { bookings, caregiverProfiles, pets, photos, users } from '../db/schema';

const BATCH = 200;

export const nextCheckAfter = (now: Date): Date => new Date(now.getTime() + DAY_MS);

/** Every field that can hold a photo's address. Only the uploader's own rows can. */
const IN_USE = sql`(
  exists (select from ${users} u where u.id = photos.user_id and u.avatar_url = photos.url)
  or exists (select from ${pets} p where p.owner_id = photos.user_id and p.photo_url = photos.url)
  or exists (select from ${caregiverProfiles} c
    where c.user_id = photos.user_id and photos.url = any(c.photo_urls))
  or exists (select from ${bookings} b where b.owner_id = photos.user_id
    and b.pets @> jsonb_build_array(jsonb_build_object('photoUrl', photos.url))))`;

/** Gives how many it checked. */
async function checkBatch(tx: Db, now: Date): Promise<number> {
  const due = await tx
    .select({ url: photos.url })
    .from(photos)
    .where(lte(photos.checkAt, now))
    .orderBy(photos.checkAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  if (due.length === 0) return 0;
  const batch = inArray(
    photos.url,
    due.map(({ url }) => url),
  );
  await tx.delete(photos).where(and(batch, eq(photos.unused, true), not(IN_USE)));
  await tx
    .update(photos)
    .set({ unused: not(IN_USE), checkAt: nextCheckAfter(now) })
    .where(batch);
  return due.length;
}

/**
 * Checks each photo daily, and deletes it when it has been unused twice running; its upload counts
 * as the first time. A save clears the mark before it writes the address, so it can't lose a race.
 */
export async function discardUnusedPhotos(context: Context, stop?: AbortSignal): Promise<void> {
  const { database, clock } = context;
  let checked = BATCH;
  while (checked === BATCH && !stop?.aborted) {
    checked = await database.db.transaction((tx) => checkBatch(tx, clock.now()));
  }
}
