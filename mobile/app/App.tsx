import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { appStore } from '@/redux/appStore';
import { AccountCache } from './AccountCache';
import { Navigator } from './Navigator';

export function App(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={appStore}>
          <AccountCache>
            <Navigator />
          </AccountCache>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
