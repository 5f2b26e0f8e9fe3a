import { z } from 'zod';
import { rateReply } from './caregivers';
import { pageOf } from './fields';
import { pointReply } from './geo';
import { petKindField } from './pets';
import { quoteReply } from './pricing';
import { serviceKindField } from './services';

export const searchHitReply = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  sample: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  distanceKm: z.number(),
  areaLabel: z.string(),
  point: pointReply,
  /** The types that the `priceFrom` offer takes. */
  petTypes: z.array(petKindField),
  priceFrom: rateReply,
  quote: quoteReply.optional(),
});
export type SearchHit = z.output<typeof searchHitReply>;

/** The one filter that a suggestion changes. `petIndex` counts the query's `pet` values. */
export const searchFixReply = z.discriminatedUnion('filter', [
  z.object({ filter: z.literal('radius'), radiusKm: z.number() }),
  z.object({ filter: z.literal('service'), service: serviceKindField }),
  z.object({ filter: z.literal('pet'), petIndex: z.number() }),
  z.object({ filter: z.literal('dates') }),
]);
export type SearchFix = z.output<typeof searchFixReply>;

export const suggestionReply = z.object({
  label: z.string(),
  query: z.string(),
  total: z.number(),
  change: searchFixReply,
});
export type Suggestion = z.output<typeof suggestionReply>;

export const searchReply = pageOf(searchHitReply).extend({
  total: z.number(),
  counts: z.object({
    petTypes: z.record(petKindField, z.number()),
    services: z.record(serviceKindField, z.number()),
  }),
  suggestions: z.array(suggestionReply),
});
export type SearchResults = z.output<typeof searchReply>;
