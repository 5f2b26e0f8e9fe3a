import type { ReactElement } from 'react';
import { PetList } from '@/components/pets';

export function PetsScreen(): ReactElement {
  return <PetList />;
}
