export { BookingCard } from './BookingCard';
export { BookingList } from './BookingList';
export { BookingView } from './BookingView';
