import { SERVICES, listingGaps, offerLimits, takesAnimal } from '@nearpaw/domain';
import type { BookedPet, Listing, Role, ServiceKind, Stay } from '@nearpaw/domain';
import { blockedPart, bookedPart } from '../caregivers/calendar';
import { findListing } from '../caregivers/readListing';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { daysText, hoursText } from './stayWords';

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

const NOT_FREE = 'This caregiver is not free';

async function requireFree(db: Db, listing: Listing, wanted: Wanted, reader: Role): Promise<void> {
  const { userId, timeZone } = listing;
  const blocked = await blockedPart(db, listing, wanted);
  if (blocked) {
    // A block ends at the midnight after its last day.
    const days = daysText({ ...blocked, endAt: new Date(+blocked.endAt - 1) }, timeZone);
    const unblock = 'You have blocked some of those dates. Unblock them first.';
    throw says(reader, `${NOT_FREE} on ${days}.`, unblock);
  }
  const booked = await bookedPart(db, userId, wanted, wanted.id);
  if (booked) {
    const hours = hoursText(booked, timeZone);
    throw says(reader, `${NOT_FREE} ${hours}.`, 'You already have a booking at that time.');
  }
}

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
  await requireFree(db, listing, wanted, reader);
  return listing;
}
