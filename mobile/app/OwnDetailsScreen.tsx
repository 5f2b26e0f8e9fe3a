import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/profile';

export function OwnDetailsScreen(): ReactElement {
  return <ProfileForm />;
}
