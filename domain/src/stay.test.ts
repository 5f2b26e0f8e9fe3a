import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { quoteStay } from './pricing';
import { PRICE_UNITS } from './services';
import { countDays, countNights, stayForDates, stayOfDays, staysOverlap } from './stay';
import { usualVisits } from './stay';
import { shiftDay } from './wallClock';

const BERLIN = 'Europe/Berlin';
const stay = (start: string, end: string) => ({ startAt: new Date(start), endAt: new Date(end) });

it.each([
  ['2027-10-29T10:00+02:00', '2027-11-01T10:00+01:00', 3, 3, 4],
  ['2027-03-27T10:00+01:00', '2027-03-28T10:00+02:00', 1, 1, 2],
  ['2027-06-10T08:00+02:00', '2027-06-10T18:00+02:00', 0, 1, 1],
  ['2027-06-10T23:00+02:00', '2027-06-11T01:00+02:00', 1, 1, 2],
  ['2027-06-10T10:00+02:00', '2027-06-11T10:01+02:00', 1, 2, 2],
  ['2027-06-10T10:00+02:00', '2027-06-11T00:00+02:00', 1, 1, 1],
  ['2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00', 0, 1, 1],
  ['2027-01-01T10:00+01:00', '2027-03-12T10:00+01:00', 70, 70, 60],
])('%s to %s in Berlin is %d nights, %d days or %d visits', (start, end, ...counts) => {
  expect(
    [countNights, countDays, usualVisits].map((count) => count(stay(start, end), BERLIN)),
  ).toEqual(counts);
});

describe('overlap', () => {
  it('lets one stay start as another ends', () => {
    const first = stay('2027-06-10T10:00Z', '2027-06-12T10:00Z');
    expect(staysOverlap(first, stay('2027-06-12T10:00Z', '2027-06-13T10:00Z'))).toBe(false);
    expect(staysOverlap(first, stay('2027-06-12T09:59Z', '2027-06-13T10:00Z'))).toBe(true);
  });

  it('blocks a day on the caregiver’s clock, to its last minute', () => {
    const day = { startDate: '2027-06-11', endDate: '2027-06-11' };
    const blocked = stayOfDays(day, 'America/Los_Angeles');
    expect(blocked).toEqual(stay('2027-06-11T00:00-07:00', '2027-06-12T00:00-07:00'));
    const eveningBefore = stay('2027-06-10T20:00-07:00', '2027-06-10T21:00-07:00');
    expect(staysOverlap(blocked, eveningBefore)).toBe(false);
  });
});

describe('stayForDates', () => {
  const oneDay = { startDate: '2027-06-10', endDate: '2027-06-10' };

  it.each([
    ['per_night', '06-01T12:00', stay('2027-06-10T10:00+02:00', '2027-06-11T10:00+02:00')],
    ['per_day', '06-01T12:00', stay('2027-06-10T08:00+02:00', '2027-06-10T18:00+02:00')],
    ['per_visit', '06-10T11:10', stay('2027-06-10T14:00+02:00', '2027-06-10T18:00+02:00')],
    ['per_visit', '06-10T16:00', null],
    ['per_night', '06-10T22:00', null],
  ] as const)('turns 10 June into a %s stay when asked at %s', (unit, now, expected) => {
    expect(stayForDates(oneDay, unit, BERLIN, new Date(`2027-${now}+02:00`))).toEqual(expected);
  });

  it('only gives stays that can be booked', () => {
    const search = fc.record({
      unit: fc.constantFrom(...PRICE_UNITS),
      timeZone: fc.constantFrom(BERLIN, 'Pacific/Kiritimati', 'America/Santiago', 'Asia/Kathmandu'),
      now: fc.integer({ min: Date.UTC(2027, 2, 25), max: Date.UTC(2027, 2, 29) }),
      days: fc.nat(14),
    });
    fc.assert(
      fc.property(search, ({ unit, timeZone, days, now: ms }) => {
        const now = new Date(ms);
        const dates = { startDate: '2027-03-27', endDate: shiftDay('2027-03-27', days) };
        const found = stayForDates(dates, unit, timeZone, now);
        fc.pre(found !== null);
        const rate = { unit, priceCents: 100, currency: 'EUR' };
        expect(quoteStay({ rate, stay: found, timeZone, petCount: 1, now }).ok).toBe(true);
      }),
    );
  });
});
