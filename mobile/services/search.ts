import type { SearchResults } from '@nearpaw/domain';
import { accountStorage } from '@/lib/accountStorage';
import { api } from '@/lib/api';
import { pagePath } from '@/lib/paging';
import type { SearchLinkParams } from '@/lib/search';

export function findCaregivers(
  query: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<SearchResults> {
  return api.get(pagePath(`/caregivers/search?${query}`, cursor), { signal });
}

const LAST_SEARCH = 'last-search';

/** Kept in the link's form, so that one tolerant reader serves both. Empty when unreadable. */
export async function readLastSearch(accountId: string): Promise<SearchLinkParams> {
  return (await accountStorage(accountId).read(LAST_SEARCH)) ?? {};
}

/** Full storage costs only the convenience of starting where the owner left off. */
export async function keepLastSearch(accountId: string, params: SearchLinkParams): Promise<void> {
  await accountStorage(accountId).write(LAST_SEARCH, params);
}
