import { stayOfDays, staysOverlap, wallReading, type Listing, type Stay } from '@nearpaw/domain';
import { and, eq, gt, gte, lt, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings, unavailability } from '../db/schema';

/** Whether any of a stay is taken by a confirmed booking, or by one that is being confirmed. */
export async function isBooked(
  db: Db,
  caregiverId: string,
  { startAt, endAt }: Stay,
  exceptBookingId?: string,
): Promise<boolean> {
  // Spelled as the overlap constraint is, so that its index serves.
  const confirmed = sql`status in ('accepted', 'in_progress')
    and tstzrange(start_at, end_at) && tstzrange(${startAt.toISOString()}, ${endAt.toISOString()})`;
  const claimed = and(lt(bookings.claimStartAt, endAt), gt(bookings.claimEndAt, startAt));
  const overlapping = and(
    eq(bookings.caregiverId, caregiverId),
    or(confirmed, claimed),
    exceptBookingId ? ne(bookings.id, exceptBookingId) : undefined,
  );
  return (await db.$count(bookings, overlapping)) > 0;
}

export async function isBlocked(
  db: Db,
  { userId, timeZone }: Listing,
  stay: Stay,
): Promise<boolean> {
  const firstDay = wallReading(stay.startAt, timeZone).day;
  const blocks = await db
    .select()
    .from(unavailability)
    .where(and(eq(unavailability.caregiverId, userId), gte(unavailability.endDate, firstDay)));
  return blocks.some((days) => staysOverlap(stayOfDays(days, timeZone), stay));
}
