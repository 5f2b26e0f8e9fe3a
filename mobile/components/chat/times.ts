import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { weekdayText } from '@/lib/booking';

const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const clockText = (at: Date): string => clock.format(at);

export function dayText(at: Date, now: Date): string {
  const near = ['Today', 'Yesterday'][differenceInCalendarDays(now, at)];
  return near ?? weekdayText(formatISO(at, { representation: 'date' }));
}

/** The time if it was today, else the day. */
export const whenText = (at: Date, now: Date): string =>
  isSameDay(at, now) ? clockText(at) : dayText(at, now);
