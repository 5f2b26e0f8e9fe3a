import type { BlockedDays, DayRange, Listing, ListingInput, Page } from '@nearpaw/domain';
import { api, RequestError } from '@/lib/api';

/** Null until the first save. */
export async function readListing(signal: AbortSignal): Promise<Listing | null> {
  try {
    return await api.get('/me/caregiver', { signal });
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return null;
    throw error;
  }
}

export const writeListing = (input: ListingInput): Promise<Listing> =>
  api.put('/me/caregiver', input);

/** One page holds them all, since a caregiver can have at most 100. */
export async function readBlockedDays(signal: AbortSignal): Promise<BlockedDays[]> {
  return (await api.get<Page<BlockedDays>>('/me/unavailability?limit=100', { signal })).items;
}

export const blockDays = (days: DayRange): Promise<BlockedDays> =>
  api.post('/me/unavailability', days);

export const unblockDays = (id: string): Promise<void> => api.delete(`/me/unavailability/${id}`);
