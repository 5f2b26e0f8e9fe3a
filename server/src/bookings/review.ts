import type { ReviewInput } from '@nearpaw/domain';
import { count, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { caregiverProfiles, reviews } from '../db/schema';
import type { Turn } from './act';

export async function review({ locked, allow, cause }: Turn, input: ReviewInput): Promise<void> {
  allow('review');
  const { tx, booking } = locked;
  const { id: bookingId, ownerId, caregiverId } = booking;
  const written = { ...input, bookingId, ownerId, caregiverId, createdAt: cause.at };
  locked.review = onlyRow(await tx.insert(reviews).values(written).returning());
  locked.record('reviewed', cause);

  const rating = await tx
    .select({
      ratingAvg: sql`round(avg(${reviews.rating}), 2)`.mapWith(Number),
      ratingCount: count(),
    })
    .from(reviews)
    .where(eq(reviews.caregiverId, caregiverId));
  await tx
    .update(caregiverProfiles)
    .set(onlyRow(rating))
    .where(eq(caregiverProfiles.userId, caregiverId));
}
