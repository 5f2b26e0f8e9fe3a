import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { listingGaps, type Listing, type ListingGap, type ListingInput } from '@nearpaw/domain';
import { readListing, writeListing } from '@/services/listing';
import { usePayouts } from './usePayouts';
import { useSaveMutation } from './useSaveMutation';

const LISTING_KEY = ['listing'];

/** The signed-in caregiver's own listing: null until its first save. */
export function useListing(): UseQueryResult<Listing | null> {
  return useQuery({
    queryKey: LISTING_KEY,
    queryFn: ({ signal }) => readListing(signal),
    meta: { keep: true },
  });
}

/** What still keeps this listing out of search. */
export function useListingGaps(listing: Listing | null): ListingGap[] {
  // The Payouts tab learns of a finished set-up first.
  const payoutReady = usePayouts().data?.payoutReady ?? listing?.payoutReady ?? false;
  return listingGaps({ offers: [], published: false, ...listing, payoutReady });
}

export function useSaveListing(): UseMutationResult<Listing, Error, ListingInput> {
  return useSaveMutation(LISTING_KEY, writeListing, {
    after: ({ userId }, cache) => cache.removeQueries({ queryKey: ['caregiver', userId] }),
  });
}
