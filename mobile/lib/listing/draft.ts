import {
  DEFAULT_RADIUS_KM,
  SERVICE_KINDS,
  moneyText,
  priceInputText,
  readPriceCents,
} from '@nearpaw/domain';
import type { GeoPoint, Listing, PetKind, ServiceKind } from '@nearpaw/domain';

export interface OfferDraft {
  offered: boolean;
  price: string;
  /** What the price was before a change of currency emptied it. */
  formerPrice?: string;
  /** Whether the two limits below apply. */
  narrowed: boolean;
  /** Null follows the listing. */
  petTypes: PetKind[] | null;
  /** Empty follows the listing. */
  maxWeightKg: string;
}

/** A listing as it is being typed. */
export interface ListingDraft {
  /** A moved pin has no name of its own. */
  area?: { point: GeoPoint; name?: string; label?: string };
  serviceRadiusKm: number;
  petTypes: PetKind[];
  maxWeightKg: string;
  /** Missing while it still follows the area's country. */
  currency?: string;
  offers: Record<ServiceKind, OfferDraft>;
  /** The first is the cover. */
  photoUrls: string[];
  bio: string;
  experienceYears: string;
}

const eachOffer = (make: (kind: ServiceKind) => OfferDraft): ListingDraft['offers'] =>
  Object.fromEntries(SERVICE_KINDS.map((kind) => [kind, make(kind)])) as ListingDraft['offers'];

function offerDraft(offer: Listing['offers'][number] | undefined): OfferDraft {
  return {
    offered: offer !== undefined,
    price: offer ? priceInputText(offer.priceCents, offer.currency) : '',
    narrowed: Boolean(offer?.petTypes ?? offer?.maxWeightKg),
    petTypes: offer?.petTypes ?? null,
    maxWeightKg: String(offer?.maxWeightKg ?? ''),
  };
}

export function draftOf(listing: Listing | null): ListingDraft {
  return {
    area: listing
      ? { point: { lat: listing.lat, lng: listing.lng }, name: listing.areaLabel }
      : undefined,
    serviceRadiusKm: listing?.serviceRadiusKm ?? DEFAULT_RADIUS_KM,
    petTypes: listing?.petTypes ?? [],
    maxWeightKg: String(listing?.maxWeightKg ?? ''),
    currency: listing?.offers[0]?.currency,
    offers: eachOffer((kind) => offerDraft(listing?.offers.find((offer) => offer.kind === kind))),
    photoUrls: listing?.photoUrls ?? [],
    bio: listing?.bio ?? '',
    experienceYears: String(listing?.experienceYears ?? ''),
  };
}

export const hasPrices = ({ offers }: ListingDraft): boolean =>
  Object.values(offers).some(({ price }) => price.trim() !== '');

/** Empties the prices, since 30 euros are not 30 pounds and we have no exchange rates. */
export function inCurrency(
  draft: ListingDraft,
  from: string | undefined,
  currency: string,
): ListingDraft {
  if (from === undefined || from === currency) return { ...draft, currency };
  const offers = eachOffer((kind) => {
    const offer = draft.offers[kind];
    const price = readPriceCents(offer.price, from);
    const formerPrice = price.ok ? moneyText(price.value, from) : offer.formerPrice;
    return { ...offer, price: '', formerPrice };
  });
  return { ...draft, currency, offers };
}

/** The types that a service takes: never one that the listing has dropped. */
export const offerPetTypes = (offer: OfferDraft, listed: PetKind[]): PetKind[] =>
  listed.filter((type) => offer.petTypes?.includes(type) ?? true);
