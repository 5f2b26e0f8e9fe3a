import { SERVICES, listingGaps, offerLimits, takesAnimal } from '@nearpaw/domain';
import type { BookedPet, Listing, Role, ServiceKind, Stay } from '@nearpaw/domain';
import { isBlocked, isBooked } from '../caregivers/calendar';
import { findListing } from '../caregivers/readListing';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';

interface Wanted extends Stay {
  /** Set for a stored booking, which is never in its own way. */
  id?: string;
  caregiverId: string;
  service: ServiceKind;
  pets: BookedPet[];
}

/** Each refusal as the owner reads it, and as the caregiver does. */
const says = (reader: Role, toOwner: string, toCaregiver: string): Refusal =>
  new Refusal('wrongState', reader === 'owner' ? toOwner : toCaregiver);

/** The match rules of search, distance aside. Gives the listing that passed them. */
export async function requireMatch(db: Db, wanted: Wanted, reader: Role): Promise<Listing> {
  const { caregiverId, service, pets } = wanted;
  const listing = await findListing(db, caregiverId);
  if (!listing || listingGaps(listing).length > 0) {
    throw says(
      reader,
      'This caregiver is not taking bookings at the moment.',
      'Your listing must be published, with payouts set up, before you can do that.',
    );
  }
  const name = SERVICES[service].label.toLowerCase();
  const offer = listing.offers.find(({ kind }) => kind === service);
  if (!offer) {
    throw says(reader, `This caregiver no longer offers ${name}.`, `You no longer offer ${name}.`);
  }
  const limits = offerLimits(listing, offer);
  const misfit = pets.find((pet) => !takesAnimal(limits, pet));
  if (misfit) {
    const why = limits.petTypes.includes(misfit.type)
      ? `the limit is ${limits.maxWeightKg} kg`
      : 'that type of pet is not taken';
    const rest = `take ${misfit.name} for ${name}: ${why}.`;
    throw says(reader, `This caregiver can’t ${rest}`, `Your listing doesn’t ${rest}`);
  }
  const notFree = 'This caregiver is not free on those dates.';
  if (await isBlocked(db, listing, wanted)) {
    throw says(reader, notFree, 'You have blocked some of those dates. Unblock them first.');
  }
  if (await isBooked(db, caregiverId, wanted, wanted.id)) {
    throw says(reader, notFree, 'You already have a booking at that time.');
  }
  return listing;
}
