import { listingGaps, offerLimits } from '@nearpaw/domain';
import type { Listing, Page, PageQuery, PublicCaregiver, Review } from '@nearpaw/domain';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { shownName } from '../accounts/party';
import { onlyRow, type Db } from '../db/database';
import { bookings, reviews, users } from '../db/schema';
import { instantAndId, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { findListing } from './readListing';

export const hasBooked = async (db: Db, ownerId: string, caregiverId: string): Promise<boolean> =>
  (await db.$count(
    bookings,
    and(
      eq(bookings.ownerId, ownerId),
      eq(bookings.caregiverId, caregiverId),
      isNotNull(bookings.tab),
    ),
  )) > 0;

/** An unpublished listing is shown only to its caregiver and to owners who have booked them. */
async function visibleListing(db: Db, viewerId: string, caregiverId: string): Promise<Listing> {
  const listing = await findListing(db, caregiverId);
  if (
    listing &&
    (listing.published || viewerId === caregiverId || (await hasBooked(db, viewerId, caregiverId)))
  ) {
    return listing;
  }
  throw new Refusal('missing', 'This caregiver is not listed.');
}

export async function readPublicProfile(
  db: Db,
  viewerId: string,
  caregiverId: string,
): Promise<PublicCaregiver> {
  const listing = await visibleListing(db, viewerId, caregiverId);
  const { id, displayName, avatarUrl, sample } = onlyRow(
    await db.select().from(users).where(eq(users.id, caregiverId)),
  );
  return {
    ...listing,
    id,
    displayName,
    avatarUrl,
    sample,
    point: { lat: listing.lat, lng: listing.lng },
    bookable: listingGaps(listing).length === 0,
    offers: listing.offers.map((offer) => ({ ...offer, ...offerLimits(listing, offer) })),
  };
}

/** Newest first. */
export async function listReviews(
  db: Db,
  viewerId: string,
  caregiverId: string,
  page: PageQuery,
): Promise<Page<Review>> {
  const after = readCursor(page.cursor, instantAndId);
  await visibleListing(db, viewerId, caregiverId);
  const rows = await db
    .select({ review: reviews, author: users })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.ownerId))
    .where(
      and(
        eq(reviews.caregiverId, caregiverId),
        after && sql`(${reviews.createdAt}, ${reviews.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(page.limit + 1);
  const items = rows.map(({ review: { id, rating, text, createdAt }, author }) => ({
    id,
    rating,
    text,
    authorName: shownName(author),
    createdAt: createdAt.toISOString(),
  }));
  return toPage(items, page.limit, (review) => [review.createdAt, review.id]);
}
