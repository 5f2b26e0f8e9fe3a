import { ROLES, type NotificationKind, type Role, type TimelineEntry } from '@nearpaw/domain';
import type { Db } from '../db/database';
import { notifications, type bookings } from '../db/schema';
import { announce } from '../live/announce';

const KIND_OF: Record<TimelineEntry['event'], NotificationKind | null> = {
  draft: null,
  requested: 'booking_request',
  accepted: 'booking_accepted',
  declined: 'booking_declined',
  cancelled: 'booking_cancelled',
  expired: 'booking_expired',
  in_progress: null,
  completed: 'review_prompt',
  change_proposed: 'booking_changed',
  change_accepted: 'booking_changed',
  change_rejected: 'booking_changed',
  change_withdrawn: 'booking_changed',
  change_lapsed: 'booking_changed',
  payment_failed: 'payment_failed',
  reviewed: null,
};

/** Everyone but the one who did it: both sides, when it was time or the processor. */
function audienceOf({ event, by }: TimelineEntry, next: TimelineEntry | undefined): Role[] {
  if (event === 'completed') return ['owner'];
  // A proposal that ends with its booking needs no word of its own.
  if (event === 'change_lapsed' && next?.event === 'cancelled') return [];
  return ROLES.filter((role) => role !== by);
}

/** Tells the parties of the timeline's entries from `firstIndex` on. */
export async function notifyOfBooking(
  tx: Db,
  { id: refId, ownerId, caregiverId, timeline }: typeof bookings.$inferSelect,
  firstIndex: number,
  createdAt: Date,
): Promise<void> {
  const sides = {
    owner: { userId: ownerId, otherId: caregiverId },
    caregiver: { userId: caregiverId, otherId: ownerId },
  };
  const rows = timeline.flatMap((entry, timelineIndex) => {
    const kind = KIND_OF[entry.event];
    if (!kind || timelineIndex < firstIndex) return [];
    const audience = audienceOf(entry, timeline[timelineIndex + 1]);
    return audience.map((role) => ({ ...sides[role], kind, refId, timelineIndex, createdAt }));
  });
  if (rows.length === 0) return;
  await tx.insert(notifications).values(rows);
  const told = rows.map(({ userId }) => userId);
  await announce(tx, told, { type: 'notifications.changed' });
}
