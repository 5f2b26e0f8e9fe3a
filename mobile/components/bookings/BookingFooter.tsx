import { useState, type ReactElement } from 'react';
import type { Booking, BookingAction } from '@nearpaw/domain';
import { Button } from '@/components/ui';
import { ActionButtons, ROW_BUTTON } from './ActionButtons';
import { actionRowsOf } from './actionTable';
import { CancelButton } from './CancelButton';
import { ChangeSheet } from './ChangeSheet';
import { ReviewSheet } from './ReviewSheet';

const FORMS = [
  { action: 'propose_change', label: 'Propose change', variant: 'secondary', Form: ChangeSheet },
  { action: 'review', label: 'Write a review', variant: 'primary', Form: ReviewSheet },
] as const;

const formsOf = ({ actions }: Booking): (typeof FORMS)[number][] =>
  FORMS.filter(({ action }) => actions.includes(action));

export const hasFooter = (booking: Booking): boolean =>
  booking.actions.includes('cancel') || formsOf(booking).length + actionRowsOf(booking).length > 0;

export function BookingFooter({ booking }: { booking: Booking }): ReactElement {
  const [opened, setOpened] = useState<BookingAction>();
  const forms = formsOf(booking);
  return (
    <>
      <ActionButtons booking={booking}>
        {booking.actions.includes('cancel') && <CancelButton booking={booking} />}
        {forms.map(({ action, label, variant }) => (
          <Button
            key={action}
            {...{ label, variant }}
            needsConnection
            onPress={() => setOpened(action)}
            style={ROW_BUTTON}
          />
        ))}
      </ActionButtons>
      {forms.map(({ action, Form }) => (
        <Form
          key={action}
          booking={booking}
          open={opened === action}
          onClose={() => setOpened(undefined)}
        />
      ))}
    </>
  );
}
