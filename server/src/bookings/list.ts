import { BOOKING_TABS, ROLES } from '@nearpaw/domain';
import type { BookingSummary, BookingsQuery, Page } from '@nearpaw/domain';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { bookings } from '../db/schema';
import { instantAndId, readCursor, toPage } from '../http/paging';
import { catchUpFor } from './due';
import { toSummary } from './present';
import { loadStates } from './state';

/** Upcoming and Requests run soonest first; Past, and a list with no tab, latest first. */
export async function listBookings(
  context: Context,
  userId: string,
  { role, tab, cursor, limit }: BookingsQuery,
): Promise<Page<BookingSummary>> {
  const after = readCursor(cursor, instantAndId);
  await catchUpFor(context, userId);

  const soonestFirst = tab === 'upcoming' || tab === 'requests';
  const [direction, beyond] = soonestFirst ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  const firstRows = sql`order by listed_at ${direction}, id ${direction} limit ${limit + 1}`;
  const rest = after ? sql`and (listed_at, id) ${beyond} (${after[0]}, ${after[1]})` : sql``;
  // One short index scan for each side and tab, however many bookings the user has.
  const scans = (role ? [role] : ROLES).flatMap((side) =>
    (tab ? [tab] : BOOKING_TABS).map(
      (name) => sql`(select id, listed_at from bookings
        where ${sql.identifier(`${side}_id`)} = ${userId} and tab = ${name} ${rest} ${firstRows})`,
    ),
  );
  const ids = sql`select id from (${sql.join(scans, sql` union all `)}) heads ${firstRows}`;
  const states = await loadStates(
    context.database.db,
    userId,
    sql`${bookings.id} = any(array(${ids}))`,
  );

  states.sort(
    ({ booking: a }, { booking: b }) =>
      (+a.listedAt - +b.listedAt || (a.id < b.id ? -1 : 1)) * (soonestFirst ? 1 : -1),
  );
  const { items, nextCursor } = toPage(states, limit, ({ booking }) => [
    booking.listedAt,
    booking.id,
  ]);
  const now = context.clock.now();
  return { items: items.map((state) => toSummary(state, userId, now)), nextCursor };
}
