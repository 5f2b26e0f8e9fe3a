export { BookingList } from './BookingList';
export { BookingView } from './BookingView';
