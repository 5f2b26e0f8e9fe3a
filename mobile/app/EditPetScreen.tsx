import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SavedPetForm } from '@/components/pets';
import type { StackRoutes } from '@/lib/routes';

type Props = NativeStackScreenProps<StackRoutes, 'EditPet'>;

export function EditPetScreen({ route }: Props): ReactElement {
  return <SavedPetForm id={route.params.id} />;
}
