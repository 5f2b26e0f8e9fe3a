import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Role } from '@nearpaw/domain';
import { openedLink } from '@/lib/openedLink';
import { ROLE_TABS, type StackRoutes } from '@/lib/routes';

/** Each screen's address: `/app/pets` in a browser, `nearpaw://pets` on a phone. */
const addresses: LinkingOptions<StackRoutes> = {
  prefixes: ['nearpaw://'],
  getInitialURL: openedLink,
  config: {
    path: Platform.select({ web: 'app' }),
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Search: 'search',
          Pets: 'pets',
          Bookings: 'bookings',
          Chat: 'chat',
          Profile: 'profile',
          Listing: 'listing',
          Payouts: 'payouts',
        },
      },
      Caregiver: 'caregivers/:id',
      BookingRequest: 'caregivers/:id/book',
      Booking: 'bookings/:id',
      Thread: 'chat/:id',
      Notifications: 'notifications',
      AddPet: 'pets/new',
      EditPet: 'pets/:id',
      EditProfile: 'profile/edit',
      DeleteAccount: 'profile/delete',
    },
  },
};

/** A link to a tab that this role lacks counts as unknown, and so opens Home. */
export const linkingFor = (role: Role): LinkingOptions<StackRoutes> => ({
  ...addresses,
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(path, config);
    const linked = state?.routes[0]?.state?.routes[0]?.name;
    return !linked || ROLE_TABS[role].tabs.some((tab) => tab === linked) ? state : undefined;
  },
});
