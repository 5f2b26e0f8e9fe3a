import type { ReactElement } from 'react';
import { PET_TYPES, PET_WORDS } from '@nearpaw/domain';
import { Card, GroupHeading } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';
import { PetKindChips } from './PetKindChips';
import { WeightLimit } from './WeightLimit';

const { plural, covers = '' } = PET_WORDS.small_mammal;

export function PetsSection({ form }: { form: ListingForm }): ReactElement {
  const { values, errors } = form;
  return (
    <Anchor name="petTypes">
      <GroupHeading>Pets</GroupHeading>
      <Card style={{ gap: space.md }}>
        <PetKindChips
          label="Pets you take"
          hint={`${plural} are ${covers.toLowerCase()}.`}
          options={PET_TYPES}
          value={values.petTypes}
          error={errors.petTypes}
          onChange={(petTypes) => form.edit({ petTypes })}
        />
        <Anchor name="maxWeightKg">
          <WeightLimit
            label="Heaviest pet you take"
            value={values.maxWeightKg}
            error={errors.maxWeightKg}
            onChangeText={(maxWeightKg) => form.edit({ maxWeightKg })}
          />
        </Anchor>
      </Card>
    </Anchor>
  );
}
