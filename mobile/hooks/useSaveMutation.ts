import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

/** A write whose reply is the new data of a query. `after` drops what else it has made stale. */
export function useSaveMutation<Saved, Input>(
  queryKey: QueryKey,
  save: (input: Input) => Promise<Saved>,
  after?: (saved: Saved, cache: QueryClient) => void,
): UseMutationResult<Saved, Error, Input> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: save,
    onSuccess: async (saved) => {
      // A read that set out before the write would otherwise bring the old data back.
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, saved);
      after?.(saved, cache);
    },
  });
}
