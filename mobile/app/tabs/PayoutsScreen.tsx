import type { ReactElement } from 'react';
import { TabHeader } from '@/components/shell';
import { Notice, Screen } from '@/components/ui';

export function PayoutsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Payouts" />}>
      <Notice
        icon="wallet-outline"
        title="No earnings yet"
        message="What you earn from completed bookings will show here."
      />
    </Screen>
  );
}
