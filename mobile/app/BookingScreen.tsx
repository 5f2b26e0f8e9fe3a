import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BookingView } from '@/components/bookings';
import type { StackRoutes } from '@/lib/routes';

type Props = NativeStackScreenProps<StackRoutes, 'Booking'>;

export function BookingScreen({ route }: Props): ReactElement {
  return <BookingView id={route.params.id} />;
}
