import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PET_WORDS, SERVICES, animalText, takesAnimal } from '@nearpaw/domain';
import type { PublicOffer, SavedPet } from '@nearpaw/domain';
import { PetBadge } from '@/components/photos';
import { Button, FieldFrame } from '@/components/ui';
import { space } from '@/constants';
import type { RequestForm } from '@/hooks/useRequestForm';
import { animalNoun } from '@/lib/search';
import { BADGE_SIZE, ChoiceRow } from './ChoiceRow';

function refusalOf(offer: PublicOffer, { type, weightKg }: SavedPet): string | undefined {
  if (takesAnimal(offer, { type, weightKg })) return undefined;
  const service = SERVICES[offer.kind].label.toLowerCase();
  return offer.petTypes.includes(type)
    ? `${weightKg} kg is over the ${offer.maxWeightKg} kg limit for ${service}`
    : `No ${animalNoun(type)}s for ${service}`;
}

export function PetChoices({ pets, form }: { pets: SavedPet[]; form: RequestForm }): ReactElement {
  const navigation = useNavigation();
  const [missing] = form.unsaved;
  const noun = missing && missing.type !== 'other' ? animalNoun(missing.type) : 'pet';
  const isFirst = !pets.some(({ type }) => type === missing?.type);
  return (
    <FieldFrame
      label="Pets"
      hideLabel
      error={form.errors.pets}
      hint={missing && `Save the ${noun} from your search to include them in this booking.`}
      style={{ gap: space.sm }}
    >
      {pets.map((pet) => {
        const refusal = refusalOf(form.offer, pet);
        const selected = form.chosenPets.includes(pet);
        return (
          <ChoiceRow
            key={pet.id}
            role="checkbox"
            icon={<PetBadge type={pet.type} photoUrl={pet.photoUrl} size={BADGE_SIZE} />}
            title={pet.name}
            line={refusal ?? `${PET_WORDS[pet.type].label} · ${pet.weightKg} kg`}
            warns={Boolean(refusal)}
            selected={selected}
            barred={Boolean(refusal) && !selected}
            onPress={() => form.togglePet(pet.id)}
          />
        );
      })}
      <Button
        compact
        variant={missing || pets.length === 0 ? 'secondary' : 'quiet'}
        icon="plus"
        label={missing ? `Add ${isFirst ? 'your' : 'another'} ${noun}` : 'Add a pet'}
        onPress={() => navigation.navigate('AddPet', missing && { animals: animalText(missing) })}
      />
    </FieldFrame>
  );
}
