import { stayOfDays, staysOverlap, wallReading, type Listing, type Stay } from '@nearpaw/domain';
import { and, eq, gt, gte, lt, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings, unavailability } from '../db/schema';

function firstOverlap(stay: Stay, taken: Stay[]): Stay | undefined {
  const [first] = taken
    .filter((each) => staysOverlap(each, stay))
    .sort((a, b) => +a.startAt - +b.startAt);
  return (
    first && {
      startAt: new Date(Math.max(+first.startAt, +stay.startAt)),
      endAt: new Date(Math.min(+first.endAt, +stay.endAt)),
    }
  );
}

/** The first part of a stay that is taken by a confirmed booking, or one that is being confirmed. */
export async function bookedPart(
  db: Db,
  caregiverId: string,
  stay: Stay,
  exceptBookingId?: string,
): Promise<Stay | undefined> {
  const { startAt, endAt } = stay;
  // Spelled as the overlap constraint is, so that its index serves.
  const confirmed = sql`status in ('accepted', 'in_progress')
    and tstzrange(start_at, end_at) && tstzrange(${startAt.toISOString()}, ${endAt.toISOString()})`;
  const claimed = and(lt(bookings.claimStartAt, endAt), gt(bookings.claimEndAt, startAt));
  const overlapping = and(
    eq(bookings.caregiverId, caregiverId),
    or(confirmed, claimed),
    exceptBookingId ? ne(bookings.id, exceptBookingId) : undefined,
  );
  const rows = await db
    .select({
      startAt: bookings.startAt,
      endAt: bookings.endAt,
      claimStartAt: bookings.claimStartAt,
      claimEndAt: bookings.claimEndAt,
    })
    .from(bookings)
    .where(overlapping);
  const claims = rows.map((row) => ({
    startAt: row.claimStartAt ?? row.startAt,
    endAt: row.claimEndAt ?? row.endAt,
  }));
  return firstOverlap(stay, [...rows, ...claims]);
}

export async function blockedPart(
  db: Db,
  { userId, timeZone }: Listing,
  stay: Stay,
): Promise<Stay | undefined> {
  const firstDay = wallReading(stay.startAt, timeZone).day;
  const blocks = await db
    .select()
    .from(unavailability)
    .where(and(eq(unavailability.caregiverId, userId), gte(unavailability.endDate, firstDay)));
  const blocked = blocks.map((days) => stayOfDays(days, timeZone));
  return firstOverlap(stay, blocked);
}
