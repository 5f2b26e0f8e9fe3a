import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/*
 * Wall-clock readings come straight from Intl. date-fns-tz passes them through a Date in the
 * device's own zone, which shifts any reading that falls in that zone's daylight-saving gap.
 */
const readers = new Map<string, Intl.DateTimeFormat>();

function readerFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let reader = readers.get(key);
  if (!reader) {
    reader = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    readers.set(key, reader);
  }
  return reader;
}

/** What a zone's clocks show at an instant, as the UTC time with the same digits, in ms. */
export function wallMs(instant: Date, timeZone: string): number {
  const [month = 1, day, year = 0, hour, minute, second] =
    readerFor(timeZone).format(instant).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour, minute, second, instant.getUTCMilliseconds());
}

/** The `YYYY-MM-DD` and `HH:mm` that a zone's clocks show at an instant. */
export function wallReading(instant: Date, timeZone: string): { day: string; time: string } {
  const digits = new Date(wallMs(instant, timeZone)).toISOString();
  return { day: digits.slice(0, 10), time: digits.slice(11, 16) };
}

/**
 * The instant at which a zone's clocks show a day and time. A time that happens twice is the
 * first of the two; a skipped one moves forward by the length of the gap.
 */
export function instantAt(day: string, time: string, timeZone: string): Date {
  const wanted = Date.parse(`${day}T${time}:00Z`);
  const usingOffsetAt = (near: number): Date =>
    new Date(wanted - (wallMs(new Date(near), timeZone) - near));
  const before = usingOffsetAt(wanted - DAY_MS);
  if (wallMs(before, timeZone) === wanted) return before;
  const after = usingOffsetAt(wanted + DAY_MS);
  return wallMs(after, timeZone) === wanted ? after : before;
}

export const shiftDay = (day: string, days: number): string =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' });

export const daysApart = (from: string, to: string): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

function isTimeZone(name: string): boolean {
  try {
    readerFor(name);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = z
  .string()
  .max(64)
  .refine(isTimeZone, 'The time zone must be an IANA name, such as Europe/Berlin.');
