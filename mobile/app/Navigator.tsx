import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/shell';
import { useStillness } from '@/components/ui';
import { palette } from '@/constants';
import { useChatSync } from '@/hooks/useChatSync';
import { useLiveConnection } from '@/hooks/useLiveConnection';
import { useRole } from '@/hooks/useRole';
import { pageTitle } from '@/lib/pageTitle';
import type { PushGateway } from '@/lib/pushGateway';
import type { StackRoutes } from '@/lib/routes';
import { laterScreen } from './laterScreen';
import { linkingFor } from './linking';
import { LiveUpdates } from './LiveUpdates';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

export function Navigator({ pushGateway }: { pushGateway: PushGateway }): ReactElement {
  useLiveConnection();
  useChatSync();
  const role = useRole();
  const animation = useStillness() ? 'fade' : 'slide_from_right';
  return (
    <NavigationContainer
      linking={linkingFor(role)}
      theme={THEME}
      documentTitle={{ formatter: (options) => pageTitle(options?.title) }}
    >
      <StatusBar style="light" />
      <LiveUpdates pushGateway={pushGateway} />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        {/* A new key starts the other role at its own Home. */}
        <Stack.Screen name="Tabs" navigationKey={role} component={RoleTabs} />
        <Stack.Screen
          name="Caregiver"
          component={laterScreen('CaregiverScreen')}
          options={{ title: 'Caregiver' }}
        />
        <Stack.Screen
          name="BookingRequest"
          component={laterScreen('BookingRequestScreen')}
          options={{ title: 'Booking request' }}
        />
        <Stack.Screen
          name="Booking"
          component={laterScreen('BookingScreen')}
          options={{ title: 'Booking' }}
        />
        <Stack.Screen
          name="Notifications"
          component={laterScreen('InboxScreen')}
          options={{ title: 'Notifications' }}
        />
        <Stack.Screen
          name="Thread"
          component={laterScreen('ThreadScreen')}
          options={{ title: 'Chat' }}
        />
        <Stack.Screen
          name="AddPet"
          component={laterScreen('AddPetScreen')}
          options={{ title: 'Add a pet' }}
        />
        <Stack.Screen
          name="EditPet"
          component={laterScreen('EditPetScreen')}
          options={{ title: 'Edit pet' }}
        />
        <Stack.Screen
          name="EditProfile"
          component={laterScreen('OwnDetailsScreen')}
          options={{ title: 'Edit profile' }}
        />
        <Stack.Screen
          name="DeleteAccount"
          component={laterScreen('DeleteAccountScreen')}
          options={{ title: 'Delete account' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
