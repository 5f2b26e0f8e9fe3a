import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { TabRoutes } from '@/lib/routes';
import { filterParams, filtersFromParams, withoutPastDates } from '@/lib/search';
import type { SearchFilters, SearchLinkParams } from '@/lib/search';
import { keepLastSearch, readLastSearch } from '@/services/search';
import { useAccountId } from './useSession';

export type EditFilters = (edit: (filters: SearchFilters) => SearchFilters) => void;

/** Long enough for the results to be drawn before the navigators are. */
const MIRROR_AFTER_MS = 250;

const opened = (params: SearchLinkParams): SearchFilters =>
  withoutPastDates(filtersFromParams(params), new Date());

const holdsSearch = (params: SearchLinkParams = {}): boolean =>
  Object.keys(filterParams(filtersFromParams(params))).length > 0;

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
  const mirrored = useRef(link);

  const mirror = useDebouncedCallback((params: SearchLinkParams) => {
    mirrored.current = params;
    navigation.replaceParams(params);
  }, MIRROR_AFTER_MS);

  const edit = useCallback<EditFilters>(
    (change) => setFilters((before) => before && withoutPastDates(change(before), new Date())),
    [],
  );

  useEffect(() => {
    if (!accountId) return;
    void readLastSearch(accountId).then((last) => setFilters((now) => now ?? opened(last)));
  }, [accountId]);

  useEffect(() => {
    if (JSON.stringify(link ?? {}) === JSON.stringify(mirrored.current ?? {})) return;
    if (link && holdsSearch(link)) setFilters(opened(link));
    else navigation.replaceParams(mirrored.current);
  }, [link, navigation]);

  useEffect(() => {
    if (!filters || !accountId) return;
    const params = filterParams(filters);
    mirror(params);
    void keepLastSearch(accountId, params);
    return mirror.cancel;
  }, [filters, accountId, mirror]);

  // The app can sleep through the first of the chosen days.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => edit((same) => same));
    return () => listener.remove();
  }, [edit]);

  return [filters, edit];
}
