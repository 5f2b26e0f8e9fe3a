import { MAX_HOUSEHOLD, type Animal, type PetKind, type SavedPet } from '@nearpaw/domain';
import type { AnimalGroup, CareNeed } from './filters';

export interface HouseholdMember extends Animal {
  /** Set for one of the owner's saved pets. */
  pet?: SavedPet;
}

/** Saved pets first, at today's weight; one that was deleted drops out. */
export function householdOf({ petIds, animals }: CareNeed, pets: SavedPet[]): HouseholdMember[] {
  return [
    ...pets
      .filter(({ id }) => petIds.includes(id))
      .map((pet) => ({ type: pet.type, weightKg: pet.weightKg, pet })),
    ...ungroupAnimals(animals),
  ];
}

export const ungroupAnimals = (groups: AnimalGroup[]): Animal[] =>
  groups.flatMap(({ count, ...animal }) => Array.from({ length: count }, () => animal));

export function groupAnimals(animals: Animal[]): AnimalGroup[] {
  const groups = new Map<PetKind, AnimalGroup>();
  for (const { type, weightKg = 0 } of animals) {
    const group = groups.get(type);
    groups.set(type, {
      type,
      weightKg: Math.max(weightKg, group?.weightKg ?? 0) || undefined,
      count: Math.min(MAX_HOUSEHOLD, (group?.count ?? 0) + 1),
    });
  }
  return [...groups.values()];
}

export function togglePet<T extends CareNeed>(need: T, id: string): T {
  const others = need.petIds.filter((chosen) => chosen !== id);
  return { ...need, petIds: others.length < need.petIds.length ? others : [...others, id] };
}

export function toggleAnimalType<T extends CareNeed>(need: T, type: PetKind): T {
  const others = need.animals.filter((group) => group.type !== type);
  const wasChosen = others.length < need.animals.length;
  return { ...need, animals: wasChosen ? others : [...others, { type, count: 1 }] };
}

export function editAnimalGroup<T extends CareNeed>(
  need: T,
  type: PetKind,
  change: Partial<Omit<AnimalGroup, 'type'>>,
): T {
  const animals = need.animals
    .map((group) => (group.type === type ? { ...group, ...change } : group))
    .filter(({ count }) => count > 0);
  return { ...need, animals };
}
