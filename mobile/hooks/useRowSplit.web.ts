import { useEffect, useMemo, useState } from 'react';
import type { RowSet, RowSplit } from './useRowSplit';

/** As many as fit below the filters on a phone's screen. */
const FIRST_ROWS = 4;
const NO_ROWS: RowSet = { hits: [], serviceChosen: false, hasMore: false };

/**
 * FlashList renders and measures several times over before a browser may paint. So the rows in view
 * are drawn without it, and it gets the rest once they are painted.
 */
export function useRowSplit({ hits, serviceChosen, hasMore }: RowSet): RowSplit {
  const rest = useMemo(
    () =>
      hits.length > FIRST_ROWS ? { hits: hits.slice(FIRST_ROWS), serviceChosen, hasMore } : NO_ROWS,
    [hits, serviceChosen, hasMore],
  );
  const [handedOver, handOver] = useState(rest);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => handOver(rest))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [rest]);

  // Below a short list, the earlier search's rows would be in view.
  return { first: hits.slice(0, FIRST_ROWS), rest: rest === NO_ROWS ? rest : handedOver };
}
