import { z } from 'zod';
import { accept, refuse, type Checked } from './fields';
import type { PriceUnit } from './services';
import { LEAD_TIME_MS, MAX_STAY_DAYS, countDays, countNights, usualVisits } from './stay';
import type { Stay } from './stay';

export const quoteReply = z.object({
  units: z.number(),
  subtotalCents: z.number(),
  feeCents: z.number(),
  totalCents: z.number(),
  currency: z.string(),
});
export type Quote = z.output<typeof quoteReply>;

export interface Rate {
  unit: PriceUnit;
  priceCents: number;
  currency: string;
}

/** Nights, days or visits on the caregiver's wall clock. Visits default to one a day. */
export function countUnits(
  unit: PriceUnit,
  stay: Stay,
  timeZone: string,
  visits?: number,
): Checked<number> {
  if (stay.endAt <= stay.startAt) return refuse('The end must be after the start.');
  const units = unit === 'per_night' ? countNights(stay, timeZone) : countDays(stay, timeZone);
  if (units > MAX_STAY_DAYS) return refuse(`A stay can last at most ${MAX_STAY_DAYS} days.`);
  if (units < 1) return refuse('This service needs at least one night. End on a later day.');
  return accept(unit === 'per_visit' ? (visits ?? usualVisits(stay, timeZone)) : units);
}

/** The one price formula, for search results, previews and charges. Halves round up. */
export function priceUnits(rate: Rate, units: number, petCount: number): Quote {
  const subtotalCents = rate.priceCents * units * petCount;
  const feeCents = Math.floor((subtotalCents + 5) / 10);
  const totalCents = subtotalCents + feeCents;
  return { units, subtotalCents, feeCents, totalCents, currency: rate.currency };
}

export const leadTimeProblem = (startAt: Date, now: Date): string | false =>
  startAt.getTime() < now.getTime() + LEAD_TIME_MS &&
  'The start must be at least 2 hours from now.';

export interface QuoteRequest {
  rate: Rate;
  stay: Stay;
  timeZone: string;
  petCount: number;
  visits?: number;
  now: Date;
}

/** The price of a stay, or the date rule that it breaks. */
export function quoteStay(request: QuoteRequest): Checked<Quote> {
  const { rate, stay, timeZone, petCount, visits, now } = request;
  const units = countUnits(rate.unit, stay, timeZone, visits);
  if (!units.ok) return units;
  const tooSoon = leadTimeProblem(stay.startAt, now);
  return tooSoon ? refuse(tooSoon) : accept(priceUnits(rate, units.value, petCount));
}
