import { SERVICES, type DeletionOutlook, type Role } from '@nearpaw/domain';
import { and } from 'drizzle-orm';
import { shownName } from '../accounts/party';
import { catchUp, isBehind } from '../bookings/due';
import { toSummary } from '../bookings/present';
import { involves, isLive, loadStates, roleIn, type PartyState } from '../bookings/state';
import type { Context } from '../context';
import type { Db } from '../db/database';

const MAX_SHOWN = 5;

/** The user's open bookings in both roles, and drafts that are being paid for. Soonest first. */
export async function liveBookings(db: Db, userId: string): Promise<PartyState[]> {
  const states = await loadStates(db, userId, and(involves(userId), isLive));
  return states.sort((a, b) => +a.booking.startAt - +b.booking.startAt);
}

/** The same, once deadlines have passed and unanswered payments have been asked about again. */
export async function caughtUpBookings(context: Context, userId: string): Promise<PartyState[]> {
  const { db } = context.database;
  const live = await liveBookings(db, userId);
  const behind = live.filter(({ booking }) => isBehind(booking, context.clock.now()));
  for (const { booking } of behind) await catchUp(context, booking);
  return behind.length > 0 ? liveBookings(db, userId) : live;
}

const isConfirmed = ({ booking }: PartyState): boolean => booking.tab === 'upcoming';

function confirmedReason({ booking, other }: PartyState, more: number): string {
  const { service, startAt, timeZone, status } = booking;
  const day = startAt.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone });
  const state = status === 'accepted' ? 'is accepted' : 'is in progress';
  const which = `your booking with ${shownName(other)} (${SERVICES[service].label}, ${day}) ${state}`;
  const way = status === 'accepted' ? 'completed or cancelled' : 'completed';
  return more === 0
    ? `You can’t delete your account while ${which}. It must be ${way} first.`
    : `You can’t delete your account while ${which}. It and ${more} more must be completed or cancelled first.`;
}

export function blockingReason(live: PartyState[]): string | null {
  const [first, ...rest] = live.filter(isConfirmed);
  if (first) return confirmedReason(first, rest.length);
  // Its answer may yet make a request or an accepted booking.
  return live.some(({ booking }) => booking.awaitedCallId)
    ? 'A payment for one of your bookings is still being confirmed. Try again shortly.'
    : null;
}

export async function readOutlook(context: Context, userId: string): Promise<DeletionOutlook> {
  const live = await caughtUpBookings(context, userId);
  const requestsAs = (role: Role): number =>
    live.filter(({ booking }) => booking.tab === 'requests' && roleIn(booking, userId) === role)
      .length;
  return {
    reason: blockingReason(live),
    blockedBy: live
      .filter(isConfirmed)
      .slice(0, MAX_SHOWN)
      .map((state) => toSummary(state, userId, context.clock.now())),
    requests: { owner: requestsAs('owner'), caregiver: requestsAs('caregiver') },
  };
}
