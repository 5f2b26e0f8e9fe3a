import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * For news that these queries have changed. A first load under way may have been answered before
 * the change, and invalidating alone would let it stand, so it starts again.
 */
export function refreshQueries(cache: QueryClient, keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void cache
      .cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined })
      .then(() => cache.invalidateQueries({ queryKey }));
  }
}
