import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PetInput, SavedPet } from '@nearpaw/domain';
import { addPet, changePet, readPets, removePet } from '@/services/pets';

const PETS_KEY = ['pets'];
const STALE_MS = 60_000;

/** Shows a write's result at once. The refetch replaces any read that began before the write. */
function showChange(cache: QueryClient, change: (pets: SavedPet[]) => SavedPet[]): void {
  cache.setQueryData<SavedPet[]>(PETS_KEY, (pets) => pets && change(pets));
  void cache.invalidateQueries({ queryKey: PETS_KEY });
}

/** All of the signed-in user's pets. */
export function useSavedPets(): UseQueryResult<SavedPet[]> {
  return useQuery({
    queryKey: PETS_KEY,
    queryFn: ({ signal }) => readPets(signal),
    meta: { keep: true },
    staleTime: STALE_MS,
  });
}

/** Changes the pet with this id, or adds one. */
export function useSavePet(id?: string): UseMutationResult<SavedPet, Error, PetInput> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (input: PetInput) => (id ? changePet(id, input) : addPet(input)),
    onSuccess: (saved) =>
      showChange(cache, (pets) =>
        pets.some((pet) => pet.id === saved.id)
          ? pets.map((pet) => (pet.id === saved.id ? saved : pet))
          : [...pets, saved],
      ),
  });
}

export function useRemovePet(): UseMutationResult<unknown, Error, string> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: removePet,
    onSuccess: (_, id) => showChange(cache, (pets) => pets.filter((pet) => pet.id !== id)),
  });
}
