import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ReactNode } from 'react';
import type { StackRoutes } from '@/lib/routes';
import { CaregiverScreen } from './laterScreens';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator(): ReactNode {
  return (
    <NavigationContainer linking={linking}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
          screenLayout={({ children }) => <Suspense>{children}</Suspense>}
        >
          <Stack.Screen name="Tabs" component={RoleTabs} />
          <Stack.Screen name="Caregiver" component={CaregiverScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
