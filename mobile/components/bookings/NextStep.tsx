import type { ReactNode } from 'react';
import type { Booking } from '@nearpaw/domain';
import { Banner } from '@/components/ui';
import { zonedMomentText } from '@/lib/booking';

/** What a booking waits for: an answer, or a way round a failed payment. */
export function NextStep({ booking }: { booking: Booking }): ReactNode {
  const { status, dueAt, timeZone, role, other, timeline } = booking;
  const deadline = status === 'requested' && dueAt && zonedMomentText(dueAt, timeZone);

  if (booking.paymentFailed) {
    const wayOut =
      role === 'owner'
        ? 'To use another card, cancel this request and book again.'
        : `${other.displayName} has been told. You can try again until ${deadline}, or decline.`;
    const message = `${timeline.at(-1)?.message} ${deadline ? wayOut : 'The booking stays as it was.'}`;
    return <Banner kind="error" title="The payment failed" message={message} />;
  }
  if (!deadline) return null;
  return role === 'owner' ? (
    <Banner
      kind="success"
      title="Request sent"
      message={`${other.displayName} has until ${deadline} to answer.`}
    />
  ) : (
    <Banner kind="warning" message={`Answer by ${deadline}, or this request expires.`} />
  );
}
