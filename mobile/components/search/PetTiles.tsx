import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PET_TYPES, PET_WORDS, type PetKind, type SavedPet } from '@nearpaw/domain';
import { Avatar, Tile } from '@/components/ui';
import { palette, petIcon, space } from '@/constants';
import type { FilterTap } from '@/hooks/useFilterTap';
import { toggleAnimalType, togglePet, type CareNeed } from '@/lib/search';
import { TileRow, tileSpeech } from './TileRow';

interface TileProps {
  chosen: boolean;
  tapFor: FilterTap;
}

const SavedPetTile = memo(function SavedPetTile({
  pet,
  chosen,
  tapFor,
}: TileProps & { pet: SavedPet }) {
  const icon = petIcon[pet.type];
  return (
    <Tile
      icon={icon}
      picture={<Avatar name={pet.name} uri={pet.photoUrl} icon={icon} size={32} />}
      label={pet.name}
      spoken={`${pet.name}, ${PET_WORDS[pet.type].label.toLowerCase()}, ${pet.weightKg} kg`}
      selected={chosen}
      {...tapFor((now) => togglePet(now, pet.id))}
      style={styles.named}
    />
  );
});

const TypeTile = memo(function TypeTile(
  props: TileProps & { type: PetKind; count?: number; outdated: boolean },
) {
  const { type, count, outdated, chosen, tapFor } = props;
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
      {...tapFor((now) => toggleAnimalType(now, type))}
    />
  );
});

interface Props extends Pick<CareNeed, 'petIds' | 'animals'> {
  pets: SavedPet[] | undefined;
  counts: Record<PetKind, number> | undefined;
  outdated: boolean;
  tapFor: FilterTap;
}

export function PetTiles(props: Props): ReactNode {
  const { pets = [], petIds, animals, counts, outdated, tapFor } = props;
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
          {...tapFor((now) => ({ ...now, petIds: allChosen ? [] : pets.map(({ id }) => id) }))}
        />
      )}
      {pets.map((pet) => (
        <SavedPetTile key={pet.id} pet={pet} chosen={petIds.includes(pet.id)} tapFor={tapFor} />
      ))}
      {pets.length > 0 && <View style={styles.divider} />}
      {PET_TYPES.map((type) => (
        <TypeTile
          key={type}
          {...{ type, outdated, tapFor }}
          chosen={hasType(type)}
          count={counts?.[type]}
        />
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  // A long name would push the other pets out of view.
  named: { maxWidth: 112 },
  divider: { width: 1, marginVertical: space.md, backgroundColor: palette.outline, opacity: 0.4 },
});
