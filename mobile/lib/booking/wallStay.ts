import { instantAt, quoteStay, stayForDates, wallReading } from '@nearpaw/domain';
import type { DayRange, PriceUnit, Quote, QuoteRequest, Stay } from '@nearpaw/domain';
import { timeText } from './wording';

export type StayEdge = 'start' | 'end';

/** A stay as it is entered: days and times on the caregiver's wall clock. */
export type WallStay = Record<StayEdge, { day: string; time: string }>;

export type StayErrors = Partial<Record<StayEdge, string>>;

export const wallStayOf = ({ startAt, endAt }: Stay, timeZone: string): WallStay => ({
  start: wallReading(startAt, timeZone),
  end: wallReading(endAt, timeZone),
});

export const daysOf = ({ start, end }: WallStay): DayRange => ({
  startDate: start.day,
  endDate: end.day,
});

const LONG_AGO = new Date(0);

/**
 * These days at the hours that a search gives them. When it is too late for that, the usual hours
 * are kept, so that the form can say why they won't do.
 */
export function usualWallStay(
  days: DayRange,
  unit: PriceUnit,
  timeZone: string,
  now: Date,
  searchedZone = timeZone,
): WallStay | undefined {
  const stay =
    stayForDates(days, unit, searchedZone, now) ?? stayForDates(days, unit, searchedZone, LONG_AGO);
  return stay ? wallStayOf(stay, timeZone) : undefined;
}

/** Takes the days of `next`, and its times unless the owner had moved them from the usual ones. */
export function keepingOwnTimes(next: WallStay, before?: WallStay, usual?: WallStay): WallStay {
  const edge = (name: StayEdge): WallStay[StayEdge] =>
    before && before[name].time !== usual?.[name].time
      ? { day: next[name].day, time: before[name].time }
      : next[name];
  return { start: edge('start'), end: edge('end') };
}

export interface PricedStay {
  /** Both are set when there are no errors. */
  stay?: Stay;
  quote?: Quote;
  errors: StayErrors;
}

/** The instants and price of what was entered, or the rule that it breaks, under the field at fault. */
export function priceWallStay(wall: WallStay, request: Omit<QuoteRequest, 'stay'>): PricedStay {
  const { timeZone } = request;
  const stay = {
    startAt: instantAt(wall.start.day, wall.start.time, timeZone),
    endAt: instantAt(wall.end.day, wall.end.time, timeZone),
  };
  const read = wallStayOf(stay, timeZone);
  const skipped = (['start', 'end'] as const).find((edge) => read[edge].time !== wall[edge].time);
  if (skipped) {
    const time = timeText(wall[skipped].time);
    return {
      errors: {
        [skipped]: `The clocks go forward that day and skip ${time}. Choose another time.`,
      },
    };
  }
  const quote = quoteStay({ ...request, stay });
  if (quote.ok) return { stay, quote: quote.value, errors: {} };
  const isTooSoon = quoteStay({ ...request, stay, now: LONG_AGO }).ok;
  return { errors: { [isTooSoon ? 'start' : 'end']: quote.message } };
}
