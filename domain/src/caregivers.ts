import { z } from 'zod';
import { pointReply } from './geo';
import { petKindField } from './pets';
import { PRICE_UNITS, serviceKindField } from './services';

export const rateReply = z.object({
  kind: serviceKindField,
  unit: z.enum(PRICE_UNITS),
  priceCents: z.number(),
  currency: z.string(),
});

/** An offer as owners see it, with the limits that really apply to it. */
export const publicOfferReply = rateReply.extend({
  id: z.string(),
  petTypes: z.array(petKindField),
  maxWeightKg: z.number(),
});
export type PublicOffer = z.output<typeof publicOfferReply>;

export const publicCaregiverReply = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** True for the demo's made-up caregivers. */
  sample: z.boolean(),
  bio: z.string(),
  experienceYears: z.number(),
  photoUrls: z.array(z.string()),
  areaLabel: z.string(),
  point: pointReply,
  serviceRadiusKm: z.number(),
  timeZone: z.string(),
  petTypes: z.array(petKindField),
  maxWeightKg: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** False when the listing is unpublished or can't be paid. */
  bookable: z.boolean(),
  offers: z.array(publicOfferReply),
});
export type PublicCaregiver = z.output<typeof publicCaregiverReply>;

export const reviewReply = z.object({
  id: z.string(),
  /** "Former user" once the author has deleted their account. */
  authorName: z.string(),
  rating: z.number(),
  text: z.string(),
  createdAt: z.string(),
});
export type Review = z.output<typeof reviewReply>;
