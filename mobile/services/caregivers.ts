import type { Page, PublicCaregiver, Review } from '@nearpaw/domain';
import { api } from '@/lib/api';
import { pagePath } from '@/lib/paging';

const REVIEWS_PER_PAGE = 5;

const pathOf = (id: string): string => `/caregivers/${encodeURIComponent(id)}`;

export const readCaregiver = (id: string, signal: AbortSignal): Promise<PublicCaregiver> =>
  api.get(pathOf(id), { signal });

export function readReviews(
  id: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<Review>> {
  return api.get(pagePath(`${pathOf(id)}/reviews?limit=${REVIEWS_PER_PAGE}`, cursor), { signal });
}
