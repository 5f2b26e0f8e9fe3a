import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_PRICE_CENTS } from './money';
import { priceUnits, quoteStay, type QuoteRequest } from './pricing';

const rate = { unit: 'per_night', priceCents: 3000, currency: 'EUR' } as const;
const startAt = new Date('2027-06-10T10:00+02:00');

const quoteUntil = (end: string, changes: Partial<QuoteRequest> = {}) =>
  quoteStay({
    rate,
    stay: { startAt, endAt: new Date(`${end}+02:00`) },
    timeZone: 'Europe/Berlin',
    petCount: 2,
    now: new Date('2027-06-10T08:00+02:00'),
    ...changes,
  });

it('prices 3 nights for 2 pets, asked exactly 2 hours ahead', () => {
  expect(quoteUntil('2027-06-13T10:00')).toEqual({
    ok: true,
    value: { units: 3, subtotalCents: 18_000, feeCents: 1800, totalCents: 19_800, currency: 'EUR' },
  });
});

it.each([
  ['per_night', 9, 2],
  ['per_day', 9, 3],
  ['per_visit', 9, 9],
  ['per_visit', undefined, 3],
] as const)('counts a %s stay with %s visits as %d', (unit, visits, units) => {
  const quote = quoteUntil('2027-06-12T18:00', { rate: { ...rate, unit }, visits });
  expect(quote).toMatchObject({ value: { units } });
});

it.each([
  ['2027-06-10T10:00', {}, 'after the start'],
  ['2027-06-10T23:59', {}, 'at least one night'],
  ['2028-06-10T10:00', {}, 'at most 365 days'],
  ['2027-06-11T10:00', { now: new Date('2027-06-10T08:00:01+02:00') }, 'at least 2 hours'],
])('refuses a stay until %s (%j)', (end, changes, cause) => {
  expect(quoteUntil(end, changes)).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

it('rounds half a cent of fee up', () => {
  const fee = (priceCents: number) => priceUnits({ ...rate, priceCents }, 1, 1).feeCents;
  expect([2504, 2505].map(fee)).toEqual([250, 251]);
});

it('is exact up to the largest booking', () => {
  const upTo = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(MAX_PRICE_CENTS), upTo(365), upTo(20), (priceCents, units, pets) => {
      const subtotal = BigInt(priceCents) * BigInt(units) * BigInt(pets);
      const fee = subtotal / 10n + (subtotal % 10n >= 5n ? 1n : 0n);
      const quote = priceUnits({ ...rate, priceCents }, units, pets);
      expect([quote.feeCents, quote.totalCents].map(BigInt)).toEqual([fee, subtotal + fee]);
    }),
  );
});
