import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { openedLink } from '@/lib/openedLink';
import type { StackRoutes } from '@/lib/routes';

/** Each screen's address: `/app/pets` in a browser, `nearpaw://pets` on a phone. */
export const linking: LinkingOptions<StackRoutes> = {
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
      AddPet: 'pets/new',
      EditPet: 'pets/:id',
    },
  },
};
