import type { Page, PetInput, SavedPet } from '@nearpaw/domain';
import { api } from '@/lib/api';
import { pagePath } from '@/lib/paging';

/** Every page, since a search for "all my pets" must leave none out. */
export async function readPets(signal: AbortSignal): Promise<SavedPet[]> {
  const pets: SavedPet[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<SavedPet> = await api.get(pagePath('/pets?limit=100', cursor), { signal });
    pets.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pets;
}

export const addPet = (input: PetInput): Promise<SavedPet> => api.post('/pets', input);

export const changePet = (id: string, input: PetInput): Promise<SavedPet> =>
  api.patch(`/pets/${id}`, input);

export const removePet = (id: string): Promise<void> => api.delete(`/pets/${id}`);
