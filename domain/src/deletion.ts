import { z } from 'zod';
import { bookingSummaryReply, type BookedPet } from './bookings';

/** What deleting the account would do now. */
export const deletionOutlookReply = z.object({
  /** Why it would be refused, or null if it would go ahead. */
  reason: z.string().nullable(),
  /** The first few of the accepted and in-progress bookings, soonest first. */
  blockedBy: z.array(bookingSummaryReply),
  /** How many open requests it would cancel, by the caller's side in them. */
  requests: z.object({ owner: z.number(), caregiver: z.number() }),
});
export type DeletionOutlook = z.output<typeof deletionOutlookReply>;

export const deletionReply = z.object({ deletionRequestedAt: z.string() });

/** What stands for each pet in the bookings of an owner who has deleted their account. No real pet is nameless. */
export const ERASED_PET: Omit<BookedPet, 'id'> = {
  name: '',
  type: 'other',
  weightKg: 0,
  birthYear: null,
};
