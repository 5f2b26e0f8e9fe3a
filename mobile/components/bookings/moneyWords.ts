import { moneyText, type Booking, type BookingSummary } from '@nearpaw/domain';

/** The amount that matters to the viewer. A booking that fell through has none. */
export function amountOf(booking: BookingSummary): { amount: string; caption: string } | undefined {
  const { role, status, currency } = booking;
  if (status === 'declined' || status === 'expired' || status === 'cancelled') return undefined;
  if (role === 'owner')
    return { amount: moneyText(booking.totalCents, currency), caption: 'total' };
  const caption = status === 'completed' ? 'earned' : 'you earn';
  return { amount: moneyText(booking.subtotalCents, currency), caption };
}

/** Where the money is now, by the ledger. */
export function moneyNote({ role, status, money, currency, other }: Booking): string {
  const text = (cents: number): string => moneyText(cents, currency);
  if (role === 'caregiver') {
    if (status === 'requested') return 'The owner’s card is charged when you accept.';
    if (status === 'accepted' || status === 'in_progress') {
      return 'The owner has paid. It is yours once the booking is completed.';
    }
    return money.caregiverCents > 0
      ? `You earned ${text(money.caregiverCents)}.`
      : 'Nothing is earned from this booking.';
  }
  if (status === 'requested') {
    return `Held on your card, and charged only if ${other.displayName} accepts.`;
  }
  if (money.capturedCents === 0) return 'You weren’t charged.';
  const refund = money.refundedCents > 0 ? `, and ${text(money.refundedCents)} was refunded` : '';
  return `You paid ${text(money.capturedCents)}${refund}.`;
}

/** What cancelling now does with the money. */
export function cancelNote(booking: Booking, refundCents: number): string {
  const { role, status, currency, totalCents, other } = booking;
  const refund = moneyText(refundCents, currency);
  if (status === 'requested') {
    return `The ${refund} hold on your card is released, and you aren’t charged.`;
  }
  if (role === 'caregiver') {
    return `${other.displayName} gets a full refund of ${refund}, and you earn nothing.`;
  }
  return refundCents === totalCents
    ? `You get a full refund of ${refund}.`
    : `You get a refund of ${refund}. The booking starts within 48 hours, so the service fee and half of the price aren’t refunded.`;
}

/** The viewer's sum after a change, and how far that is from the present one. */
export function changeNote(
  booking: Booking,
  next: { subtotalCents: number; totalCents: number },
): string {
  const isOwner = booking.role === 'owner';
  const sum = isOwner ? 'totalCents' : 'subtotalCents';
  const difference = next[sum] - booking[sum];
  const gap = moneyText(Math.abs(difference), booking.currency);
  const shift = difference === 0 ? 'the same as now' : `${gap} ${difference > 0 ? 'more' : 'less'}`;
  return `${isOwner ? 'New total' : 'Your new price'}: ${moneyText(next[sum], booking.currency)} (${shift})`;
}
