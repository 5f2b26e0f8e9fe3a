import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HOUSEHOLD, PET_TYPES, PET_WORDS, readWeightKg, type PetKind } from '@nearpaw/domain';
import { PetBadge } from '@/components/photos/PetBadge';
import { Card, Chip, Field, GroupHeading, RowCard, Stepper, Txt } from '@/components/ui';
import { petIcon, space } from '@/constants';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { editAnimalGroup, toggleAnimalType } from '@/lib/search';
import type { AnimalGroup, HouseholdMember } from '@/lib/search';

export type TypedWeights = Partial<Record<PetKind, string>>;

interface Shared {
  typed: TypedWeights;
  /** True once the owner has tried to leave with a weight that can't be read. */
  checked: boolean;
  onType: (type: PetKind, text: string | undefined) => void;
  edit: EditFilters;
}

function GroupCard(props: Shared & { group: AnimalGroup; room: number }): ReactNode {
  const { group, room, typed, checked, onType, edit } = props;
  const { type, count } = group;
  const { label, plural, covers } = PET_WORDS[type];
  const [left, setLeft] = useState(false);
  const text = typed[type] ?? group.weightKg?.toString() ?? '';
  const weight = readWeightKg(text);

  const changeWeight = (next: string): void => {
    const read = readWeightKg(next);
    onType(type, next);
    edit((now) => editAnimalGroup(now, type, { weightKg: read.ok ? read.value : undefined }));
  };
  const changeCount = (next: number): void => {
    if (next === 0) onType(type, undefined);
    edit((now) => editAnimalGroup(now, type, { count: next }));
  };

  return (
    <Card>
      <Stepper label={plural} value={count} min={0} max={count + room} onChange={changeCount} />
      {covers && (
        <Txt variant="small" color="muted">
          {covers}
        </Txt>
      )}
      <Field
        label={count > 1 ? `${plural}: weight of the heaviest` : `${label} weight`}
        placeholder="Any weight"
        inputMode="decimal"
        maxLength={12}
        right="kg"
        value={text}
        // Not while typing: "0" is on the way to "0.5".
        error={(left || checked) && text.trim() && !weight.ok ? weight.message : undefined}
        onChangeText={changeWeight}
        onBlur={() => setLeft(true)}
      />
    </Card>
  );
}

export function PetsPane(
  props: Shared & { household: HouseholdMember[]; animals: AnimalGroup[] },
): ReactNode {
  const { household, animals, ...shared } = props;
  const room = Math.max(0, MAX_HOUSEHOLD - household.length);
  const addable = PET_TYPES.filter((type) => !animals.some((group) => group.type === type));
  return (
    <>
      {household.map(
        ({ pet }) =>
          pet && (
            <RowCard
              key={pet.id}
              left={<PetBadge type={pet.type} photoUrl={pet.photoUrl} />}
              title={pet.name}
              subtitle={`${pet.weightKg} kg, from My Pets`}
            />
          ),
      )}
      {animals.map((group) => (
        <GroupCard key={group.type} {...shared} group={group} room={room} />
      ))}
      {addable.length > 0 && room > 0 && (
        <View style={styles.add}>
          <GroupHeading>{household.length > 0 ? 'Add another' : 'Choose a pet'}</GroupHeading>
          <View style={styles.chips}>
            {addable.map((type) => (
              <Chip
                key={type}
                icon={petIcon[type]}
                label={PET_WORDS[type].label}
                spoken={`Add ${PET_WORDS[type].label.toLowerCase()}`}
                onPress={() => shared.edit((now) => toggleAnimalType(now, type))}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
