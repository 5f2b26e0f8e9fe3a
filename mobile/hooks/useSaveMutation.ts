import {
  useMutation,
  useQueryClient,
  type MutationScope,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

interface Options<Saved> {
  /** Drops what else the write has made stale. */
  after?: (saved: Saved, cache: QueryClient) => void;
  /** Writes of one scope run one after another. */
  scope?: MutationScope;
}

/** A write whose reply is the new data of a query. */
export function useSaveMutation<Saved, Input>(
  queryKey: QueryKey,
  save: (input: Input) => Promise<Saved>,
  { after, scope }: Options<Saved> = {},
): UseMutationResult<Saved, Error, Input> {
  const cache = useQueryClient();
  return useMutation({
    scope,
    mutationFn: save,
    onSuccess: async (saved) => {
      // A read that set out before the write would otherwise bring the old data back.
      await cache.cancelQueries({ queryKey });
      cache.setQueryData(queryKey, saved);
      after?.(saved, cache);
    },
  });
}
