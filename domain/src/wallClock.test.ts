import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { daysApart, instantAt, shiftDay, timeZoneField, wallReading } from './wallClock';

const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The independent check: `Date`'s own local time, with the process moved into the zone. */
function inZone<T>(zone: string, read: () => T): T {
  vi.stubEnv('TZ', zone);
  return read();
}

const two = (value: number) => String(value).padStart(2, '0');
const localReading = (at: Date) => ({
  day: `${at.getFullYear()}-${two(at.getMonth() + 1)}-${two(at.getDate())}`,
  time: `${two(at.getHours())}:${two(at.getMinutes())}`,
});

afterEach(() => vi.unstubAllEnvs());

it('reads the clock as Date does in that zone, whatever zone the process is in', () => {
  const zone = fc.constantFrom(...ZONES);
  const instant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2037, 0) });
  fc.assert(
    fc.property(zone, zone, instant, (there, here, ms) => {
      const expected = inZone(there, () => localReading(new Date(ms)));
      expect(inZone(here, () => wallReading(new Date(ms), there))).toEqual(expected);
    }),
  );
});

it.each(ZONES)('finds the instant that Date finds, on each night of a year in %s', (zone) => {
  const nights = Array.from({ length: 365 }, (_, index) => shiftDay('2024-01-01', index)).flatMap(
    (day) => ['00:00', '01:45', '02:15', '23:30'].map((time) => ({ day, time })),
  );
  const expected = inZone(zone, () => nights.map(({ day, time }) => new Date(`${day}T${time}`)));
  expect(
    inZone('America/New_York', () => nights.map(({ day, time }) => instantAt(day, time, zone))),
  ).toEqual(expected);
});

describe('instantAt', () => {
  it.each([
    ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T03:30+02:00'],
    ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T02:30+02:00'],
    ['a skipped midnight', '2024-09-08', '00:00', 'America/Santiago', '2024-09-08T01:00-03:00'],
    ['a repeated midnight', '2024-11-03', '00:00', 'America/Havana', '2024-11-03T00:00-04:00'],
    ['a skipped day', '2011-12-30', '00:00', 'Pacific/Apia', '2011-12-31T00:00+14:00'],
  ])('settles %s', (_, day, time, zone, instant) => {
    expect(instantAt(day, time, zone)).toEqual(new Date(instant));
  });
});

it('counts calendar days across a leap day', () => {
  expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysApart('2028-03-01', '2028-02-28')).toBe(-2);
});

it('takes only real time zones', () => {
  expect(timeZoneField.parse('Asia/Tokyo')).toBe('Asia/Tokyo');
  expect(timeZoneField.safeParse('Mars/Olympus').error?.issues[0]?.message).toContain('IANA');
});
