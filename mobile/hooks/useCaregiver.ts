import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PublicCaregiver, Review } from '@nearpaw/domain';
import { BY_CURSOR, itemsIn } from '@/lib/paging';
import { readCaregiver, readReviews } from '@/services/caregivers';

/** Asked for again on each opening, so that its prices are never older than the search's. */
export function useCaregiver(id: string): UseQueryResult<PublicCaregiver> {
  return useQuery({
    queryKey: ['caregiver', id],
    queryFn: ({ signal }) => readCaregiver(id, signal),
    meta: { keep: true },
  });
}

export function useCaregiverReviews(id: string): UseInfiniteQueryResult<Review[]> {
  return useInfiniteQuery({
    queryKey: ['caregiver', id, 'reviews'],
    queryFn: ({ pageParam, signal }) => readReviews(id, pageParam, signal),
    meta: { keep: true },
    ...BY_CURSOR,
    select: itemsIn,
  });
}
