import type { UseInfiniteQueryResult } from '@tanstack/react-query';

type Paged = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isRefetching' | 'refetch' | 'fetchNextPage'
>;

const JOIN = { cancelRefetch: false };

/** Waits for a refresh under way. By default it would be cancelled, and its news never shown. */
export async function loadMore(list: Paged): Promise<void> {
  if (!list.hasNextPage) return;
  if (list.isRefetching) await list.refetch(JOIN);
  await list.fetchNextPage(JOIN);
}
