import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from '@/lib/routes';
import { SearchScreen } from './tabs/SearchScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function RoleTabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}
