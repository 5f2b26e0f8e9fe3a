import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Account, AccountInput } from '@nearpaw/domain';
import { changeAccount, readAccount } from '@/services/accounts';
import { useSaveMutation } from './useSaveMutation';

const ACCOUNT_KEY = ['account'];
const STALE_MS = 5 * 60_000;

/** The signed-in user. Its data is always there inside the navigator. */
export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({ signal }) => readAccount(signal),
    meta: { keep: true },
    staleTime: STALE_MS,
  });
}

export function useChangeAccount(): UseMutationResult<Account, Error, AccountInput> {
  return useSaveMutation(ACCOUNT_KEY, changeAccount);
}
