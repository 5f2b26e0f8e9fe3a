import type { Place } from '@nearpaw/domain';

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[\s.,]+/g, ' ')
    .trim();

/** What Enter may pick: the only result, or the best one if it alone was typed out exactly. */
export function certainMatch(typed: string, places: Place[]): Place | undefined {
  const [best, ...others] = places;
  if (!best || others.length === 0) return best;
  const wasTyped = ({ name, label }: Place): boolean =>
    [name, label].map(folded).includes(folded(typed));
  return wasTyped(best) && !others.some(wasTyped) ? best : undefined;
}
