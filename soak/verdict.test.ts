import { expect, test } from 'vitest';
import { faultsIn } from './verdict';

/** A request that was accepted, one that still waits, two messages and a photo. */
function soundRun() {
  const requested = { event: 'requested', by: 'owner' };
  const accepted = { event: 'accepted', by: 'caregiver' };
  const terms = { ownerId: 'o', caregiverId: 'c', totalCents: 990, startAt: 1, endAt: 2 };
  const messages = ['A', 'B'].map((text) => ({ threadId: 't', senderId: 'o', text }));
  const told = (userId, kind, refId, timelineIndex) => ({ userId, kind, refId, timelineIndex });
  return {
    journal: {
      attempts: [
        { bookingId: 'b1', event: 'requested', outcome: 'acknowledged' },
        { bookingId: 'b1', event: 'accepted', outcome: 'acknowledged' },
        { bookingId: 'b2', event: 'requested', outcome: 'acknowledged' },
        { bookingId: 'b2', event: 'declined', outcome: 'unanswered' },
      ],
      sightings: [{ id: 'b1', timeline: [{ ...requested }] }],
      messages: messages.map((message) => ({ ...message, recipientId: 'c' })),
      photos: [{ userId: 'o', url: '/photos/p.jpg' }],
      deletedUserIds: [],
    },
    remains: {
      bookings: [
        { ...terms, id: 'b1', status: 'accepted', timeline: [requested, accepted] },
        { ...terms, id: 'b2', status: 'requested', timeline: [requested] },
      ],
      messages,
      notifications: [
        told('c', 'booking_request', 'b1', 0),
        told('o', 'booking_accepted', 'b1', 1),
        told('c', 'booking_request', 'b2', 0),
        told('c', 'message', 't', null),
      ],
      holds: [{ reference: 'b2', heldCents: 990 }],
      photoUrls: ['/photos/p.jpg'],
      deletedUserIds: [],
      unfinished: 0,
      searchRows: { found: [{ id: 'c' }], rebuilt: [{ id: 'c' }] },
      bookFaults: [],
    },
  };
}

const again = (list) => list.push(list.at(-1));

test('a sound run has no faults', () => {
  const { journal, remains } = soundRun();
  expect(faultsIn(journal, remains)).toEqual([]);
});

test.each([
  ['a lost booking', (db) => db.bookings.pop(), 'b2 has 0 of "requested"'],
  ['a lost transition', (db) => db.bookings[0].timeline.pop(), 'b1 has 0 of "accepted"'],
  ['a doubled transition', (db) => again(db.bookings[0].timeline), 'b1 has 2 of "accepted"'],
  ['a doubled booking', (db) => db.bookings.push({ ...db.bookings[1], id: 'b3' }), 'b3 has 1 of'],
  ['a rewritten history', (db) => db.bookings[0].timeline.reverse(), 'b1 lost a history'],
  ['an overlap', (db) => (db.bookings[1].status = 'accepted'), 'b1 and b2 overlap'],
  ['a lost message', (db) => db.messages.pop(), 'missing message: number 2'],
  ['a doubled message', (db) => again(db.messages), 'surplus message: number 3'],
  ['messages out of order', (db) => db.messages.reverse(), 'missing message: number 1'],
  ['a lost notification', (db) => db.notifications.shift(), 'missing notification'],
  ['a doubled notification', (db) => again(db.notifications), 'surplus notification'],
  ['a second hold', (db) => again(db.holds), 'surplus hold: 990 for b2'],
  ['a lost photo', (db) => db.photoUrls.pop(), 'missing photo'],
  ['a deletion that nobody was told of', (db) => db.deletedUserIds.push('o'), 'surplus deletion'],
  ['a stale search row', (db) => (db.searchRows.found[0].busy = 1n), 'surplus search row'],
  ['unfinished work', (db) => (db.unfinished = 1), 'left unfinished'],
  ['books that differ', (db) => db.bookFaults.push('b1 captured'), 'b1 captured'],
])('%s is a fault', (_name, spoil, words) => {
  const { journal, remains } = soundRun();
  spoil(remains);
  expect(faultsIn(journal, remains)).toContainEqual(expect.stringContaining(words));
});
