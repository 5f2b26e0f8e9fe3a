import { LATE_CANCELLATION_MS } from '@nearpaw/domain';
import type { PublicCaregiver, Quote, ServiceKind } from '@nearpaw/domain';

/** The body of `POST /bookings`. */
export interface BookingWish {
  serviceOfferId: string;
  petIds: string[];
  startAt: string;
  endAt: string;
  visits?: number;
  note: string;
}

export type Draft = Quote & { id: string; alreadyAsked?: boolean };

/** A draft with all that is needed to show it, pay for it, or make it again once it has lapsed. */
export interface Checkout {
  wish: BookingWish;
  service: ServiceKind;
  draft: Draft;
  /** Set from the moment that a payment is sent until its outcome is known. */
  unsettledMethod?: string;
}

export const canBook = ({ id, bookable }: PublicCaregiver, accountId?: string): boolean =>
  bookable && id !== accountId;

/** The cancellation rule as it applies to a stay that starts then. */
export function cancellationTerms(startAt: Date, now: Date): string {
  return startAt.getTime() - now.getTime() > LATE_CANCELLATION_MS
    ? 'Full refund if you cancel over 48 hours before the start. After that you get half of the price back, and the fee is kept.'
    : 'This starts within 48 hours: if you cancel once it’s accepted, you get half of the price back, and the fee is kept.';
}
