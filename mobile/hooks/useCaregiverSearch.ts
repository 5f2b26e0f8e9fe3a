import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { skipToken, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import type { SearchHit, SearchResults, ServiceKind } from '@nearpaw/domain';
import { findCaregivers } from '@/services/search';

const STALE_MS = 15_000;
const KEEP_UNUSED_MS = 60_000;

/** A list that outlives its filters must still describe its prices as they were asked for. */
type ResultPage = SearchResults & { service: ServiceKind | undefined };

export interface Findings extends Omit<ResultPage, 'items' | 'nextCursor'> {
  hits: SearchHit[];
}

export interface CaregiverSearch {
  findings: Findings | undefined;
  /** True while `findings` belong to earlier filters. */
  outdated: boolean;
  error: Error | null;
  hasMore: boolean;
  /** True when `error` is about a later page, so the list itself is sound. */
  moreFailed: boolean;
  refreshing: boolean;
  loadMore(): void;
  refresh(): void;
}

function joinPages({ pages }: InfiniteData<ResultPage>): Findings | undefined {
  // A review that lands between two pages can move a caregiver from one to the next.
  const hits = new Map(pages.flatMap(({ items }) => items.map((hit) => [hit.id, hit] as const)));
  return pages[0] && { ...pages[0], hits: [...hits.values()] };
}

/** Each query has its own cache entry, so a slow old reply cannot replace a newer one. */
export function useCaregiverSearch(
  query: string | undefined,
  service: ServiceKind | undefined,
): CaregiverSearch {
  const cache = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const queryKey = ['search', query];
  const { data, error, isPlaceholderData, hasNextPage, isFetchNextPageError, ...search } =
    useInfiniteQuery({
      queryKey,
      queryFn: query
        ? async ({ pageParam, signal }): Promise<ResultPage> => ({
            ...(await findCaregivers(query, pageParam, signal)),
            service,
          })
        : skipToken,
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      select: joinPages,
      placeholderData: keepPreviousData,
      notifyOnChangeProps: ['data', 'error', 'isPlaceholderData', 'hasNextPage'],
      staleTime: STALE_MS,
      gcTime: KEEP_UNUSED_MS,
    });
  const { fetchNextPage, refetch } = search;

  return {
    findings: data,
    outdated: isPlaceholderData,
    error,
    hasMore: hasNextPage,
    moreFailed: isFetchNextPageError,
    refreshing,
    loadMore: () => {
      if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
    refresh: () => {
      // Otherwise every page scrolled through would be fetched again, one after another.
      cache.setQueryData<InfiniteData<ResultPage>>(
        queryKey,
        (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
      );
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
