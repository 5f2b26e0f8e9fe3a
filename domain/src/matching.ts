import type { PetKind } from './pets';

/** One animal of a household. Without a weight, any weight limit takes it. */
export interface Animal {
  type: PetKind;
  weightKg?: number;
}

export interface PetLimits {
  petTypes: PetKind[];
  maxWeightKg: number;
}

/** What an offer takes: the profile's limits, narrowed by its own where it has any. */
export function offerLimits(
  profile: PetLimits,
  offer: { petTypes?: PetKind[] | null; maxWeightKg?: number | null },
): PetLimits {
  return {
    petTypes: profile.petTypes.filter((type) => offer.petTypes?.includes(type) ?? true),
    maxWeightKg: Math.min(profile.maxWeightKg, offer.maxWeightKg ?? Infinity),
  };
}

export const takesAnimal = (limits: PetLimits, { type, weightKg = 0 }: Animal): boolean =>
  limits.petTypes.includes(type) && weightKg <= limits.maxWeightKg;

export const takesHousehold = (limits: PetLimits, household: Animal[]): boolean =>
  household.every((animal) => takesAnimal(limits, animal));
