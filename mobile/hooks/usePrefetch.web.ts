import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LATER_CHUNKS } from '@/lib/laterChunk';

/** Safari has no `requestIdleCallback`, so idle means a pause with no request under way. */
const PAUSE_MS = 300;

/** Downloads every later chunk, so that later taps are instant and work without a connection. */
export function usePrefetch(screenHasData: boolean): void {
  const cache = useQueryClient();
  useEffect(() => {
    if (!screenHasData) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function next(): void {
      clearTimeout(timer);
      const chunk = LATER_CHUNKS.find((each) => !each.loaded());
      if (!chunk) return;
      timer = setTimeout(() => {
        // A failed download is tried again when the connection returns, or when it is needed.
        if (cache.isFetching() > 0) next();
        else chunk.load().then(next, () => undefined);
      }, PAUSE_MS);
    }
    next();
    return onlineManager.subscribe((online) => online && next());
  }, [screenHasData, cache]);
}
