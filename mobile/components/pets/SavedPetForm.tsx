import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { SavedPet } from '@nearpaw/domain';
import { GradientHeader, Notice, QueryView, Screen } from '@/components/ui';
import { useSavedPets } from '@/hooks/useSavedPets';
import { PetForm } from './PetForm';

export function SavedPetForm({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const query = useSavedPets();
  const found = query.data?.find((pet) => pet.id === id);
  // Held, so that the form and its typed text outlast the pet leaving the list.
  const [held, hold] = useState<SavedPet>();
  if (found && found.id !== held?.id) hold(found);
  if (held?.id === id) return <PetForm key={id} pet={held} />;

  return (
    <Screen header={<GradientHeader title="Edit pet" onBack={navigation.goBack} />}>
      <QueryView query={query}>
        {() => (
          <Notice
            icon="paw"
            title="This pet isn’t here"
            message="It may have been deleted, or it belongs to another account."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
