import { CONFIRMED_STATUSES, timedTransition } from '@nearpaw/domain';
import type { BookingStatus, Role, TimelineEntry } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { lockUsers } from '../accounts/lockUsers';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { bookings } from '../db/schema';
import { announce } from '../live/announce';
import { notifyOfBooking } from '../notifications/ofBookings';
import { rebuildSearchRows } from '../search/rebuild';
import { requireState, type BookingRow, type BookingState } from './state';

export type BookingKey = Pick<BookingRow, 'id' | 'ownerId' | 'caregiverId'>;

/** Who or what caused an event, and when it counts as having happened. */
export interface Cause {
  by: Role | null;
  at: Date;
}

/** A booking inside a transaction that nobody else can touch it during. Saved at the end. */
export class LockedBooking implements BookingState {
  booking: BookingState['booking'];
  change: BookingState['change'];
  review: BookingState['review'];
  /** Whether this transaction has stored a processor call, or posted to the ledger. */
  orderedCall = false;
  movedMoney = false;
  private edits: Partial<typeof bookings.$inferInsert> = {};

  constructor(
    readonly tx: Db,
    readonly now: Date,
    state: BookingState,
  ) {
    ({ booking: this.booking, change: this.change, review: this.review } = state);
  }

  edit(edits: Partial<Omit<BookingRow, 'tab' | 'listedAt'>>): void {
    this.edits = { ...this.edits, ...edits };
    this.booking = { ...this.booking, ...edits };
  }

  /** Adds to the timeline. */
  record(event: TimelineEntry['event'], { by, at }: Cause, message?: string): void {
    const { status, timeline } = this.booking;
    this.edit({ timeline: [...timeline, { event, status, at: at.toISOString(), by, message }] });
  }

  enter(status: BookingStatus, cause: Cause): void {
    this.edit({ status, statusAt: cause.at });
    this.record(status, cause);
  }

  async save(): Promise<void> {
    if (Object.keys(this.edits).length === 0) return;
    const deadline = timedTransition(this.booking.status)?.deadline(this.booking);
    await this.tx
      .update(bookings)
      .set({ ...this.edits, dueAt: deadline ? new Date(deadline) : null, updatedAt: this.now })
      .where(eq(bookings.id, this.booking.id));
  }
}

/** All of a booking that search depends on: the time that it takes up, and its review. */
function footprint({ booking, review }: BookingState): string {
  const confirmed = CONFIRMED_STATUSES.some((status) => status === booking.status);
  return JSON.stringify([confirmed && [booking.startAt, booking.endAt], review?.id]);
}

/** Tells the parties of what they can see has changed. Nothing about a draft is. */
async function tellParties(locked: LockedBooking, before: BookingRow): Promise<void> {
  const { tx, booking, now } = locked;
  const { id: bookingId, ownerId, caregiverId, timeline } = booking;
  if (timeline.length === before.timeline.length && !locked.movedMoney) return;
  await announce(tx, [ownerId, caregiverId], { type: 'booking.changed', bookingId });
  await notifyOfBooking(tx, booking, before.timeline.length, now);
}

/**
 * Every write to a booking goes through here. It locks both parties, so it also takes turns with
 * their other bookings, the caregiver's listing and the owner's pets.
 */
export function withLockedBooking<Result>(
  { database, clock }: Context,
  { id, ownerId, caregiverId }: BookingKey,
  work: (locked: LockedBooking) => Promise<Result>,
): Promise<Result> {
  return database.db.transaction(async (tx) => {
    await lockUsers(tx, [ownerId, caregiverId]);
    const before = await requireState(tx, ownerId, id);
    const locked = new LockedBooking(tx, clock.now(), before);
    const result = await work(locked);
    await locked.save();
    if (footprint(locked) !== footprint(before)) {
      await rebuildSearchRows(tx, [caregiverId], locked.now);
    }
    await tellParties(locked, before.booking);
    return result;
  });
}
