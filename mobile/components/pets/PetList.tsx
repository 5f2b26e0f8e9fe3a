import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_WORDS, type SavedPet } from '@nearpaw/domain';
import { PetBadge } from '@/components/photos';
import { TabHeader } from '@/components/shell';
import { Button, Notice, QueryView, RowCard, Screen } from '@/components/ui';
import { space } from '@/constants';
import { useSavedPets } from '@/hooks/useSavedPets';

const summary = ({ type, weightKg, birthYear }: SavedPet): string =>
  [PET_WORDS[type].label, `${weightKg} kg`, birthYear && `born ${birthYear}`]
    .filter(Boolean)
    .join(' · ');

export function PetList(): ReactElement {
  const navigation = useNavigation();
  const query = useSavedPets();
  const add = { label: 'Add a pet', onPress: () => navigation.navigate('AddPet') };
  const count = query.data?.length;

  return (
    <Screen
      header={
        <TabHeader
          title="My Pets"
          pill={count ? `${count} ${count === 1 ? 'pet' : 'pets'}` : undefined}
        />
      }
    >
      <QueryView
        query={query}
        empty={
          <Notice
            icon="paw"
            title="No pets yet"
            message="Add each pet once, and search will show who can take them all."
            action={add}
          />
        }
      >
        {(pets) => (
          <>
            <View style={styles.rows}>
              {pets.map((pet) => (
                <RowCard
                  key={pet.id}
                  left={<PetBadge type={pet.type} photoUrl={pet.photoUrl} />}
                  title={pet.name}
                  subtitle={summary(pet)}
                  onPress={() => navigation.navigate('EditPet', { id: pet.id })}
                />
              ))}
            </View>
            <Button variant="secondary" icon="plus" {...add} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
