import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BlockedDays, DayRange } from '@nearpaw/domain';
import { blockDays, readBlockedDays, unblockDays } from '@/services/listing';

const BLOCKS_KEY = ['blocked-days'];

export function useBlockedDays(): UseQueryResult<BlockedDays[]> {
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: ({ signal }) => readBlockedDays(signal),
    meta: { keep: true },
  });
}

/** Reads the list again after a failure too: a write whose reply was lost may have happened. */
function useCalendarWrite<In>(
  write: (input: In) => Promise<unknown>,
): UseMutationResult<unknown, Error, In> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSettled: () => cache.invalidateQueries({ queryKey: BLOCKS_KEY }),
  });
}

export const useBlockDays = (): UseMutationResult<unknown, Error, DayRange> =>
  useCalendarWrite(blockDays);

export const useUnblockDays = (): UseMutationResult<unknown, Error, string> =>
  useCalendarWrite(unblockDays);
