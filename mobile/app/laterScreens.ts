// Screens that the first search doesn't need. They share one chunk on the web, since Metro moves
// whatever two chunks have in common into the first load.
export { AddPetScreen } from './AddPetScreen';
export { BookingRequestScreen } from './BookingRequestScreen';
export { BookingScreen } from './BookingScreen';
export { CaregiverScreen } from './CaregiverScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { EditPetScreen } from './EditPetScreen';
export { InboxScreen } from './InboxScreen';
export { OwnDetailsScreen } from './OwnDetailsScreen';
export { ThreadScreen } from './ThreadScreen';
export { AccountScreen } from './tabs/AccountScreen';
export { BookingsScreen } from './tabs/BookingsScreen';
export { ChatScreen } from './tabs/ChatScreen';
export { ListingScreen } from './tabs/ListingScreen';
export { PayoutsScreen } from './tabs/PayoutsScreen';
export { PetsScreen } from './tabs/PetsScreen';
