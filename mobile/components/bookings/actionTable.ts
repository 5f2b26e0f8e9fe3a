import type { ComponentProps } from 'react';
import type { BookingAction, BookingSummary } from '@nearpaw/domain';
import type { Button, useConfirm } from '@/components/ui';
import { zonedMomentText } from '@/lib/booking';

export interface ActionRow {
  action: BookingAction;
  label: string;
  variant: ComponentProps<typeof Button>['variant'];
  /** The path below the booking's own, or below its pending change's. */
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
  {
    action: 'complete',
    label: 'Mark complete',
    variant: 'primary',
    step: 'complete',
    question: ({ endAt, timeZone }) => ({
      title: 'Mark this booking complete?',
      message: `It is booked until ${zonedMomentText(endAt, timeZone)}. Do this once the care is over: you can’t undo it.`,
      cancelLabel: 'Not yet',
      confirmLabel: 'Yes, complete',
      icon: 'calendar-check-outline',
    }),
    done: 'Booking completed',
  },
];

export const CHANGE_ROWS: ActionRow[] = [
  {
    action: 'reject_change',
    label: 'Reject',
    variant: 'caution',
    step: 'reject',
    done: 'Change rejected',
  },
  {
    action: 'accept_change',
    label: 'Accept',
    variant: 'primary',
    step: 'accept',
    done: 'Change accepted',
  },
  {
    action: 'withdraw_change',
    label: 'Withdraw',
    variant: 'secondary',
    step: 'reject',
    done: 'Change withdrawn',
  },
];

export const actionRowsOf = ({ actions }: BookingSummary, rows = ACTION_ROWS): ActionRow[] =>
  rows.filter(({ action }) => actions.includes(action));
