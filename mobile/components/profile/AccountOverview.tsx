import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Account } from '@nearpaw/domain';
import { NotificationToggles } from '@/components/notifications';
import { TabHeader } from '@/components/shell';
import { Avatar, Button, HeroCard, QueryView, RowCard, Screen, Section } from '@/components/ui';
import { roleLook, tints, tones } from '@/constants';
import { useAccount } from '@/hooks/useAccount';
import { useRole } from '@/hooks/useRole';
import { useRecoveryKey } from '@/hooks/useSession';
import { listText } from '@/lib/search';
import { CreditsSheet } from './CreditsSheet';
import { RecoveryKeySheet } from './RecoveryKeySheet';
import { RoleSection } from './RoleSection';
import { SignOutButton } from './SignOutButton';

function AccountCard({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const { displayName, avatarUrl, city, roles } = account;
  const held = listText(roles.map((role) => roleLook[role].label));
  return (
    <HeroCard
      title={displayName}
      subtitle={[held, city].filter(Boolean).join(' · ')}
      left={<Avatar name={displayName} uri={avatarUrl} size={64} ringed />}
    >
      <Button
        compact
        variant="secondary"
        icon="pencil-outline"
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </HeroCard>
  );
}

export function AccountOverview(): ReactElement {
  const navigation = useNavigation();
  const recoveryKey = useRecoveryKey();
  const [sheet, setSheet] = useState<'key' | 'credits'>();
  const close = (): void => setSheet(undefined);

  return (
    <Screen header={<TabHeader title="Profile" pill={roleLook[useRole()].label} />}>
      <QueryView query={useAccount()}>
        {(account) => (
          <>
            <AccountCard account={account} />
            <RoleSection held={account.roles} />
          </>
        )}
      </QueryView>
      <NotificationToggles />
      <Section title="Account">
        {recoveryKey && (
          <RowCard
            icon="lock-outline"
            tint={tints.purple}
            title="Recovery key"
            subtitle="Opens your account on another device"
            onPress={() => setSheet('key')}
          />
        )}
        <RowCard
          icon="earth"
          tint={tints.blue}
          title="Data credits"
          subtitle="Where places and maps come from"
          onPress={() => setSheet('credits')}
        />
        <RowCard
          icon="account-remove-outline"
          tint={tones.error}
          title="Delete account"
          subtitle="Erases your data for good"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      <SignOutButton />
      {recoveryKey && (
        <RecoveryKeySheet recoveryKey={recoveryKey} open={sheet === 'key'} onClose={close} />
      )}
      <CreditsSheet open={sheet === 'credits'} onClose={close} />
    </Screen>
  );
}
