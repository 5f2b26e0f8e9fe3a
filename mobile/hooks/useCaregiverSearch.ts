import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import {
  infiniteQueryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { SearchHit, SearchResults, ServiceKind } from '@nearpaw/domain';
import { BY_CURSOR } from '@/lib/paging';
import { findCaregivers } from '@/services/search';

const STALE_MS = 15_000;
const KEEP_UNUSED_MS = 60_000;

/** A list that outlives its filters must still describe its prices as they were asked for. */
type ResultPage = SearchResults & { service: ServiceKind | undefined };

export interface Findings extends Omit<ResultPage, 'items'> {
  hits: SearchHit[];
}

export interface CaregiverSearch {
  findings: Findings | undefined;
  /** True while `findings` belong to earlier filters. */
  outdated: boolean;
  error: Error | null;
  /** True when `error` is about a later page, so the list itself is sound. */
  moreFailed: boolean;
  refreshing: boolean;
  loadMore(): void;
  refresh(): void;
}

function joinPages({ pages }: InfiniteData<ResultPage>): Findings | undefined {
  // A review that lands between two pages can move a caregiver from one to the next.
  const hits = new Map(pages.flatMap(({ items }) => items.map((hit) => [hit.id, hit] as const)));
  const nextCursor = pages.at(-1)?.nextCursor ?? null;
  return pages[0] && { ...pages[0], nextCursor, hits: [...hits.values()] };
}

/** Each query has its own cache entry, so a slow old reply cannot replace a newer one. */
const searchOptions = (query: string | undefined, service: ServiceKind | undefined) =>
  infiniteQueryOptions({
    queryKey: ['search', query],
    queryFn: query
      ? async ({ pageParam, signal }): Promise<ResultPage> => ({
          ...(await findCaregivers(query, pageParam, signal)),
          service,
        })
      : skipToken,
    ...BY_CURSOR,
    staleTime: STALE_MS,
    meta: { keep: true },
    gcTime: KEEP_UNUSED_MS,
  });

/** Starts a search that `useCaregiverSearch` may soon be asked for. */
export function searchAhead(
  cache: QueryClient,
  query: string,
  service: ServiceKind | undefined,
): void {
  const options = searchOptions(query, service);
  cache
    // An earlier touch that became a scroll may have left this search stalled.
    .cancelQueries({ queryKey: options.queryKey, type: 'inactive' })
    .then(() => cache.infiniteQuery({ ...options, pages: 1 }))
    // A failure is tried again, and shown, if the search is then asked for.
    .catch(() => undefined);
}

export function useCaregiverSearch(
  query: string | undefined,
  service: ServiceKind | undefined,
): CaregiverSearch {
  const cache = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const options = searchOptions(query, service);
  const { data, error, isPlaceholderData, hasNextPage, isFetchNextPageError, ...search } =
    useInfiniteQuery({
      ...options,
      select: joinPages,
      placeholderData: keepPreviousData,
      notifyOnChangeProps: ['data', 'error', 'isPlaceholderData', 'hasNextPage'],
    });
  const { fetchNextPage, refetch } = search;

  async function reload(): Promise<void> {
    // By itself, `refetch` would go on waiting for a first page that has stalled.
    await cache.cancelQueries({ queryKey: options.queryKey });
    // Otherwise every page scrolled through would be fetched again, one after another.
    cache.setQueryData(
      options.queryKey,
      (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
    );
    await refetch();
  }

  return {
    findings: data,
    outdated: isPlaceholderData,
    error,
    moreFailed: isFetchNextPageError,
    refreshing,
    loadMore: () => {
      if (hasNextPage && !isPlaceholderData) void fetchNextPage({ cancelRefetch: false });
    },
    refresh: () => {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
