import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { ScreenFrame } from '@/components/shell';
import { TabBar, tabGlyph } from '@/components/ui';
import { useRole } from '@/hooks/useRole';
import { useUnread } from '@/hooks/useUnread';
import { ROLE_TABS, type TabName, type TabRoutes } from '@/lib/routes';
import { laterScreen } from './laterScreen';
import { SearchScreen } from './tabs/SearchScreen';

const TABS: Record<TabName, { screen: ComponentType<never>; icon: ReturnType<typeof tabGlyph> }> = {
  Search: { screen: SearchScreen, icon: tabGlyph('magnify') },
  Pets: { screen: laterScreen('PetsScreen'), icon: tabGlyph('paw', 'paw-outline') },
  Bookings: {
    screen: laterScreen('BookingsScreen'),
    icon: tabGlyph('calendar-check', 'calendar-check-outline'),
  },
  Chat: { screen: laterScreen('ChatScreen'), icon: tabGlyph('chat', 'chat-outline') },
  Profile: { screen: laterScreen('AccountScreen'), icon: tabGlyph('account', 'account-outline') },
  Listing: {
    screen: laterScreen('ListingScreen'),
    icon: tabGlyph('storefront', 'storefront-outline'),
  },
  Payouts: { screen: laterScreen('PayoutsScreen'), icon: tabGlyph('wallet', 'wallet-outline') },
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function RoleTabs(): ReactElement {
  const { home, tabs } = ROLE_TABS[useRole()];
  const unread = useUnread('messages');
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].screen as ComponentType}
          options={{
            title: name,
            tabBarIcon: TABS[name].icon,
            tabBarBadge: name === 'Chat' ? unread : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
