import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { photos } from '../db/schema';
import { Refusal } from '../http/refusal';

type Address = string | null | undefined;

/** A photo field takes only what it already holds, or what the same user uploaded. */
export async function requireOwnPhotos(
  db: Db,
  userId: string,
  wanted: Address[],
  alreadyHeld: Address[] = [],
): Promise<void> {
  const added = [...new Set(wanted)].flatMap((url) =>
    url && !alreadyHeld.includes(url) ? url : [],
  );
  if (added.length === 0) return;
  // Clearing the mark keeps the sweep off them until the caller has written their addresses.
  const owned = await db
    .update(photos)
    .set({ unused: false })
    .where(and(eq(photos.userId, userId), inArray(photos.url, added)))
    .returning({ url: photos.url });
  if (owned.length < added.length)
    throw new Refusal('badInput', 'Use a photo that you uploaded in the last day.');
}
