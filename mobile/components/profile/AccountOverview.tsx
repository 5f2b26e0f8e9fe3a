import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { TabHeader } from '@/components/shell';
import {
  Avatar,
  Banner,
  Button,
  GroupHeading,
  HeroCard,
  QueryView,
  RowCard,
  Screen,
} from '@/components/ui';
import { palette, roleLook } from '@/constants';
import { useAccount } from '@/hooks/useAccount';
import { useRole, useSwitchRole } from '@/hooks/useRole';
import { useSignOut } from '@/hooks/useSession';

export function AccountOverview(): ReactElement {
  const account = useAccount();
  const role = useRole();
  const switchRole = useSwitchRole();
  const signOut = useSignOut();
  const other = role === 'owner' ? 'caregiver' : 'owner';
  const becoming = other === 'owner' ? 'Become an owner' : 'Become a caregiver';

  return (
    <Screen header={<TabHeader title="Profile" pill={roleLook[role].label} />}>
      <QueryView query={account}>
        {({ displayName, city, roles }) => (
          <>
            <HeroCard
              title={displayName}
              subtitle={[roles.map((held) => roleLook[held].label).join(' and '), city]
                .filter(Boolean)
                .join(' · ')}
              left={<Avatar name={displayName} size={64} ringed />}
            />
            <GroupHeading>Role</GroupHeading>
            <RowCard
              icon={roleLook[other].icon}
              title={roles.includes(other) ? `Switch to ${other}` : becoming}
              subtitle={roleLook[other].does}
              right={switchRole.isPending ? <ActivityIndicator color={palette.brand} /> : undefined}
              disabled={switchRole.isPending}
              onPress={() => switchRole.mutate(other)}
            />
            {switchRole.error && <Banner kind="error" message={switchRole.error.message} />}
          </>
        )}
      </QueryView>
      <GroupHeading>Account</GroupHeading>
      <Button
        variant="caution"
        icon="logout"
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}
