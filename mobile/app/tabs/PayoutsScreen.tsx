import type { ReactElement } from 'react';
import { PayoutsView } from '@/components/payouts';

export function PayoutsScreen(): ReactElement {
  return <PayoutsView />;
}
