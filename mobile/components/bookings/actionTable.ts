import type { ComponentProps } from 'react';
import type { BookingAction, BookingSummary } from '@nearpaw/domain';
import type { Button, useConfirm } from '@/components/ui';

export interface ActionRow {
  action: BookingAction;
  label: string;
  variant: ComponentProps<typeof Button>['variant'];
  /** The path below the booking's own. */
  step: string;
  /** Asked first. */
  question?: (booking: BookingSummary) => Parameters<ReturnType<typeof useConfirm>>[0];
  done: string;
}

/** The buttons, in their order. The server's `actions` say which of them a booking shows. */
const ACTION_ROWS: ActionRow[] = [
  {
    action: 'decline',
    label: 'Decline',
    variant: 'caution',
    step: 'decline',
    question: ({ other }) => ({
      title: 'Decline this request?',
      message: `${other.displayName} won’t be charged. You can’t undo this.`,
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, decline',
      destructive: true,
      icon: 'calendar-remove',
    }),
    done: 'Request declined',
  },
  {
    action: 'accept',
    label: 'Accept',
    variant: 'primary',
    step: 'accept',
    done: 'Accepted. It is now under Upcoming.',
  },
];

export const actionRowsOf = ({ actions }: BookingSummary): ActionRow[] =>
  ACTION_ROWS.filter(({ action }) => actions.includes(action));
