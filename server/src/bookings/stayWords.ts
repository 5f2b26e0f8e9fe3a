import { wallReading, type Stay } from '@nearpaw/domain';

// Wall readings are formatted as UTC, so that the server's own zone never touches them.
const DAY = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
const DAYS = new Intl.DateTimeFormat('en-GB', DAY);
const DAYS_AND_YEAR = new Intl.DateTimeFormat('en-GB', { ...DAY, year: 'numeric' });

/** `10 – 13 Jun`, with the year when it is not that of `toldAt`. */
export function daysText({ startAt, endAt }: Stay, timeZone: string, toldAt = startAt): string {
  const dayOf = (instant: Date): Date => new Date(wallReading(instant, timeZone).day);
  const sameYear = dayOf(startAt).getUTCFullYear() === dayOf(toldAt).getUTCFullYear();
  const days = (sameYear ? DAYS : DAYS_AND_YEAR).formatRange(dayOf(startAt), dayOf(endAt));
  return days.replace(/\s*–\s*/, ' – ');
}

/** `from 10 Jun, 10:00 to 13 Jun, 10:00`. */
export function hoursText({ startAt, endAt }: Stay, timeZone: string): string {
  const textOf = (instant: Date): string => {
    const { day, time } = wallReading(instant, timeZone);
    return `${DAYS.format(new Date(day))}, ${time}`;
  };
  return `from ${textOf(startAt)} to ${textOf(endAt)}`;
}
