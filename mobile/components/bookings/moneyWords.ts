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
