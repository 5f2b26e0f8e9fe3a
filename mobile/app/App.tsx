import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AccountGate } from '@/components/auth';
import { CrashGuard, PhoneColumn } from '@/components/shell';
import { FeedbackProvider } from '@/components/ui';
import { appStore } from '@/redux/appStore';
import { standInPushGateway } from '@/stand-in/pushGateway';
import { AccountCache } from './AccountCache';
import { Navigator } from './Navigator';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <PhoneColumn>
        <CrashGuard>
          <Provider store={appStore}>
            <AccountCache>
              <FeedbackProvider>
                <AccountGate>
                  <Navigator pushGateway={standInPushGateway} />
                </AccountGate>
              </FeedbackProvider>
            </AccountCache>
          </Provider>
        </CrashGuard>
      </PhoneColumn>
    </SafeAreaProvider>
  );
}
