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
import { useState } from 'react';
import type { Booking, BookingSummary, BookingTab, Role } from '@nearpaw/domain';
import { BY_CURSOR, itemsIn } from '@/lib/paging';
import { refreshQueries } from '@/lib/refreshQueries';
import { moveBooking, readBooking, readBookings, type BookingStep } from '@/services/bookings';
import { useMarkInboxRead } from './useInbox';
import { useLiveFrames } from './useLiveFrames';

const LISTS_KEY = ['bookings'];
export const bookingKey = (id: string): string[] => ['booking', id];

type BookingList = UseInfiniteQueryResult<BookingSummary[]>;

/** Listens only while its screen is in view, and so asks again each time that it comes back. */
function useBookingList(role: Role, tab: BookingTab, enabled = true): BookingList {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, role, tab],
    queryFn: ({ pageParam, signal }) => readBookings(role, tab, pageParam, signal),
    meta: { keep: true },
    ...BY_CURSOR,
    select: itemsIn,
    enabled,
    subscribed: useIsFocused(),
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
  const [chosen, choose] = useState<BookingTab>();
  const requests = useBookingList(role, 'requests');
  if (!chosen && !requests.isPending) choose(requests.data?.length ? 'requests' : 'upcoming');
  const tab = chosen ?? 'upcoming';
  const lists = {
    requests,
    // Asked for beside the requests, and not after them, but shown only once it is chosen.
    upcoming: useBookingList(role, 'upcoming', tab === 'upcoming'),
    past: useBookingList(role, 'past', chosen === 'past'),
  };

  return { tab, choose, list: lists[chosen ?? 'requests'], requests };
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKey(id),
    queryFn: ({ signal }) => readBooking(id, signal),
    meta: { keep: true },
    subscribed: useIsFocused(),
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

/** Follows what the other party, the clock or another device does to any of my bookings. */
export function useLiveBookings(): void {
  const cache = useQueryClient();
  useLiveFrames((frame) => {
    if (frame.type === 'ready' || frame.type === 'account.deleted') {
      refreshQueries(cache, [LISTS_KEY, ['booking'], ['payouts']]);
    }
    if (frame.type === 'booking.changed') {
      refreshQueries(cache, [LISTS_KEY, bookingKey(frame.bookingId), ['payouts'], ['caregiver']]);
    }
  });
}

/** Takes a step, such as `accept`. A refusal refreshes too: it means that the screen was stale. */
export function useBookingStep(id: string): UseMutationResult<unknown, Error, BookingStep> {
  const cache = useQueryClient();
  const markRead = useMarkInboxRead().mutate;
  const refresh = (queryKey: string[]): Promise<void> => cache.invalidateQueries({ queryKey });
  return useMutation({
    mutationFn: (step: BookingStep) => moveBooking(id, step),
    // Whoever answers from the list has seen the news, though they never opened the booking.
    onSuccess: () => markRead({ refId: id }),
    onSettled: (_reply, error) => {
      for (const key of AFFECTED_KEYS) void refresh(key);
      const refreshed = Promise.all([LISTS_KEY, bookingKey(id)].map(refresh));
      // Success stays busy until the old buttons are gone; a failure is told at once.
      return error ? undefined : refreshed;
    },
  });
}
