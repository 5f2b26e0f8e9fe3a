import { z } from 'zod';
import { textField } from './fields';
import { latField, lngField } from './geo';

export const placesQuery = z.object({
  q: textField('The place', 200).default(''),
  /** Where the user is, if known: nearer places rank higher. */
  lat: latField.optional(),
  lng: lngField.optional(),
});

export const placeReply = z.object({
  /** With region and country: `Portland, Maine, United States`. */
  label: z.string(),
  /** The town or neighbourhood alone: `Portland`. */
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  countryCode: z.string(),
  /** Set when a street address was typed and only this part of it could be matched. */
  matched: z.enum(['town', 'postcode']).optional(),
});
export type Place = z.output<typeof placeReply>;

export const placesReply = z.object({ items: z.array(placeReply), nextCursor: z.null() });

export const nearestPlaceQuery = z.object({ lat: latField, lng: lngField });

export const nearestPlaceReply = placeReply.extend({
  /** The country's currency, as a default for a caregiver's prices. */
  currency: z.string(),
});
export type NearestPlace = z.output<typeof nearestPlaceReply>;
