import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_TYPES, PET_WORDS, type PetKind, type SavedPet } from '@nearpaw/domain';
import { Avatar, Tile } from '@/components/ui';
import { palette, petIcon, space } from '@/constants';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { serverUrl } from '@/lib/api';
import { toggleAnimalType, togglePet, type CareNeed } from '@/lib/search';
import { TileRow, tileSpeech } from './TileRow';

interface TileProps {
  chosen: boolean;
  edit: EditFilters;
}

const SavedPetTile = memo(function SavedPetTile({
  pet,
  chosen,
  edit,
}: TileProps & { pet: SavedPet }) {
  const icon = petIcon[pet.type];
  return (
    <Tile
      icon={icon}
      picture={
        <Avatar
          name={pet.name}
          uri={pet.photoUrl && serverUrl(pet.photoUrl)}
          icon={icon}
          size={32}
        />
      }
      label={pet.name}
      spoken={`${pet.name}, ${PET_WORDS[pet.type].label.toLowerCase()}, ${pet.weightKg} kg`}
      selected={chosen}
      onPress={() => edit((now) => togglePet(now, pet.id))}
    />
  );
});

function TypeTile(
  props: TileProps & { type: PetKind; count?: number; outdated: boolean },
): ReactNode {
  const { type, count, outdated, chosen, edit } = props;
  const { label, covers } = PET_WORDS[type];
  return (
    <Tile
      icon={petIcon[type]}
      label={label}
      spoken={tileSpeech(label, count, outdated)}
      hint={covers}
      count={count}
      countOutdated={outdated}
      selected={chosen}
      onPress={() => edit((now) => toggleAnimalType(now, type))}
    />
  );
}

interface Props extends Pick<CareNeed, 'petIds' | 'animals'> {
  pets: SavedPet[] | undefined;
  counts: Record<PetKind, number> | undefined;
  total: number | undefined;
  outdated: boolean;
  edit: EditFilters;
}

export function PetTiles(props: Props): ReactNode {
  const { pets = [], petIds, animals, counts, total, outdated, edit } = props;
  const petsChosen = pets.map(({ id }) => petIds.includes(id));
  const allChosen = petsChosen.every(Boolean);
  const hasType = (type: PetKind): boolean => animals.some((group) => group.type === type);
  const { label, covers = '' } = PET_WORDS.small_mammal;

  return (
    <TileRow
      title="Who"
      label="Who needs care"
      firstChosen={[...petsChosen, ...PET_TYPES.map(hasType)].indexOf(true)}
      note={
        hasType('small_mammal')
          ? { icon: petIcon.small_mammal, text: `${label}: ${covers.toLowerCase()}` }
          : undefined
      }
    >
      {pets.length > 1 && (
        <Tile
          icon="heart"
          label="All my pets"
          selected={allChosen}
          onPress={() =>
            edit((now) => ({ ...now, petIds: allChosen ? [] : pets.map(({ id }) => id) }))
          }
        />
      )}
      {pets.map((pet) => (
        <SavedPetTile key={pet.id} pet={pet} chosen={petIds.includes(pet.id)} edit={edit} />
      ))}
      {pets.length > 0 && <View style={styles.divider} />}
      {PET_TYPES.map((type) => (
        <TypeTile
          key={type}
          {...{ type, outdated, edit }}
          chosen={hasType(type)}
          count={hasType(type) ? total : counts?.[type]}
        />
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, marginVertical: space.md, backgroundColor: palette.outline, opacity: 0.4 },
});
