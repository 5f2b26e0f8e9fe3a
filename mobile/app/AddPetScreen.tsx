import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PetForm } from '@/components/pets';
import type { StackRoutes } from '@/lib/routes';
import { careNeedFromParams } from '@/lib/search';

type Props = NativeStackScreenProps<StackRoutes, 'AddPet'>;

export function AddPetScreen({ route }: Props): ReactElement {
  return <PetForm searched={careNeedFromParams(route.params).animals[0]} />;
}
