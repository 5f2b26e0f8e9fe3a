import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { PushToggles } from '@nearpaw/domain';
import { changePushToggles, readPushToggles } from '@/services/notifications';
import { useSaveMutation } from './useSaveMutation';

const TOGGLES_KEY = ['pushToggles'];

export function usePushToggles(): UseQueryResult<PushToggles> {
  return useQuery({
    queryKey: TOGGLES_KEY,
    queryFn: ({ signal }) => readPushToggles(signal),
    meta: { keep: true },
  });
}

/** Saves one toggle. Saves run one after another, so quick taps end on the last one's value. */
export function useSetPushToggle(
  name: keyof PushToggles,
): UseMutationResult<PushToggles, Error, boolean> {
  return useSaveMutation(TOGGLES_KEY, (on: boolean) => changePushToggles({ [name]: on }), {
    scope: { id: 'pushToggles' },
  });
}
