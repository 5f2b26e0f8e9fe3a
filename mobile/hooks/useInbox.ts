import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';
import type { InboxItem, MarkReadInput } from '@nearpaw/domain';
import { BY_CURSOR, itemsIn } from '@/lib/paging';
import { refreshQueries } from '@/lib/refreshQueries';
import { markInboxRead, readInbox } from '@/services/notifications';
import { useLiveFrames } from './useLiveFrames';
import { UNREAD_KEY } from './useUnread';

const INBOX_KEY = ['inbox'];

export function useInbox(): UseInfiniteQueryResult<InboxItem[]> {
  return useInfiniteQuery({
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam, signal }) => readInbox(pageParam, signal),
    ...BY_CURSOR,
    select: itemsIn,
    meta: { keep: true },
  });
}

/** Keeps the list and the unread counts as the server has them. */
export function useLiveInbox(): void {
  const cache = useQueryClient();
  useLiveFrames(({ type }) => {
    if (type === 'ready' || type === 'notifications.changed') {
      refreshQueries(cache, [INBOX_KEY, UNREAD_KEY]);
    } else if (type === 'message.read') {
      refreshQueries(cache, [UNREAD_KEY]);
    }
  });
}

export function useMarkInboxRead(): UseMutationResult<unknown, Error, MarkReadInput> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: markInboxRead,
    onSuccess: () => refreshQueries(cache, [INBOX_KEY, UNREAD_KEY]),
  });
}

/** Opening a booking, by whatever way, reads what its user had been told of it. */
export function useBookingSeen(refId: string | undefined): void {
  const { mutate } = useMarkInboxRead();
  useEffect(() => {
    if (refId) mutate({ refId });
  }, [mutate, refId]);
}

interface Subjects {
  /** The user is looking at the list, or at the message itself. */
  alreadyShown: (item: InboxItem) => boolean;
  open: (item: InboxItem) => void;
}

const screenOf = ({ kind }: InboxItem): string => (kind === 'message' ? 'Thread' : 'Booking');

/** The booking or chat that a notification is about. Both screens serve either role. */
export function useNotificationSubjects(): Subjects {
  const navigation = use(NavigationContainerRefContext);
  const { mutate } = useMarkInboxRead();

  const inView = (item: InboxItem): boolean => {
    const route = navigation?.getCurrentRoute();
    const params: { id?: string } | undefined = route?.params;
    return route?.name === screenOf(item) && params?.id === item.refId;
  };

  const alreadyShown = (item: InboxItem): boolean =>
    navigation?.getCurrentRoute()?.name === 'Notifications' ||
    (item.kind === 'message' && inView(item));

  const open = (item: InboxItem): void => {
    if (!item.readAt) mutate({ ids: [item.id] });
    // Pushed, since navigating would reuse another booking's or thread's screen and its input.
    if (!inView(item)) navigation?.dispatch(StackActions.push(screenOf(item), { id: item.refId }));
  };

  return { alreadyShown, open };
}
