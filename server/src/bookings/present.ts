import { OPEN_STATUSES, allowedActions } from '@nearpaw/domain';
import type { Booking, BookingSummary, ChangeProposal } from '@nearpaw/domain';
import { inArray } from 'drizzle-orm';
import { toParty } from '../accounts/party';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { pets } from '../db/schema';
import { booksOf } from '../payments/ledger';
import { refundOnCancel } from './actions';
import { catchUp } from './due';
import { factsOf, rateOf, requireState, roleIn, type ChangeRow, type PartyState } from './state';

export const toProposal = (change: ChangeRow): ChangeProposal => ({
  ...change,
  newStartAt: change.newStartAt.toISOString(),
  newEndAt: change.newEndAt.toISOString(),
});

export function toSummary(state: PartyState, userId: string, now: Date): BookingSummary {
  const { booking, change, other } = state;
  const role = roleIn(booking, userId);
  return {
    ...booking,
    ...rateOf(booking),
    role,
    other: toParty(other),
    petIds: booking.pets.map(({ id }) => id),
    startAt: booking.startAt.toISOString(),
    endAt: booking.endAt.toISOString(),
    dueAt: booking.dueAt?.toISOString() ?? null,
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
    pendingChange: change && toProposal(change),
    paymentFailed: booking.timeline.at(-1)?.event === 'payment_failed',
    actions: allowedActions(factsOf(state), role, now),
  };
}

async function careNotesOf(
  db: Db,
  { status, petIds }: BookingSummary,
): Promise<Booking['careNotes']> {
  if (!OPEN_STATUSES.some((open) => open === status)) return {};
  const rows = await db.select().from(pets).where(inArray(pets.id, petIds));
  return Object.fromEntries(rows.map(({ id, careNotes }) => [id, careNotes]));
}

export async function readBooking(context: Context, userId: string, id: string): Promise<Booking> {
  const { db } = context.database;
  const now = context.clock.now();
  let state = await requireState(db, userId, id);
  if (state.booking.dueAt && state.booking.dueAt <= now) {
    await catchUp(context, state.booking);
    state = await requireState(db, userId, id);
  }
  const { booking, review } = state;
  const summary = toSummary(state, userId, now);
  const [money, careNotes] = await Promise.all([booksOf(db, id), careNotesOf(db, summary)]);
  const canCancel = summary.actions.includes('cancel');
  return {
    ...summary,
    timeline: booking.timeline,
    careNotes,
    money,
    cancelRefundCents: canCancel ? refundOnCancel(booking, summary.role, now) : null,
    review,
  };
}
