import type { Stay } from '@nearpaw/domain';
import { and, eq, gt, inArray, lt, ne } from 'drizzle-orm';
import type { Db } from '../db/database';
import { bookings } from '../db/schema';

/** Whether an accepted or in-progress booking takes up any of a stay. */
export async function isBooked(
  db: Db,
  caregiverId: string,
  stay: Stay,
  exceptBookingId?: string,
): Promise<boolean> {
  const overlapping = and(
    eq(bookings.caregiverId, caregiverId),
    inArray(bookings.status, ['accepted', 'in_progress']),
    lt(bookings.startAt, stay.endAt),
    gt(bookings.endAt, stay.startAt),
    exceptBookingId ? ne(bookings.id, exceptBookingId) : undefined,
  );
  return (await db.$count(bookings, overlapping)) > 0;
}
