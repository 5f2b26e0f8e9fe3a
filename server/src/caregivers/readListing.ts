import { SERVICES, SERVICE_KINDS, type Listing } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { caregiverProfiles, payoutAccounts, serviceOffers } from '../db/schema';
import { Refusal } from '../http/refusal';

/** One statement, so the profile and its offers are always from the same save. */
export async function findListing(db: Db, caregiverId: string): Promise<Listing | undefined> {
  const rows = await db
    .select({ profile: caregiverProfiles, offer: serviceOffers, ready: payoutAccounts.ready })
    .from(caregiverProfiles)
    .leftJoin(serviceOffers, eq(serviceOffers.caregiverId, caregiverProfiles.userId))
    .leftJoin(payoutAccounts, eq(payoutAccounts.userId, caregiverProfiles.userId))
    .where(eq(caregiverProfiles.userId, caregiverId));
  const [first] = rows;
  if (!first) return undefined;
  const offers = rows
    .flatMap(({ offer }) => (offer ? { ...offer, unit: SERVICES[offer.kind].unit } : []))
    .sort((a, b) => SERVICE_KINDS.indexOf(a.kind) - SERVICE_KINDS.indexOf(b.kind));
  return { ...first.profile, payoutReady: first.ready ?? false, offers };
}

export async function requireOwnListing(db: Db, userId: string): Promise<Listing> {
  const listing = await findListing(db, userId);
  if (!listing) throw new Refusal('missing', 'You have not saved a listing yet.');
  return listing;
}
