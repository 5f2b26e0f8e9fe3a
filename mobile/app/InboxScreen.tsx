import type { ReactElement } from 'react';
import { InboxView } from '@/components/notifications';

export function InboxScreen(): ReactElement {
  return <InboxView />;
}
