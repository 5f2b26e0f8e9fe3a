const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;
const SPREAD = 0.25;

/**
 * How long to wait after so many earlier failures: 1 s, doubling up to 30 s. A little is taken off
 * at random, so that phones which lost one server don't all return to it in the same instant.
 */
export function backoffMs(failures: number): number {
  const full = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  return Math.max(FIRST_WAIT_MS, full * (1 - SPREAD * Math.random()));
}
