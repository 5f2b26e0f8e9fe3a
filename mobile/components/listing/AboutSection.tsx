import type { ReactElement } from 'react';
import { Card, Field, GroupHeading } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';

/** What owners read on the profile. Its card is also the place for the listing's photos. */
export function AboutSection({ form }: { form: ListingForm }): ReactElement {
  const { values, errors } = form;
  return (
    <Anchor name="experienceYears">
      <GroupHeading>About you</GroupHeading>
      <Card style={{ gap: space.md }}>
        <Field
          label="Years of experience"
          hint="Enter 0 if you’re just starting."
          inputMode="numeric"
          value={values.experienceYears}
          error={errors.experienceYears}
          onChangeText={(experienceYears) => form.edit({ experienceYears })}
        />
        <Anchor name="bio">
          <Field
            label="Bio (optional)"
            placeholder="Your home, your routine and the pets you’ve cared for"
            hint="Every owner can read this, so leave out your address."
            multiline
            value={values.bio}
            error={errors.bio}
            onChangeText={(bio) => form.edit({ bio })}
          />
        </Anchor>
      </Card>
    </Anchor>
  );
}
