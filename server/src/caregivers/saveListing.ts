import { publicPoint, type Listing, type ListingInput } from '@nearpaw/domain';
import { and, arrayContains, eq, not, notInArray, sql } from 'drizzle-orm';
import { lockLiveAccount } from '../accounts/lockUsers';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { caregiverProfiles, serviceOffers, users } from '../db/schema';
import { requireOwnPhotos } from '../photos/ownership';
import { countryCurrency } from '../places/currency';
import { changeCaregiver } from './changeCaregiver';
import { findListing, requireOwnListing } from './readListing';

/** A service that stays on offer keeps its id, so an owner's open booking form still works. */
async function replaceOffers(
  tx: Db,
  caregiverId: string,
  offers: ListingInput['offers'],
  currency: string,
): Promise<void> {
  const kinds = offers.map(({ kind }) => kind);
  await tx
    .delete(serviceOffers)
    .where(and(eq(serviceOffers.caregiverId, caregiverId), notInArray(serviceOffers.kind, kinds)));
  for (const { kind, priceCents, petTypes = null, maxWeightKg = null } of offers) {
    const terms = { priceCents, currency, petTypes, maxWeightKg };
    await tx
      .insert(serviceOffers)
      .values({ caregiverId, kind, ...terms })
      .onConflictDoUpdate({ target: [serviceOffers.caregiverId, serviceOffers.kind], set: terms });
  }
}

async function grantCaregiverRole(tx: Db, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ roles: sql`array_append(${users.roles}, 'caregiver')` })
    .where(and(eq(users.id, userId), not(arrayContains(users.roles, ['caregiver']))));
}

export function saveListing(
  context: Context,
  userId: string,
  { offers, ...input }: ListingInput,
): Promise<Listing> {
  // Everything comes from the grid point, so nothing stored can tell where in the cell a home is.
  const point = publicPoint(input);
  const { timeZone, countryCode } = context.gazetteer.nearest(point);
  const areaLabel = context.gazetteer.areaLabelFor(point, input.areaLabel);
  const profile = { ...input, ...point, areaLabel, timeZone };

  return changeCaregiver(context, userId, async (tx) => {
    await lockLiveAccount(tx, userId);
    const before = await findListing(tx, userId);
    await requireOwnPhotos(tx, userId, profile.photoUrls, before?.photoUrls);
    await tx
      .insert(caregiverProfiles)
      .values({ userId, ...profile })
      .onConflictDoUpdate({ target: caregiverProfiles.userId, set: profile });
    const currency =
      offers.find((offer) => offer.currency)?.currency ??
      before?.offers[0]?.currency ??
      countryCurrency(countryCode);
    await replaceOffers(tx, userId, offers, currency);
    await grantCaregiverRole(tx, userId);
    return requireOwnListing(tx, userId);
  });
}
