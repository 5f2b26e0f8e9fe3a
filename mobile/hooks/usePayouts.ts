import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Payouts } from '@nearpaw/domain';
import { BY_CURSOR } from '@/lib/paging';
import { openPayoutSetUp, readPayouts } from '@/services/payouts';

const PAYOUTS_KEY = ['payouts'];
const WATCH_MS = 3000;

/**
 * The status and totals, with the earnings of every page loaded so far. `watching` keeps asking
 * until the account is ready, since a processor may confirm it after its page has closed.
 */
export function usePayouts(watching = false): UseInfiniteQueryResult<Payouts> {
  return useInfiniteQuery({
    queryKey: PAYOUTS_KEY,
    queryFn: ({ pageParam, signal }) => readPayouts(pageParam, signal),
    meta: { keep: true },
    ...BY_CURSOR,
    select: ({ pages }) =>
      pages.reduce((before, page) => ({ ...page, items: [...before.items, ...page.items] })),
    refetchInterval: ({ state }) => watching && !state.data?.pages[0]?.payoutReady && WATCH_MS,
  });
}

export function usePayoutSetUp(): UseMutationResult<void, Error, void> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: openPayoutSetUp,
    onSuccess: () => cache.invalidateQueries({ queryKey: PAYOUTS_KEY }),
  });
}
