import type { ChatMessage, TimelineEntry } from '@nearpaw/domain';

/** One request to move a booking on. An `unanswered` one may or may not have taken effect. */
export interface Attempt {
  bookingId: string;
  event: TimelineEntry['event'];
  outcome: 'acknowledged' | 'unanswered';
}

/** What the clients were told. It is kept in this process, out of reach of the kills. */
export interface Journal {
  attempts: Attempt[];
  /** Each timeline that a reply showed. */
  sightings: { id: string; timeline: TimelineEntry[] }[];
  /** In the order of their receipts. */
  messages: (ChatMessage & { recipientId: string })[];
  photos: { userId: string; url: string }[];
  deletedUserIds: string[];
}

export const emptyJournal = (): Journal => ({
  attempts: [],
  sightings: [],
  messages: [],
  photos: [],
  deletedUserIds: [],
});
