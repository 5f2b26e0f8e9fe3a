import { inspect, isDeepStrictEqual } from 'node:util';
import { BOOKING_STATUSES, staysOverlap, type TimelineEntry } from '@nearpaw/domain';
import type { Attempt, Journal } from './journal';
import type { Remains } from './remains';

type Check = (journal: Journal, remains: Remains) => string[];

const ONE_LINE = { depth: null, compact: true, breakLength: Infinity };

/** Holds two lists against each other, in any order. A line that is there twice counts twice. */
function differences(what: string, expected: string[], found: string[]): string[] {
  const surplus = new Map<string, number>();
  for (const line of found) surplus.set(line, (surplus.get(line) ?? 0) + 1);
  for (const line of expected) surplus.set(line, (surplus.get(line) ?? 0) - 1);
  return [...surplus].flatMap(([line, more]) =>
    more === 0 ? [] : `${more < 0 ? 'missing' : 'surplus'} ${what}: ${line}`,
  );
}

/** The events that no request stands for. */
const UNASKED: TimelineEntry['event'][] = ['payment_failed', 'change_lapsed'];

/** Each event is stored as often as it was acknowledged, give or take the unanswered tries. */
const transitions: Check = ({ attempts, deletedUserIds }, { bookings }) => {
  const ids = new Set([
    ...attempts.map(({ bookingId }) => bookingId),
    ...bookings.map(({ id }) => id),
  ]);
  return [...ids].flatMap((id) => {
    const { timeline = [], ownerId, caregiverId } = bookings.find((one) => one.id === id) ?? {};
    const own = attempts.filter(({ bookingId }) => bookingId === id);
    const partyLeft = deletedUserIds.some((user) => user === ownerId || user === caregiverId);
    const events = new Set([...own, ...timeline].map(({ event }) => event));
    return [...events].flatMap((event) => {
      const tries = (outcome: Attempt['outcome']): number =>
        own.filter((one) => one.event === event && one.outcome === outcome).length;
      const stored = timeline.filter((entry) => entry.event === event).length;
      const least = tries('acknowledged');
      const asked = least + tries('unanswered') + Number(event === 'cancelled' && partyLeft);
      const most = BOOKING_STATUSES.some((status) => status === event) ? Math.min(1, asked) : asked;
      if (UNASKED.includes(event) || (least <= stored && stored <= most)) return [];
      return `booking ${id} has ${stored} of "${event}", and ${least} were acknowledged`;
    });
  });
};

const histories: Check = ({ sightings }, { bookings }) =>
  sightings.flatMap(({ id, timeline }) => {
    const stored = bookings.find((one) => one.id === id)?.timeline.slice(0, timeline.length);
    return isDeepStrictEqual(stored, timeline) ? [] : `booking ${id} lost a history that was shown`;
  });

const calendars: Check = (_journal, { bookings }) => {
  const accepted = bookings.filter(({ status }) => status === 'accepted');
  return accepted.flatMap((a, index) =>
    accepted
      .slice(index + 1)
      .filter((b) => a.caregiverId === b.caregiverId && staysOverlap(a, b))
      .map((b) => `bookings ${a.id} and ${b.id} overlap`),
  );
};

/** A deleted account's messages go with it. */
const messages: Check = (journal, remains) => {
  const numbered = (list: Remains['messages']): string[] => {
    const sent = new Map<string, number>();
    return list.map(({ threadId, senderId, text }) => {
      const sender = `from ${senderId} in ${threadId}`;
      sent.set(sender, (sent.get(sender) ?? 0) + 1);
      return `number ${sent.get(sender)} ${sender}, "${text}"`;
    });
  };
  const kept = journal.messages.filter(
    ({ senderId }) => !journal.deletedUserIds.includes(senderId),
  );
  return differences('message', numbered(kept), numbered(remains.messages));
};

/** Stated again here, so that the server's own table is not its judge. */
const TOLD_AS: Partial<Record<TimelineEntry['event'], string>> = {
  requested: 'booking_request',
  accepted: 'booking_accepted',
  declined: 'booking_declined',
  cancelled: 'booking_cancelled',
  change_proposed: 'booking_changed',
  change_accepted: 'booking_changed',
  change_rejected: 'booking_changed',
  change_withdrawn: 'booking_changed',
  payment_failed: 'payment_failed',
};

/** One for each party that did not cause an event, and one for each chat that was written to. */
const notifications: Check = (journal, remains) => {
  const line = (userId: string, kind: string, refId: string, index: number | null): string =>
    `${userId} ${kind} ${refId} ${index ?? ''}`;
  const ofBookings = remains.bookings.flatMap(({ id, ownerId, caregiverId, timeline }) =>
    timeline.flatMap(({ event, by }, index) => {
      const kind = TOLD_AS[event];
      const told = Object.entries({ owner: ownerId, caregiver: caregiverId });
      return told.flatMap(([role, user]) =>
        kind && role !== by ? line(user, kind, id, index) : [],
      );
    }),
  );
  const ofChats = journal.messages.map((one) =>
    line(one.recipientId, 'message', one.threadId, null),
  );
  const expected = [...ofBookings, ...new Set(ofChats)].filter(
    (text) => !journal.deletedUserIds.some((id) => text.startsWith(id)),
  );
  const found = remains.notifications.map((one) =>
    line(one.userId, one.kind, one.refId, one.timelineIndex),
  );
  return differences('notification', expected, found);
};

const holds: Check = (_journal, remains) =>
  differences(
    'hold',
    remains.bookings
      .filter(({ status }) => status === 'requested')
      .map(({ id, totalCents }) => `${totalCents} for ${id}`),
    remains.holds.map(({ reference, heldCents }) => `${heldCents} for ${reference}`),
  );

const photos: Check = (journal, { photoUrls }) =>
  journal.photos.flatMap(({ userId, url }) => {
    const stored = photoUrls.includes(url);
    const isRight = stored !== journal.deletedUserIds.includes(userId);
    return isRight ? [] : `${stored ? 'surplus' : 'missing'} photo: ${url}`;
  });

const CHECKS: Check[] = [
  transitions,
  histories,
  calendars,
  messages,
  notifications,
  holds,
  photos,
  (journal, remains) => differences('deletion', journal.deletedUserIds, remains.deletedUserIds),
  (_journal, { searchRows: { rebuilt, found } }) => {
    const lines = (rows: object[]): string[] => rows.map((row) => inspect(row, ONE_LINE));
    return differences('search row', lines(rebuilt), lines(found));
  },
  (_journal, { unfinished }) =>
    unfinished > 0 ? [`${unfinished} tasks were left unfinished`] : [],
  (_journal, { bookFaults }) => bookFaults,
];

/** Every way in which the database differs from what the clients were told. */
export const faultsIn = (journal: Journal, remains: Remains): string[] =>
  CHECKS.flatMap((check) => check(journal, remains));
