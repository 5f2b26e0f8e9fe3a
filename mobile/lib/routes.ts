import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Role } from '@nearpaw/domain';

/** Params that live in a link's query string. Anyone can type a link, so check them on reading. */
export type LinkParams = Partial<Record<string, string>>;

export type TabRoutes = {
  Pets: undefined;
  Bookings: undefined;
  Search: LinkParams | undefined;
  Chat: undefined;
  Profile: undefined;
  Listing: undefined;
  Payouts: undefined;
};

export type TabName = keyof TabRoutes;

export const ROLE_TABS: Record<Role, { home: TabName; tabs: TabName[] }> = {
  owner: { home: 'Search', tabs: ['Pets', 'Bookings', 'Search', 'Chat', 'Profile'] },
  caregiver: { home: 'Bookings', tabs: ['Listing', 'Payouts', 'Bookings', 'Chat', 'Profile'] },
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The other params carry the search over. */
  Caregiver: { id: string } & LinkParams;
  BookingRequest: { id: string } & LinkParams;
  Booking: { id: string };
  Notifications: undefined;
  Thread: { id: string };
  /** `animals` fills in a searched animal's type and weight. */
  AddPet: LinkParams | undefined;
  EditPet: { id: string };
  EditProfile: undefined;
  DeleteAccount: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends StackRoutes {}
  }
}
