import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { SavedPet } from '@nearpaw/domain';
import { queryOf, type SearchFilters } from '@/lib/search';
import { searchAhead } from './useCaregiverSearch';
import type { EditFilters, FilterChange } from './useSearchFilters';
import { useStableCallback } from './useStableCallback';

/** Gives the handlers of a control that makes this change. */
export type FilterTap = (change: FilterChange) => { onPress(): void; onPressIn(): void };

/** The search starts as the finger lands, so that the round trip passes while it rests on the glass. */
export function useFilterTap(
  filters: SearchFilters,
  pets: SavedPet[] | undefined,
  edit: EditFilters,
): FilterTap {
  const cache = useQueryClient();
  const foresee = useStableCallback((change: FilterChange) => {
    const next = change(filters);
    const query = queryOf(next, pets);
    if (query) searchAhead(cache, query, next.service);
  });
  return useCallback(
    (change) => ({ onPress: () => edit(change), onPressIn: () => foresee(change) }),
    [edit, foresee],
  );
}
