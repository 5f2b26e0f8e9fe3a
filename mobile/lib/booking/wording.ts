import { wallMs, wallReading } from '@nearpaw/domain';

// Wall readings are formatted as UTC, so that the phone's own zone never touches them.
const DAY = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
const TIME = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;

/** `Thu 10 Jun`, with the year when it is not this one. */
export function weekdayText(day: string): string {
  const date = new Date(day);
  const year = date.getUTCFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { ...DAY, year }).replace(',', '');
}

/** On the 12- or 24-hour clock, as the phone prefers. */
export const timeText = (time: string): string =>
  new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(undefined, TIME);

/** `Thu 10 Jun, 10:00`. */
export function momentText(instant: string, timeZone: string): string {
  const { day, time } = wallReading(new Date(instant), timeZone);
  return `${weekdayText(day)}, ${timeText(time)}`;
}

/** `Los Angeles time`; undefined when the phone's clock reads the same at all of these instants. */
export function foreignZoneText(timeZone: string, instants: (Date | string)[]): string | undefined {
  const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const differs = instants
    .map((instant) => new Date(instant))
    .some((instant) => wallMs(instant, timeZone) !== wallMs(instant, phoneZone));
  return differs ? `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time` : undefined;
}

export interface ZonedStay {
  startAt: string;
  endAt: string;
  timeZone: string;
}

/** Both ends on the caregiver's clock, which is named when the phone's differs. */
export function stayText({ startAt, endAt, timeZone }: ZonedStay): string {
  const start = wallReading(new Date(startAt), timeZone);
  const end = wallReading(new Date(endAt), timeZone);
  const until = start.day === end.day ? timeText(end.time) : momentText(endAt, timeZone);
  const zone = foreignZoneText(timeZone, [startAt, endAt]);
  return `${momentText(startAt, timeZone)} – ${until}${zone ? ` (${zone})` : ''}`;
}
