import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Booking, BookingSummary, BookingTab, Role } from '@nearpaw/domain';
import { moveBooking, readBooking, readBookings, type BookingStep } from '@/services/bookings';

const WAITING_POLL_MS = 5000;
/** How often a caregiver with nothing to answer looks for new requests. */
const IDLE_POLL_MS = 20_000;

const LISTS_KEY = ['bookings'];
export const bookingKey = (id: string): string[] => ['booking', id];

type BookingList = UseInfiniteQueryResult<BookingSummary[]>;

/** Listens only while its screen is in view, and so asks again each time that it comes back. */
function useBookingList(role: Role, tab: BookingTab, enabled = true): BookingList {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, role, tab],
    queryFn: ({ pageParam, signal }) => readBookings(role, tab, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => {
      if (tab !== 'requests') return false;
      if (state.data?.pages[0]?.items.length) return WAITING_POLL_MS;
      return role === 'caregiver' && IDLE_POLL_MS;
    },
  });
}

export interface BookingTabs {
  tab: BookingTab;
  choose: (tab: BookingTab) => void;
  list: BookingList;
  requests: BookingList;
}

/** Opens on Requests when some are waiting, else on Upcoming, and then stays where it is put. */
export function useBookingTabs(role: Role): BookingTabs {
  const cache = useQueryClient();
  const [chosen, choose] = useState<BookingTab>();
  const requests = useBookingList(role, 'requests');
  if (!chosen && !requests.isPending) choose(requests.data?.length ? 'requests' : 'upcoming');
  const tab = chosen ?? 'upcoming';
  const lists = {
    requests,
    upcoming: useBookingList(role, 'upcoming', chosen === 'upcoming'),
    past: useBookingList(role, 'past', chosen === 'past'),
  };

  // A request that stops waiting has moved to one of the other lists.
  const waiting = requests.data?.map(({ id }) => id).join();
  const seen = useRef(waiting);
  useEffect(() => {
    if (seen.current && seen.current !== waiting) {
      void cache.invalidateQueries({ queryKey: LISTS_KEY });
    }
    seen.current = waiting;
  }, [cache, waiting]);

  return { tab, choose, list: lists[tab], requests };
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKey(id),
    queryFn: ({ signal }) => readBooking(id, signal),
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      (data?.status === 'requested' || Boolean(data?.pendingChange)) && WAITING_POLL_MS,
  });
}

/** Reads a booking afresh on demand, for a figure that changes with time. */
export function useFreshBooking(id: string): UseMutationResult<Booking, Error, void> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () => readBooking(id),
    onSuccess: (booking) => cache.setQueryData(bookingKey(id), booking),
  });
}

/** A step can change earnings, a rating and who is free. */
const AFFECTED_KEYS = [['payouts'], ['caregiver'], ['search']];

/** Takes a step, such as `accept`. A refusal refreshes too: it means that the screen was stale. */
export function useBookingStep(id: string): UseMutationResult<unknown, Error, BookingStep> {
  const cache = useQueryClient();
  const refresh = (queryKey: string[]): Promise<void> => cache.invalidateQueries({ queryKey });
  return useMutation({
    mutationFn: (step: BookingStep) => moveBooking(id, step),
    onSettled: (_reply, error) => {
      for (const key of AFFECTED_KEYS) void refresh(key);
      const refreshed = Promise.all([LISTS_KEY, bookingKey(id)].map(refresh));
      // Success stays busy until the old buttons are gone; a failure is told at once.
      return error ? undefined : refreshed;
    },
  });
}
