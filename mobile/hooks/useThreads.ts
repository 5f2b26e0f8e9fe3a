import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Page, Thread } from '@nearpaw/domain';
import { BY_CURSOR, itemsIn } from '@/lib/paging';
import { readThread, readThreads, startThread } from '@/services/chat';
import { chatKeys } from './useChatSync';

/** Frames keep the messages fresh. This is for names and avatars. */
const LIST_STALE_MS = 60_000;

/** A thread that moves while the list is paged can be on two pages. */
const threadsIn = (list: InfiniteData<Page<Thread>>): Thread[] =>
  itemsIn(list).filter(
    (thread, index, all) => all.findIndex(({ id }) => id === thread.id) === index,
  );

export function useThreads(): UseInfiniteQueryResult<Thread[]> {
  return useInfiniteQuery({
    queryKey: chatKeys.list,
    queryFn: ({ pageParam, signal }) => readThreads(pageParam, signal),
    ...BY_CURSOR,
    select: threadsIn,
    staleTime: LIST_STALE_MS,
    meta: { keep: true },
  });
}

/** Until the thread itself is here, its row in the list serves, so that it can be written to offline. */
export function useThread(id: string): Thread | undefined {
  const listed = useThreads().data?.find((thread) => thread.id === id);
  const { data = listed } = useQuery({
    queryKey: chatKeys.thread(id),
    queryFn: ({ signal }) => readThread(id, signal),
    meta: { keep: true },
  });
  return data;
}

export function useStartThread(): UseMutationResult<Thread, Error, string> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: startThread,
    onSuccess: (thread) => {
      cache.setQueryData(chatKeys.thread(thread.id), thread);
      void cache.invalidateQueries({ queryKey: chatKeys.list });
    },
  });
}
