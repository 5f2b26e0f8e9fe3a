import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Account, AccountInput } from '@nearpaw/domain';
import { changeAccount, readAccount } from '@/services/accounts';

const ACCOUNT_KEY = ['account'];
const STALE_MS = 5 * 60_000;

/** The signed-in user. Its data is always there inside the navigator. */
export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({ signal }) => readAccount(signal),
    staleTime: STALE_MS,
  });
}

export function useChangeAccount(): UseMutationResult<Account, Error, AccountInput> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: changeAccount,
    onSuccess: async (account) => {
      await cache.cancelQueries({ queryKey: ACCOUNT_KEY });
      cache.setQueryData(ACCOUNT_KEY, account);
    },
  });
}
