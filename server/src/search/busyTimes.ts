import type { Stay } from '@nearpaw/domain';

/** A btree entry holds about 2,700 bytes, and a range takes about 24. */
const MAX_INDEXED_RANGES = 32;

export const rangeText = ({ startAt, endAt }: Stay): string =>
  `[${startAt.toISOString()},${endAt.toISOString()})`;

const multirangeText = (stays: Stay[]): string | null =>
  stays.length === 0 ? null : `{${stays.map(rangeText).join()}}`;

/**
 * The index gets only the busy times still to come, and only so many. A search that starts before
 * `omittedUntil` reads `allBusy` from the table, so `now` affects speed and never the answer.
 */
export function packBusyTimes(
  stays: Stay[],
  now: Date,
): { omittedUntil: Date | null; comingBusy: string | null; allBusy: string | null } {
  const latestFirst = stays.toSorted((a, b) => b.endAt.getTime() - a.endAt.getTime());
  const coming = latestFirst.slice(0, MAX_INDEXED_RANGES).filter(({ endAt }) => endAt > now);
  const omittedUntil = latestFirst[coming.length]?.endAt ?? null;
  return {
    omittedUntil,
    comingBusy: multirangeText(coming),
    allBusy: omittedUntil && multirangeText(stays),
  };
}

/** SQL: `use` of the row `listed`'s busy times, complete from `start` on. Null is never busy. */
export const withBusyTimesSql = (start: string, use: (busy: string) => string): string => `
  case when omitted_until > ${start}
    then (select ${use('whole.all_busy')} from search_rows whole where whole.id = listed.id)
    else ${use('coming_busy')} end`;
