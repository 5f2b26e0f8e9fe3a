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

/** SQL: whether the row `listed` is busy in a range that begins at `start`. Null is never busy. */
export const isBusySql = (range: string, start: string): string => `
  case when omitted_until > ${start}
    then (select whole.all_busy && ${range} from search_rows whole where whole.id = listed.id)
    else coming_busy && ${range} end`;
