import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SearchResults } from '@nearpaw/domain';
import { api } from '@/lib/api';
import type { SearchLinkParams } from '@/lib/search';

export function findCaregivers(
  query: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<SearchResults> {
  const after = cursor ? `&cursor=${encodeURIComponent(cursor)}` : '';
  return api.get(`/caregivers/search?${query}${after}`, { signal });
}

const lastSearchKey = (accountId: string): string => `last-search:${accountId}`;

/** Kept in the link's form, so that one tolerant reader serves both. Empty when unreadable. */
export async function readLastSearch(accountId: string): Promise<SearchLinkParams> {
  try {
    return JSON.parse((await AsyncStorage.getItem(lastSearchKey(accountId))) ?? '{}') ?? {};
  } catch {
    return {};
  }
}

/** Full storage costs only the convenience of starting where the owner left off. */
export function keepLastSearch(accountId: string, params: SearchLinkParams): Promise<void> {
  return AsyncStorage.setItem(lastSearchKey(accountId), JSON.stringify(params)).catch(() => {});
}
