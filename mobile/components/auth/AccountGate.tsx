import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BrandMark, QueryView } from '@/components/ui';
import { palette, space } from '@/constants';
import { useAccount } from '@/hooks/useAccount';
import { useAccountId } from '@/hooks/useSession';
import { Entrance } from './Entrance';
import { SignInView } from './SignInView';
import { WelcomeView } from './WelcomeView';

interface Props {
  children: ReactNode;
}

function SetUpGate({ children }: Props): ReactNode {
  const query = useAccount();
  const account = query.data;
  if (account) {
    const setUp = account.roles.length > 0 && account.displayName !== '';
    return setUp ? children : <WelcomeView account={account} />;
  }
  const waiting = (
    <View style={styles.waiting}>
      <BrandMark size={104} />
      <ActivityIndicator aria-hidden color={palette.brand} />
    </View>
  );
  return (
    <Entrance>
      <View style={styles.centre}>
        <QueryView query={query} loading={waiting}>
          {() => null}
        </QueryView>
      </View>
    </Entrance>
  );
}

/**
 * Shows its children to a signed-in account that has a role and a name. Sign-in and Welcome stand
 * outside the navigator, so a link opened while signed out is still there when it mounts.
 */
export function AccountGate({ children }: Props): ReactNode {
  return useAccountId() ? <SetUpGate>{children}</SetUpGate> : <SignInView />;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
  waiting: { alignItems: 'center', gap: space.lg },
});
