import type { ReactElement } from 'react';
import { PetForm } from '@/components/pets';

export function AddPetScreen(): ReactElement {
  return <PetForm />;
}
