import type { ReactElement } from 'react';
import { TabHeader } from '@/components/shell';
import { Notice, Screen } from '@/components/ui';

export function BookingsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Bookings" />}>
      <Notice
        icon="calendar-check-outline"
        title="No bookings yet"
        message="Requests and upcoming care will show here."
      />
    </Screen>
  );
}
