import { wallMs, wallReading } from '@nearpaw/domain';

// Wall readings are formatted as UTC, so that the phone's own zone never touches them.
const DAY = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
const THIS_YEAR = new Intl.DateTimeFormat('en-GB', DAY);
const OTHER_YEAR = new Intl.DateTimeFormat('en-GB', { ...DAY, year: 'numeric' });
const TIME = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;

/** `Thu 10 Jun`, with the year when it is not this one. */
export function weekdayText(day: string): string {
  const date = new Date(day);
  const days = date.getUTCFullYear() === new Date().getFullYear() ? THIS_YEAR : OTHER_YEAR;
  return days.format(date).replace(',', '');
}

/** On the 12- or 24-hour clock, as the phone prefers. */
export const timeText = (time: string): string =>
  new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(undefined, TIME);

/** `Thu 10 Jun, 10:00`. */
function momentText(instant: string, timeZone: string): string {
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

function zoneSuffix(timeZone: string, instants: string[]): string {
  const zone = foreignZoneText(timeZone, instants);
  return zone ? ` (${zone})` : '';
}

/** A moment on the caregiver's clock, which is named when the phone's differs. */
export function zonedMomentText(instant: string, timeZone: string): string {
  return momentText(instant, timeZone) + zoneSuffix(timeZone, [instant]);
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
  return `${momentText(startAt, timeZone)} – ${until}${zoneSuffix(timeZone, [startAt, endAt])}`;
}
