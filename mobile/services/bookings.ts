import type { Booking, BookingSummary, BookingTab, Page, Role } from '@nearpaw/domain';
import { api } from '@/lib/api';
import type { BookingWish, Draft } from '@/lib/booking';
import { pagePath } from '@/lib/paging';

const pathOf = (id: string): string => `/bookings/${encodeURIComponent(id)}`;

export const makeDraft = (wish: BookingWish): Promise<Draft> => api.post('/bookings', wish);

/** Safe to repeat: a draft is only ever authorised once. */
export const payDraft = (id: string, paymentMethod: string): Promise<Booking> =>
  api.post(`${pathOf(id)}/payment`, { paymentMethod });

export const readBooking = (id: string, signal?: AbortSignal): Promise<Booking> =>
  api.get(pathOf(id), { signal });

export function readBookings(
  role: Role,
  tab: BookingTab,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<BookingSummary>> {
  return api.get(pagePath(`/bookings?role=${role}&tab=${tab}`, cursor), { signal });
}

export interface BookingStep {
  /** Below the booking's own, such as `accept`. */
  path: string;
  body?: object;
}

export const moveBooking = (id: string, { path, body }: BookingStep): Promise<unknown> =>
  api.post(`${pathOf(id)}/${path}`, body);
