import type { SavedPet } from '@nearpaw/domain';
import type { AnimalGroup, CareNeed } from '@/lib/search';

export interface PetSuggestion {
  petIds: string[];
  /** Searched animals that the owner has too few saved pets for. */
  unsaved: AnimalGroup[];
}

/** The saved pets that a search stood for, wherever there is no doubt about which. */
export function suggestPets({ petIds, animals }: CareNeed, pets: SavedPet[]): PetSuggestion {
  const named = pets.filter(({ id }) => petIds.includes(id));
  const isOnlyChoice = pets.length === 1 && animals.length === 0;
  const chosen = isOnlyChoice ? [...pets] : [...named];
  const unsaved: AnimalGroup[] = [];
  for (const group of animals) {
    const alike = pets.filter((pet) => pet.type === group.type && !named.includes(pet));
    if (alike.length <= group.count) chosen.push(...alike);
    if (alike.length < group.count) unsaved.push({ ...group, count: group.count - alike.length });
  }
  return { petIds: chosen.map(({ id }) => id), unsaved };
}
