import type { Role } from './accounts';
import type { Stay } from './stay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './wallClock';

export const BOOKING_STATUSES = [
  'draft',
  'requested',
  'accepted',
  'declined',
  'cancelled',
  'in_progress',
  'completed',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** These take up the caregiver's time. */
export const CONFIRMED_STATUSES = ['accepted', 'in_progress'] satisfies BookingStatus[];
/** These keep their pets from being deleted, and show care notes to the caregiver. */
export const OPEN_STATUSES = ['requested', ...CONFIRMED_STATUSES] satisfies BookingStatus[];

export const BOOKING_ACTIONS = [
  'pay',
  'accept',
  'decline',
  'cancel',
  'complete',
  'propose_change',
  'accept_change',
  'reject_change',
  'withdraw_change',
  'review',
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export const DRAFT_LIFE_MS = 30 * MINUTE_MS;
export const ANSWER_TIME_MS = 24 * HOUR_MS;
export const AUTO_COMPLETE_MS = 24 * HOUR_MS;
export const REVIEW_TIME_MS = 14 * DAY_MS;

/** All that the table needs to know about a booking. */
export interface BookingFacts extends Stay {
  status: BookingStatus;
  /** When it entered its status. */
  statusAt: Date;
  /** The author of the pending change proposal, if there is one. */
  proposer: Role | null;
  reviewed: boolean;
}

/** What a transition does with the owner's money. */
export type MoneyEffect = 'hold' | 'capture' | 'release' | 'refund' | 'reprice' | 'pay_out';

interface Step {
  from: BookingStatus;
  to: BookingStatus;
  money?: MoneyEffect;
}

export interface PartyTransition extends Step {
  action: BookingAction;
  by: Role[];
  /** Why the step is barred even in the right state, if it is. */
  barred?: (booking: BookingFacts, actor: Role, now: Date) => string | false;
}

export interface TimedTransition extends Step {
  deadline: (booking: Pick<BookingFacts, 'statusAt' | 'startAt' | 'endAt'>) => number;
}

const OWNER: Role[] = ['owner'];
const CAREGIVER: Role[] = ['caregiver'];
const EITHER: Role[] = ['owner', 'caregiver'];

const NO_PROPOSAL = 'That change is no longer waiting for an answer.';

const unlessAskedOfThem = ({ proposer }: BookingFacts, actor: Role): string | false =>
  proposer ? proposer === actor && 'Only the other party can answer your proposal.' : NO_PROPOSAL;

/** The one table behind the server's checks and the app's buttons. */
// prettier-ignore
export const TRANSITIONS: (PartyTransition | TimedTransition)[] = [
  { action: 'pay', by: OWNER, from: 'draft', to: 'requested', money: 'hold',
    barred: ({ statusAt }, _actor, now) =>
      +now >= +statusAt + DRAFT_LIFE_MS && 'This price was held for 30 minutes. Please request again.' },

  { action: 'accept', by: CAREGIVER, from: 'requested', to: 'accepted', money: 'capture' },
  { action: 'decline', by: CAREGIVER, from: 'requested', to: 'declined', money: 'release' },
  { action: 'cancel', by: OWNER, from: 'requested', to: 'cancelled', money: 'release' },
  { from: 'requested', to: 'expired', money: 'release',
    deadline: ({ statusAt, startAt }) => Math.min(+statusAt + ANSWER_TIME_MS, +startAt) },

  { action: 'accept_change', by: EITHER, from: 'accepted', to: 'accepted', money: 'reprice',
    barred: unlessAskedOfThem },
  { action: 'reject_change', by: EITHER, from: 'accepted', to: 'accepted',
    barred: unlessAskedOfThem },
  { action: 'withdraw_change', by: EITHER, from: 'accepted', to: 'accepted',
    barred: ({ proposer }, actor) => proposer !== actor && NO_PROPOSAL },
  { action: 'propose_change', by: EITHER, from: 'accepted', to: 'accepted',
    barred: ({ proposer }) => proposer !== null && 'A change is already waiting for an answer.' },
  { action: 'cancel', by: EITHER, from: 'accepted', to: 'cancelled', money: 'refund' },
  { from: 'accepted', to: 'in_progress', deadline: ({ startAt }) => +startAt },

  { action: 'complete', by: CAREGIVER, from: 'in_progress', to: 'completed', money: 'pay_out' },
  { from: 'in_progress', to: 'completed', money: 'pay_out',
    deadline: ({ endAt }) => +endAt + AUTO_COMPLETE_MS },

  { action: 'review', by: OWNER, from: 'completed', to: 'completed',
    barred: ({ reviewed, statusAt }, _actor, now) =>
      reviewed
        ? 'You have already reviewed this booking.'
        : +now > +statusAt + REVIEW_TIME_MS && 'Reviews close 14 days after a booking is completed.' },
];

const PARTY_TRANSITIONS = TRANSITIONS.filter((row) => 'action' in row);
const TIMED_TRANSITIONS = TRANSITIONS.filter((row) => 'deadline' in row);

/** What time alone will do to a booking in this status. */
export const timedTransition = (status: BookingStatus): TimedTransition | undefined =>
  TIMED_TRANSITIONS.find(({ from }) => from === status);

const STATE_WORDS: Record<BookingStatus, string> = {
  draft: 'has not been paid for',
  requested: 'is still waiting for an answer',
  accepted: 'is accepted and has not started',
  declined: 'was declined',
  cancelled: 'was cancelled',
  in_progress: 'has already started',
  completed: 'is completed',
  expired: 'has expired',
};

export type Verdict =
  | { allowed: true; transition: PartyTransition }
  | { allowed: false; reason: 'wrongParty' | 'wrongState'; message: string };

export function judgeAction(
  action: BookingAction,
  booking: BookingFacts,
  actor: Role,
  now: Date,
): Verdict {
  const rows = PARTY_TRANSITIONS.filter((row) => row.action === action);
  const transition = rows.find(({ from }) => from === booking.status);
  if (!(transition ? [transition] : rows).some(({ by }) => by.includes(actor))) {
    const other = actor === 'owner' ? 'caregiver' : 'owner';
    return { allowed: false, reason: 'wrongParty', message: `Only the ${other} can do that.` };
  }
  if (!transition) {
    const message = `You can’t do that now: this booking ${STATE_WORDS[booking.status]}.`;
    return { allowed: false, reason: 'wrongState', message };
  }
  const message = transition.barred?.(booking, actor, now);
  if (!message) return { allowed: true, transition };
  const isOwnProposal = action === 'accept_change' && booking.proposer === actor;
  return { allowed: false, reason: isOwnProposal ? 'wrongParty' : 'wrongState', message };
}

export const allowedActions = (booking: BookingFacts, actor: Role, now: Date): BookingAction[] =>
  BOOKING_ACTIONS.filter((action) => judgeAction(action, booking, actor, now).allowed);
