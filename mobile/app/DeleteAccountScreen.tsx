import type { ReactElement } from 'react';
import { DeletionView } from '@/components/profile';

export function DeleteAccountScreen(): ReactElement {
  return <DeletionView />;
}
