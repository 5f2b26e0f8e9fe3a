import { useQuery } from '@tanstack/react-query';
import type { UnreadCounts } from '@nearpaw/domain';
import { readUnread } from '@/services/notifications';

export const UNREAD_KEY = ['unread'];

/** The number on the bell or on the Chat tab. Frames from the server keep it fresh. */
export function useUnread(what: keyof UnreadCounts): number {
  const { data = 0 } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: ({ signal }) => readUnread(signal),
    select: (counts) => counts[what],
    staleTime: 60_000,
    meta: { keep: true },
  });
  return data;
}
