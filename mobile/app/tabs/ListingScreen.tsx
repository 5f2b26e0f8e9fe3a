import type { ReactElement } from 'react';
import { TabHeader } from '@/components/shell';
import { Notice, Screen } from '@/components/ui';

export function ListingScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Listing" />}>
      <Notice
        icon="storefront-outline"
        title="No listing yet"
        message="Your services, prices and area will show here."
      />
    </Screen>
  );
}
