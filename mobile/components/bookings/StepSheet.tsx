import type { ComponentProps, ReactElement } from 'react';
import type { Booking } from '@nearpaw/domain';
import { Button, OfflineBanner, Sheet, useToasts } from '@/components/ui';
import { useBookingStep } from '@/hooks/useBookings';

export interface BookingFormProps {
  booking: Booking;
  open: boolean;
  onClose: () => void;
}

interface Props extends ComponentProps<typeof Sheet> {
  booking: Booking;
  path: string;
  label: string;
  done: string;
  /** There is nothing to send yet. */
  unready?: boolean;
  /** Calls `send` if the form is in order. */
  onSubmit: (send: (body: object) => void) => void;
}

/** A form that takes a step. The outcome is a toast, since even a refusal can remove the form. */
export function StepSheet({
  booking,
  path,
  label,
  done,
  unready,
  onSubmit,
  ...sheet
}: Props): ReactElement {
  const toasts = useToasts();
  const { mutateAsync, isPending } = useBookingStep(booking.id);
  const send = (body: object): void =>
    void mutateAsync({ path, body }).then(
      () => {
        sheet.onClose();
        toasts.success(done);
      },
      (error: Error) => toasts.error(error.message),
    );
  return (
    <Sheet
      {...sheet}
      locked={isPending}
      footer={
        <>
          <OfflineBanner message="What you entered stays here until you can send it." />
          <Button
            label={label}
            busy={isPending}
            disabled={unready}
            needsConnection
            onPress={() => onSubmit(send)}
          />
        </>
      }
    />
  );
}
