import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Listing, ListingInput } from '@nearpaw/domain';
import { readListing, writeListing } from '@/services/listing';

const LISTING_KEY = ['listing'];

/** The signed-in caregiver's own listing: null until its first save. */
export function useListing(): UseQueryResult<Listing | null> {
  return useQuery({ queryKey: LISTING_KEY, queryFn: ({ signal }) => readListing(signal) });
}

export function useSaveListing(): UseMutationResult<Listing, Error, ListingInput> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: writeListing,
    onSuccess: async (listing) => {
      await cache.cancelQueries({ queryKey: LISTING_KEY });
      cache.setQueryData(LISTING_KEY, listing);
      cache.removeQueries({ queryKey: ['caregiver', listing.userId] });
    },
  });
}
