import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ChatMessage } from '@nearpaw/domain';
import type { History } from '@/lib/chatHistory';
import { live } from '@/lib/live';
import { BY_CURSOR, itemsIn } from '@/lib/paging';
import { readLatestMessages, readMessages } from '@/services/chat';
import { chatKeys } from './useChatSync';

export interface Messages {
  /** Newest first. */
  messages: ChatMessage[];
  latest: UseQueryResult<History>;
  earlier: UseInfiniteQueryResult<ChatMessage[]>;
  loadEarlier: () => void;
}

/** The end of a thread, which is kept on the device, and the pages before it, which are not. */
export function useMessages(threadId: string): Messages {
  const latest = useQuery({
    queryKey: chatKeys.latest(threadId),
    queryFn: ({ client, queryKey, signal }) =>
      readLatestMessages(threadId, client.getQueryData(queryKey), signal),
    meta: { keep: true },
  });
  const start = latest.data?.nextCursor ?? null;
  const earlier = useInfiniteQuery({
    queryKey: [...chatKeys.earlier, threadId, start],
    queryFn: ({ pageParam, signal }) => readMessages(threadId, pageParam, signal),
    ...BY_CURSOR,
    initialPageParam: start,
    select: itemsIn,
    enabled: false,
    gcTime: 0,
  });
  const hasEarlier = earlier.data ? earlier.hasNextPage : start !== null;
  return {
    messages: [...(latest.data?.items ?? []), ...(earlier.data ?? [])],
    latest,
    earlier,
    loadEarlier: () => {
      if (hasEarlier) void earlier.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Tells the server that a message was read, only while its screen is on top and the app in front. */
export function useReadUpTo(message: ChatMessage | undefined): void {
  const onTop = useIsFocused();
  const { threadId, id: messageId } = message ?? {};
  useEffect(() => {
    if (!onTop || !threadId || !messageId) return undefined;
    const tell = (): void => {
      if (focusManager.isFocused()) live.send({ type: 'message.read', threadId, messageId });
    };
    tell();
    const stops = [
      focusManager.subscribe(tell),
      live.listen(({ type }) => type === 'ready' && tell()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [onTop, threadId, messageId]);
}
