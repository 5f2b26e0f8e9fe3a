import { z } from 'zod';
import { rateReply } from './caregivers';
import { dayField, photoUrlField, textField, wholeNumberField } from './fields';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, latField, lngField } from './geo';
import { MAX_PRICE_CENTS, currencyField } from './money';
import { PET_TYPES, PET_WORDS, petKindField } from './pets';
import { SERVICES, SERVICE_KINDS, serviceKindField } from './services';
import { MAX_STAY_DAYS } from './stay';
import { daysApart } from './wallClock';
import { weightField } from './weight';

export const MAX_LISTING_PHOTOS = 8;

const petKindsField = z
  .array(petKindField, 'Choose at least one pet type.')
  .min(1, 'Choose at least one pet type.')
  .overwrite((types) => PET_TYPES.filter((type) => types.includes(type)));

const offerInput = z.object({
  kind: serviceKindField,
  priceCents: z
    .int('The price must be a whole number of the currency’s smallest unit.')
    .min(1, 'The price must be above zero.')
    .max(MAX_PRICE_CENTS, 'That price is too high.'),
  /** By default, the currency of the caregiver's country. */
  currency: currencyField.optional(),
  petTypes: petKindsField.nullish(),
  maxWeightKg: weightField.nullish(),
});

const listingFields = z.object({
  bio: textField('Your bio', 2000).default(''),
  experienceYears: wholeNumberField('Years of experience', 0, 60),
  photoUrls: z
    .array(photoUrlField)
    .max(MAX_LISTING_PHOTOS, `A listing can have at most ${MAX_LISTING_PHOTOS} photos.`)
    .overwrite((urls) => [...new Set(urls)])
    .default([]),
  lat: latField,
  lng: lngField,
  /** Kept only as far as it names a town or neighbourhood near the position. */
  areaLabel: textField('The area', 200).default(''),
  serviceRadiusKm: wholeNumberField('The radius in km', MIN_RADIUS_KM, MAX_RADIUS_KM),
  petTypes: petKindsField,
  maxWeightKg: weightField,
  published: z.boolean(),
  offers: z.array(offerInput).max(SERVICE_KINDS.length, 'List each service only once.'),
});
export type ListingInput = z.output<typeof listingFields>;

function checkOffers({ offers, petTypes, maxWeightKg }: ListingInput, ctx: z.RefinementCtx): void {
  const currency = offers.find((offer) => offer.currency)?.currency;
  offers.forEach((offer, index) => {
    const { label } = SERVICES[offer.kind];
    const fault = (field: keyof typeof offer, message: string): void =>
      ctx.addIssue({ code: 'custom', path: ['offers', index, field], message });
    if (offers.findIndex(({ kind }) => kind === offer.kind) < index) {
      fault('kind', `${label} is listed twice.`);
    }
    if (offer.currency && offer.currency !== currency) {
      fault('currency', 'All of your prices must be in one currency.');
    }
    const extra = offer.petTypes?.find((type) => !petTypes.includes(type));
    if (extra) {
      const pets = PET_WORDS[extra].plural.toLowerCase();
      fault('petTypes', `${label} can’t take ${pets}, since your listing doesn’t.`);
    }
    if (offer.maxWeightKg && offer.maxWeightKg > maxWeightKg) {
      fault('maxWeightKg', `${label} can’t go above your listing’s limit of ${maxWeightKg} kg.`);
    }
  });
}

export const listingInput = listingFields.superRefine(checkOffers);

/** A listing as its own caregiver sees it. An offer's null limit is inherited. */
export const listingReply = z.object({
  userId: z.string(),
  bio: z.string(),
  experienceYears: z.number(),
  photoUrls: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  areaLabel: z.string(),
  timeZone: z.string(),
  serviceRadiusKm: z.number(),
  petTypes: z.array(petKindField),
  maxWeightKg: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  published: z.boolean(),
  payoutReady: z.boolean(),
  offers: z.array(
    rateReply.extend({
      id: z.string(),
      petTypes: z.array(petKindField).nullable(),
      maxWeightKg: z.number().nullable(),
    }),
  ),
});
export type Listing = z.output<typeof listingReply>;

export type ListingGap = 'services' | 'payouts' | 'publish';

/** What still keeps a listing out of search. With no gaps, it can be found and booked. */
export function listingGaps(listing: {
  offers: unknown[];
  payoutReady: boolean;
  published: boolean;
}): ListingGap[] {
  const gaps: ListingGap[] = [];
  if (listing.offers.length === 0) gaps.push('services');
  if (!listing.payoutReady) gaps.push('payouts');
  if (!listing.published) gaps.push('publish');
  return gaps;
}

export const blockInput = z
  .object({ startDate: dayField, endDate: dayField })
  .refine((days) => days.startDate <= days.endDate, 'The last day can’t be before the first.')
  .refine(
    (days) => !(daysApart(days.startDate, days.endDate) > MAX_STAY_DAYS),
    'Block at most a year at a time, or unpublish your listing.',
  );

export const blockReply = z.object({ id: z.string(), startDate: z.string(), endDate: z.string() });
export type BlockedDays = z.output<typeof blockReply>;
