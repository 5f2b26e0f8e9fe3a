import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { accountInput } from '@nearpaw/domain';
import { CITY_FIELD, NAME_FIELD } from '@/components/auth';
import { PhotoPicker, savingWithPhoto } from '@/components/photos';
import { useDiscardGuard } from '@/components/shell';
import { Banner, Button, Card, Field, GradientHeader, Screen } from '@/components/ui';
import { space } from '@/constants';
import { useAccount, useChangeAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import type { UploadStatus } from '@/hooks/usePhotoUploads';

export function ProfileForm(): ReactElement {
  const navigation = useNavigation();
  const { displayName = '', city = '', avatarUrl = null } = useAccount().data ?? {};
  const form = useForm(accountInput, { displayName, city, avatarUrl });
  const [upload, setUpload] = useState<UploadStatus>('idle');
  const change = useChangeAccount();
  const release = useDiscardGuard(form.dirty || upload !== 'idle');

  const finish = (): void => {
    release();
    navigation.goBack();
  };
  const submit = (): void => form.submit((input) => change.mutate(input, { onSuccess: finish }));

  return (
    <Screen
      header={<GradientHeader title="Edit profile" onBack={navigation.goBack} />}
      footer={
        <>
          {change.error && <Banner kind="error" message={change.error.message} />}
          <Button
            label="Save"
            needsConnection
            busy={change.isPending}
            onPress={submit}
            {...savingWithPhoto(upload)}
          />
        </>
      }
    >
      <Card style={{ gap: space.md }}>
        <PhotoPicker
          value={form.values.avatarUrl}
          onChange={(url) => form.set('avatarUrl', url)}
          onStatus={setUpload}
        />
        <Field {...NAME_FIELD} {...form.field('displayName')} />
        <Field {...CITY_FIELD} {...form.field('city')} />
      </Card>
    </Screen>
  );
}
