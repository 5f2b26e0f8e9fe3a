import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { TabRoutes } from '@/lib/routes';
import { NO_FILTERS, filterParams, filtersFromParams, withoutPastDates } from '@/lib/search';
import type { SearchFilters, SearchLinkParams } from '@/lib/search';
import { keepLastSearch, readLastSearch } from '@/services/search';
import { useAccountId } from './useSession';

export type FilterChange = (filters: SearchFilters) => SearchFilters;
export type EditFilters = (change: FilterChange) => void;

/** Long enough for the results to be drawn before the navigators are. */
const MIRROR_AFTER_MS = 250;

/** Links that this hook wrote. One can come back after a later tap, and must not undo it. */
const ownLinks = new WeakSet<SearchLinkParams>();

const opened = (params: SearchLinkParams): SearchFilters =>
  withoutPastDates(filtersFromParams(params), new Date());

const holdsSearch = (params: SearchLinkParams = {}): boolean =>
  Object.keys(filterParams(filtersFromParams(params))).length > 0;

const mirrors = (link: SearchLinkParams | undefined, filters = NO_FILTERS): boolean =>
  JSON.stringify(link ?? {}) === JSON.stringify(filterParams(filters));

/**
 * The filters in use: those of the link if it has any, else the account's last ones, which take a
 * moment to read. They are state here and mirrored to the link, so a tap never waits on the router.
 */
export function useSearchFilters(
  link: SearchLinkParams | undefined,
): [SearchFilters | undefined, EditFilters] {
  const accountId = useAccountId();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Search'>>();
  const [filters, setFilters] = useState(() =>
    link && holdsSearch(link) ? opened(link) : undefined,
  );

  const [seenLink, setSeenLink] = useState(link);
  if (link !== seenLink) {
    setSeenLink(link);
    if (link && !ownLinks.has(link) && holdsSearch(link) && !mirrors(link, filters))
      setFilters(opened(link));
  }

  const edit = useCallback<EditFilters>(
    (change) => setFilters((before) => before && withoutPastDates(change(before), new Date())),
    [],
  );

  useEffect(() => {
    if (!accountId) return;
    void readLastSearch(accountId).then((last) => setFilters((now) => now ?? opened(last)));
  }, [accountId]);

  useEffect(() => {
    if (filters && accountId) void keepLastSearch(accountId, filterParams(filters));
  }, [filters, accountId]);

  useEffect(() => {
    if (!filters || mirrors(link, filters)) return undefined;
    const timer = setTimeout(() => {
      const params = filterParams(filters);
      ownLinks.add(params);
      navigation.replaceParams(params);
    }, MIRROR_AFTER_MS);
    return () => clearTimeout(timer);
  }, [filters, link, navigation]);

  // The app can sleep through the first of the chosen days.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => edit((same) => same));
    return () => listener.remove();
  }, [edit]);

  return [filters, edit];
}
