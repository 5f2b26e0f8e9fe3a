import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Role } from '@nearpaw/domain';
import { Banner, RowCard, Section } from '@/components/ui';
import { palette, roleLook } from '@/constants';
import { useRole, useSwitchRole } from '@/hooks/useRole';

const BECOMING = { owner: 'Become an owner', caregiver: 'Become a caregiver' };

/** Switching to a role that is held already needs no server. */
export function RoleSection({ held }: { held: Role[] }): ReactElement {
  const other = useRole() === 'owner' ? 'caregiver' : 'owner';
  const switchRole = useSwitchRole();
  const isNew = !held.includes(other);
  return (
    <Section title="Role">
      <RowCard
        icon={roleLook[other].icon}
        title={isNew ? BECOMING[other] : `Switch to ${other}`}
        subtitle={roleLook[other].does}
        right={switchRole.isPending ? <ActivityIndicator color={palette.brand} /> : undefined}
        disabled={switchRole.isPending}
        needsConnection={isNew}
        onPress={() => switchRole.mutate(other)}
      />
      {switchRole.error && <Banner kind="error" message={switchRole.error.message} />}
    </Section>
  );
}
