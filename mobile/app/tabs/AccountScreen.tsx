import type { ReactElement } from 'react';
import { AccountOverview } from '@/components/profile';

export function AccountScreen(): ReactElement {
  return <AccountOverview />;
}
