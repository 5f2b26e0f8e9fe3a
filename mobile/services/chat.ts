import type { ChatMessage, Page, Thread } from '@nearpaw/domain';
import { api } from '@/lib/api';
import { continuing, withMessage, type History } from '@/lib/chatHistory';
import { live } from '@/lib/live';
import { pagePath } from '@/lib/paging';

const PAGE_SIZE = 30;
const LARGEST_PAGE = 100;

const pathOf = (id: string): string => `/threads/${encodeURIComponent(id)}`;

export const readThreads = (cursor: string | null, signal: AbortSignal): Promise<Page<Thread>> =>
  api.get(pagePath(`/threads?limit=${PAGE_SIZE}`, cursor), { signal });

export const readThread = (id: string, signal: AbortSignal): Promise<Thread> =>
  api.get(pathOf(id), { signal });

/** Gives the pair's thread, making it if they have none. */
export const startThread = (userId: string): Promise<Thread> => api.post('/threads', { userId });

export const readMessages = (
  id: string,
  cursor: string | null,
  signal: AbortSignal,
  limit = PAGE_SIZE,
): Promise<History> =>
  api.get(pagePath(`${pathOf(id)}/messages?limit=${limit}`, cursor), { signal });

/**
 * The end of a thread, always as the server has it, so never with a gap. It reaches back exactly
 * as far as `held` if one page can, which leaves the earlier pages and the reader's place alone.
 */
export async function readLatestMessages(
  id: string,
  held: History | undefined,
  signal: AbortSignal,
): Promise<History> {
  // The reply may be older than a message that overtakes it on the socket.
  const meanwhile: ChatMessage[] = [];
  const stopListening = live.listen((frame) => {
    if (frame.type === 'message.new' && frame.message.threadId === id) {
      meanwhile.push(frame.message);
    }
  });
  try {
    const continued = held?.items.length
      ? continuing(held, await readMessages(id, null, signal, LARGEST_PAGE))
      : undefined;
    return meanwhile.reduce(withMessage, continued ?? (await readMessages(id, null, signal)));
  } finally {
    stopListening();
  }
}
