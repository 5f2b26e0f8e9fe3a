import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { Place } from '@nearpaw/domain';
import { findPlaces } from '@/services/places';

const DEBOUNCE_MS = 300;
const STALE_MS = 60 * 60_000;

export type PlaceLookup =
  | { status: 'idle' | 'searching' }
  | { status: 'failed'; message: string; retry: () => void }
  | { status: 'found'; places: Place[] };

const placesFor = (text: string) =>
  queryOptions({
    queryKey: ['places', text],
    queryFn: ({ signal }) => findPlaces(text, signal),
    staleTime: STALE_MS,
  });

/** The cache is keyed by the text as it is now, so a reply to earlier text is never shown. */
export function usePlaceLookup(typed: string): PlaceLookup {
  const text = typed.trim();
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    ...placesFor(text),
    enabled: text !== '' && text === settled,
  });

  if (text === '') return { status: 'idle' };
  if (data) return { status: 'found', places: data };
  if (!error || isFetching) return { status: 'searching' };
  return { status: 'failed', message: error.message, retry: () => void refetch() };
}

/** Looks up without the wait, for Enter. A failure gives none here and shows in the lookup. */
export function useInstantLookup(): (typed: string) => Promise<Place[]> {
  const client = useQueryClient();
  return (typed) => client.fetchQuery(placesFor(typed.trim())).catch(() => []);
}
