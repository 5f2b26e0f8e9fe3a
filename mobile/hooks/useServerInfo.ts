import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@nearpaw/domain';
import { readServerInfo } from '@/services/serverInfo';

const STALE_MS = 60 * 60_000;

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery({
    queryKey: ['server-info'],
    queryFn: ({ signal }) => readServerInfo(signal),
    meta: { keep: true },
    staleTime: STALE_MS,
  });
}
