import { wholeNumberField } from './fields';
import type { PriceUnit } from './services';
import { DAY_MS, HOUR_MS, MINUTE_MS, daysApart, instantAt, shiftDay } from './wallClock';
import { wallMs, wallReading } from './wallClock';

export const LEAD_TIME_MS = 2 * HOUR_MS;
export const MAX_STAY_DAYS = 365;
export const MAX_VISITS = 60;

export const visitsField = wholeNumberField('The number of visits', 1, MAX_VISITS);

/** A half-open stretch of time: another may start at its `endAt`. */
export interface Stay {
  startAt: Date;
  endAt: Date;
}

/** Calendar days, the last one included. */
export interface DayRange {
  startDate: string;
  endDate: string;
}

export const staysOverlap = (a: Stay, b: Stay): boolean =>
  a.startAt < b.endAt && b.startAt < a.endAt;

/** The time that whole days cover on a zone's wall clock. */
export function stayOfDays({ startDate, endDate }: DayRange, timeZone: string): Stay {
  return {
    startAt: instantAt(startDate, '00:00', timeZone),
    endAt: instantAt(shiftDay(endDate, 1), '00:00', timeZone),
  };
}

export function countNights({ startAt, endAt }: Stay, timeZone: string): number {
  return daysApart(wallReading(startAt, timeZone).day, wallReading(endAt, timeZone).day);
}

/** Wall-clock days, rounded up, so a change to or from summer time never adds one. */
export function countDays({ startAt, endAt }: Stay, timeZone: string): number {
  return Math.max(1, Math.ceil((wallMs(endAt, timeZone) - wallMs(startAt, timeZone)) / DAY_MS));
}

/** One visit for each calendar day that the stay touches. */
export function usualVisits({ startAt, endAt }: Stay, timeZone: string): number {
  const lastMoment = new Date(endAt.getTime() - 1);
  return Math.min(MAX_VISITS, countNights({ startAt, endAt: lastMoment }, timeZone) + 1);
}

/** The first half hour at which a booking may start, with time to spare for checking out. */
export function earliestOfferedStart(now: Date): Date {
  const halfHour = 30 * MINUTE_MS;
  return new Date(Math.ceil((now.getTime() + LEAD_TIME_MS + halfHour) / halfHour) * halfHour);
}

/**
 * The stay that searched dates stand for: 10:00 to 10:00 for nights (one date means one night),
 * 08:00 to 18:00 otherwise, and never sooner than a booking may start. Null when it is too late.
 */
export function stayForDates(
  { startDate, endDate }: DayRange,
  unit: PriceUnit,
  timeZone: string,
  now: Date,
): Stay | null {
  const nightly = unit === 'per_night';
  const lastDay = nightly && endDate === startDate ? shiftDay(endDate, 1) : endDate;
  const usualStart = instantAt(startDate, nightly ? '10:00' : '08:00', timeZone);
  const startAt = new Date(Math.max(usualStart.getTime(), earliestOfferedStart(now).getTime()));
  const endAt = instantAt(lastDay, nightly ? '10:00' : '18:00', timeZone);
  const hasRoom = nightly
    ? daysApart(wallReading(startAt, timeZone).day, lastDay) >= 1
    : startAt < endAt;
  return hasRoom ? { startAt, endAt } : null;
}
