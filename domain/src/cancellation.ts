import type { Role } from './accounts';
import { HOUR_MS } from './wallClock';

/** An owner who cancels this close to the start, or closer, gets half of the subtotal back. */
export const LATE_CANCELLATION_MS = 48 * HOUR_MS;

/** Who ends up with a booking's money. The three always add up to its total. */
export interface Shares {
  refundCents: number;
  caregiverCents: number;
  platformCents: number;
}

/** How the money of an accepted booking divides when one side cancels. A half cent is the owner's. */
export function cancellationShares(
  booking: { startAt: Date; subtotalCents: number; feeCents: number },
  by: Role,
  now: Date,
): Shares {
  const { startAt, subtotalCents, feeCents } = booking;
  if (by === 'caregiver' || startAt.getTime() - now.getTime() > LATE_CANCELLATION_MS) {
    return { refundCents: subtotalCents + feeCents, caregiverCents: 0, platformCents: 0 };
  }
  const refundCents = Math.ceil(subtotalCents / 2);
  return { refundCents, caregiverCents: subtotalCents - refundCents, platformCents: feeCents };
}
