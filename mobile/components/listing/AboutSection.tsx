import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '@/components/photos';
import { Card, Field, GroupHeading } from '@/components/ui';
import { space } from '@/constants';
import type { ListingForm } from '@/hooks/useListingForm';
import { Anchor } from './anchors';

/** What owners read on the profile. */
export function AboutSection({ form }: { form: ListingForm }): ReactElement {
  const { values, errors } = form;
  return (
    <View style={{ gap: space.sm }}>
      <GroupHeading>About you</GroupHeading>
      <Card style={{ gap: space.md }}>
        <PhotoStrip
          urls={values.photoUrls}
          onChange={(photoUrls) => form.edit({ photoUrls })}
          uploads={form.uploads}
        />
        <Anchor name="experienceYears">
          <Field
            label="Years of experience"
            hint="Enter 0 if you’re just starting."
            inputMode="numeric"
            value={values.experienceYears}
            error={errors.experienceYears}
            onChangeText={(experienceYears) => form.edit({ experienceYears })}
          />
        </Anchor>
        <Anchor name="bio">
          <Field
            label="Bio (optional)"
            placeholder="Your home, routine and experience"
            hint="Every owner can read this, so leave out your address."
            multiline
            value={values.bio}
            error={errors.bio}
            onChangeText={(bio) => form.edit({ bio })}
          />
        </Anchor>
      </Card>
    </View>
  );
}
