import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import type { DeletionOutlook } from '@nearpaw/domain';
import { forgetDeviceKey } from '@/lib/deviceKey';
import { forgetLink } from '@/lib/openedLink';
import { emptyPhotoCaches } from '@/lib/photoCaches';
import { accountDeleted } from '@/redux/session';
import { readDeletionOutlook, requestDeletion } from '@/services/accounts';
import { forgetKeptCheckouts } from '@/services/keptCheckout';
import { useAccountId, useRecoveryKey } from './useSession';

const OUTLOOK_KEY = ['deletion'];

/** Never taken from an earlier visit: it is what the user agrees to. */
export function useDeletionOutlook(): UseQueryResult<DeletionOutlook> {
  return useQuery({
    queryKey: OUTLOOK_KEY,
    queryFn: ({ signal }) => readDeletionOutlook(signal),
    gcTime: 0,
  });
}

/** Deletes the account, and then what this device holds of it beyond its session's storage. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const dispatch = useDispatch();
  const cache = useQueryClient();
  const accountId = useAccountId();
  const key = useRecoveryKey();
  return useMutation({
    // All in one function, since the closing socket may end the session before the reply is here.
    mutationFn: async () => {
      await requestDeletion();
      if (key) await forgetDeviceKey(key);
      dispatch(accountDeleted(accountId));
      forgetLink();
      await Promise.all([accountId && forgetKeptCheckouts(accountId), emptyPhotoCaches()]);
    },
    onError: () => cache.invalidateQueries({ queryKey: OUTLOOK_KEY }),
  });
}
