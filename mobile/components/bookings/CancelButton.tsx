import type { ReactElement } from 'react';
import type { Booking } from '@nearpaw/domain';
import { Button, useConfirm, useToasts } from '@/components/ui';
import { useBookingStep, useFreshBooking } from '@/hooks/useBookings';
import { ROW_BUTTON } from './ActionButtons';
import { cancelNote } from './moneyWords';

/** Shows the refund as it stands now, and cancels only if that refund still holds. */
export function CancelButton({ booking }: { booking: Booking }): ReactElement {
  const confirm = useConfirm();
  const toasts = useToasts();
  const reading = useFreshBooking(booking.id);
  const step = useBookingStep(booking.id);

  const cancel = async (): Promise<void> => {
    const fresh = await reading.mutateAsync();
    const expectedRefundCents = fresh.cancelRefundCents;
    if (expectedRefundCents === null) return toasts.error('This booking can’t be cancelled now.');
    const agreed = await confirm({
      title: `Cancel this ${fresh.status === 'requested' ? 'request' : 'booking'}?`,
      message: cancelNote(fresh, expectedRefundCents),
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, cancel',
      destructive: true,
      icon: 'calendar-remove',
    });
    if (!agreed) return;
    await step.mutateAsync({ path: 'cancel', body: { expectedRefundCents } });
    toasts.success('Booking cancelled');
  };

  return (
    <Button
      label={booking.status === 'requested' ? 'Cancel request' : 'Cancel booking'}
      variant="caution"
      needsConnection
      busy={reading.isPending || step.isPending}
      onPress={() => void cancel().catch((error: Error) => toasts.error(error.message))}
      style={ROW_BUTTON}
    />
  );
}
