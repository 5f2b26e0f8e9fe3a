import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { petInput, type Animal, type SavedPet } from '@nearpaw/domain';
import { PhotoPicker, savingWithPhoto } from '@/components/photos';
import { useDiscardGuard } from '@/components/shell';
import { Banner, Button, Card, Field, GradientHeader, Screen, useConfirm } from '@/components/ui';
import { petIcon, space } from '@/constants';
import { useForm } from '@/hooks/useForm';
import type { UploadStatus } from '@/hooks/usePhotoUploads';
import { useRemovePet, useSavePet } from '@/hooks/useSavedPets';
import { PetKindPicker } from './PetKindPicker';

const typedPet = petInput.extend({
  birthYear: z.preprocess((text: string) => text.trim() || null, petInput.shape.birthYear),
});

/** Edits this pet, or adds one, which may start from an animal that was searched for. */
export function PetForm({ pet, searched }: { pet?: SavedPet; searched?: Animal }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const save = useSavePet(pet?.id);
  const remove = useRemovePet();
  const form = useForm(typedPet, {
    name: pet?.name ?? '',
    type: (pet ?? searched)?.type ?? 'dog',
    weightKg: String((pet ?? searched)?.weightKg ?? ''),
    birthYear: String(pet?.birthYear ?? ''),
    photoUrl: pet?.photoUrl ?? null,
    careNotes: pet?.careNotes ?? '',
  });
  const [upload, setUpload] = useState<UploadStatus>('idle');
  const release = useDiscardGuard(form.dirty || upload !== 'idle');
  const problem = save.error ?? remove.error;

  const finish = (): void => {
    release();
    navigation.goBack();
  };

  const submit = (): void =>
    form.submit((input) => {
      remove.reset();
      save.mutate(input, { onSuccess: finish });
    });

  const askToRemove = async ({ id, name }: SavedPet): Promise<void> => {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'Their details and care notes will be removed for good.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    save.reset();
    remove.mutate(id, { onSuccess: finish });
  };

  return (
    <Screen
      header={
        <GradientHeader title={pet ? `Edit ${pet.name}` : 'Add a pet'} onBack={navigation.goBack} />
      }
      offlineNote="Saving needs a connection. Your typing is kept."
      footer={
        <>
          {problem && <Banner kind="error" message={problem.message} />}
          <Button
            label="Save"
            busy={save.isPending}
            needsConnection
            disabled={remove.isPending}
            onPress={submit}
            {...savingWithPhoto(upload)}
          />
        </>
      }
    >
      <Card style={{ gap: space.md }}>
        <PhotoPicker
          icon={petIcon[form.values.type]}
          value={form.values.photoUrl}
          onChange={(url) => form.set('photoUrl', url)}
          onStatus={setUpload}
        />
        <Field label="Name" autoCapitalize="words" autoComplete="off" {...form.field('name')} />
        <PetKindPicker value={form.values.type} onChange={(type) => form.set('type', type)} />
        <Field
          label="Weight"
          hint="Search shows only caregivers who take this weight."
          inputMode="decimal"
          // Someone who types "10 lb" has named the unit already.
          right={/[a-z]/i.test(form.values.weightKg) ? undefined : 'kg'}
          {...form.field('weightKg')}
        />
        <Field label="Birth year (optional)" inputMode="numeric" {...form.field('birthYear')} />
        <Field
          label="Care notes (optional)"
          placeholder="Food, medicine, habits"
          hint="A caregiver sees these only while a booking is open."
          multiline
          {...form.field('careNotes')}
        />
      </Card>
      {pet && (
        <Button
          variant="caution"
          icon="trash-can-outline"
          label="Delete pet"
          busy={remove.isPending}
          needsConnection
          disabled={save.isPending}
          onPress={() => void askToRemove(pet)}
        />
      )}
    </Screen>
  );
}
