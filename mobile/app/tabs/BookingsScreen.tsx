import type { ReactElement } from 'react';
import { BookingList } from '@/components/bookings';

export function BookingsScreen(): ReactElement {
  return <BookingList />;
}
