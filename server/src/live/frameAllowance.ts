import { Refusal } from '../http/refusal';

const WINDOW_MS = 60_000;

/** Counts one frame against an account, over all its sockets, and refuses those past the limit. */
export function frameAllowance(perMinute: number): (userId: string) => void {
  const counts = new Map<string, number>();
  let windowEnd = 0;
  return (userId) => {
    if (performance.now() >= windowEnd) {
      counts.clear();
      windowEnd = performance.now() + WINDOW_MS;
    }
    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count > perMinute) {
      throw new Refusal('tooFast', 'That is too many messages. Try again in a minute.');
    }
  };
}
