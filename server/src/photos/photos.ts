import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { writeAs } from '../accounts/lockUsers';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { photoFiles, photos } from '../db/schema';
import { Refusal } from '../http/refusal';
import type { Renditions } from './renditions';
import { nextCheckAfter } from './sweep';

const MAX_PHOTOS = 300;
const ADDRESS = /^\/photos\/[0-9a-f]{32}\.jpg$/;

export async function requireRoomForPhoto(db: Db, userId: string): Promise<void> {
  if ((await db.$count(photos, eq(photos.userId, userId))) >= MAX_PHOTOS) {
    throw new Refusal(
      'wrongState',
      `An account can hold at most ${MAX_PHOTOS} photos. Those no longer in use are cleared within two days.`,
    );
  }
}

/** Gives the address, which is all that guards the photo. */
export function addPhoto(context: Context, userId: string, files: Renditions): Promise<string> {
  const url = `/photos/${randomBytes(16).toString('hex')}.jpg`;
  return writeAs(context.database.db, userId, async (tx) => {
    await requireRoomForPhoto(tx, userId);
    await tx.insert(photos).values({ url, userId, checkAt: nextCheckAfter(context.clock.now()) });
    await tx.insert(photoFiles).values({ url, ...files });
    return url;
  });
}

export async function readPhoto(db: Db, url: string, size: keyof Renditions): Promise<Buffer> {
  const [file] = ADDRESS.test(url)
    ? await db.select({ bytes: photoFiles[size] }).from(photoFiles).where(eq(photoFiles.url, url))
    : [];
  if (!file) throw new Refusal('missing', 'That photo was not found.');
  return file.bytes;
}
