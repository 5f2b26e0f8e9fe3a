import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { ChatMessage } from '@nearpaw/domain';
import { withMessage, type History } from '@/lib/chatHistory';
import { refreshQueries } from '@/lib/refreshQueries';
import { startCourier } from '@/services/courier';
import { useLiveFrames } from './useLiveFrames';
import { useAccountId } from './useSession';

const CHAT = 'chat';
export const chatKeys = {
  list: [CHAT, 'list'],
  thread: (id: string): string[] => [CHAT, 'thread', id],
  latest: (id: string): string[] => [CHAT, 'latest', id],
  earlier: ['earlierMessages'],
};

/** A thread that grows past this while it is closed is dropped, and read afresh when opened. */
const MOST_HELD = 200;
const BURST_MS = 300;

function hold(cache: QueryClient, message: ChatMessage): void {
  const queryKey = chatKeys.latest(message.threadId);
  const state = cache.getQueryState(queryKey);
  if (state?.fetchStatus === 'idle' && (state.isInvalidated || !state.data)) {
    // It missed messages while it was closed, or failed to load, so adding one would leave a gap.
    void cache.refetchQueries({ queryKey });
    return;
  }
  const held = cache.setQueryData<History>(queryKey, (old) => old && withMessage(old, message));
  if (held && held.items.length > MOST_HELD) cache.removeQueries({ queryKey, type: 'inactive' });
}

/** Sends the queue and keeps what chat shows up to date, whichever screen is open. */
export function useChatSync(): void {
  const cache = useQueryClient();
  const accountId = useAccountId();
  useEffect(() => (accountId ? startCourier(accountId) : undefined), [accountId]);

  const rereadList = useDebouncedCallback(() => refreshQueries(cache, [chatKeys.list]), BURST_MS, {
    leading: true,
    maxWait: 3 * BURST_MS,
  });

  useLiveFrames((frame) => {
    if (frame.type === 'ready') refreshQueries(cache, [[CHAT]]);
    if (frame.type === 'message.new') hold(cache, frame.message);
    if (frame.type === 'message.new' || frame.type === 'message.read') rereadList();
    if (frame.type === 'account.deleted') {
      void cache.resetQueries({ queryKey: chatKeys.earlier });
      refreshQueries(cache, [[CHAT]]);
    }
    // The other person has deleted their account.
    if (frame.type === 'error' && frame.status === 409) refreshQueries(cache, [[CHAT]]);
  });
}
