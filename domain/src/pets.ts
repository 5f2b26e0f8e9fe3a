import { z } from 'zod';
import { photoUrlField, textField, wholeNumberField } from './fields';
import { weightField } from './weight';

export const PET_TYPES = ['dog', 'cat', 'bird', 'small_mammal', 'reptile', 'other'] as const;
export type PetKind = (typeof PET_TYPES)[number];

export const PET_WORDS: Record<PetKind, { label: string; plural: string; covers?: string }> = {
  dog: { label: 'Dog', plural: 'Dogs' },
  cat: { label: 'Cat', plural: 'Cats' },
  bird: { label: 'Bird', plural: 'Birds' },
  small_mammal: {
    label: 'Small pet',
    plural: 'Small pets',
    covers: 'Rabbits, guinea pigs and hamsters',
  },
  reptile: { label: 'Reptile', plural: 'Reptiles' },
  other: { label: 'Other', plural: 'Other pets' },
};

/** The most animals in one search or booking. */
export const MAX_HOUSEHOLD = 20;

export const petKindField = z.enum(PET_TYPES, `Pet type must be one of ${PET_TYPES.join(', ')}.`);

export const petInput = z.object({
  name: textField('Name', 40, 1),
  type: petKindField,
  weightKg: weightField,
  birthYear: wholeNumberField('Birth year', 1900, 2199).nullish(),
  photoUrl: photoUrlField.nullish(),
  careNotes: textField('Care notes', 1000).optional(),
});
export type PetInput = z.output<typeof petInput>;

export const petReply = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  type: petKindField,
  weightKg: z.number(),
  birthYear: z.number().nullable(),
  photoUrl: z.string().nullable(),
  careNotes: z.string(),
});
export type SavedPet = z.output<typeof petReply>;
