import { SERVICES, type InboxItem, type TimelineEntry } from '@nearpaw/domain';
import { daysText } from '../bookings/stayWords';
import type { bookings } from '../db/schema';

type Words = Pick<InboxItem, 'title' | 'body'>;

type Subject = Pick<
  typeof bookings.$inferSelect,
  'ownerId' | 'service' | 'pets' | 'startAt' | 'endAt' | 'timeZone' | 'timeline'
>;

interface Scene {
  /** The other party. */
  name: string;
  toOwner: boolean;
  /** Nobody had accepted it when this happened. */
  stillRequest: boolean;
  entry: TimelineEntry;
}

const NOT_CHARGED = 'Your card was not charged.';
const UNCHANGED = 'The booking stays as it was.';

/** A title, and what follows from it. */
type Telling = (scene: Scene) => [title: string, consequence?: string];

const TELLINGS: Partial<Record<TimelineEntry['event'], Telling>> = {
  requested: ({ name }) => [`${name} sent you a request`],
  accepted: ({ name }) => [`${name} accepted your request`],
  declined: ({ name }) => [`${name} declined your request`, NOT_CHARGED],
  cancelled: ({ name, toOwner, stillRequest }) => [
    `${name} cancelled the ${stillRequest ? 'request' : 'booking'}`,
    toOwner ? (stillRequest ? NOT_CHARGED : 'You get a full refund.') : undefined,
  ],
  expired: ({ name, toOwner }) =>
    toOwner ? [`Your request to ${name} expired`, NOT_CHARGED] : [`${name}’s request expired`],
  completed: ({ name }) => [`How did it go with ${name}?`, 'Leave a review within 14 days.'],
  change_proposed: ({ name }) => [`${name} proposed a change`, 'Open it to see what would change.'],
  change_accepted: ({ name }) => [`${name} accepted your change`],
  change_rejected: ({ name }) => [`${name} rejected your change`, UNCHANGED],
  change_withdrawn: ({ name }) => [`${name} withdrew their change`, UNCHANGED],
  change_lapsed: ({ name }) => [`A change to your booking with ${name} lapsed`, UNCHANGED],
  payment_failed: ({ name, toOwner, stillRequest, entry }) => [
    toOwner ? `Your payment to ${name} failed` : `${name}’s payment failed`,
    `${entry.message} The ${stillRequest ? 'request was not accepted' : 'change was not made'}.`,
  ],
};

const NAMES = new Intl.ListFormat('en-GB');

/** `Boarding for Biscuit and Rex, 10 – 13 Jun.` */
function bookingLine(booking: Subject, toldAt: Date): string {
  const { service, pets, timeZone } = booking;
  const days = daysText(booking, timeZone, toldAt);
  const names = NAMES.format(pets.map(({ name }) => name).filter(Boolean));
  return `${SERVICES[service].label}${names && ` for ${names}`}, ${days}.`;
}

export function bookingWords(
  booking: Subject,
  timelineIndex: number,
  readerId: string,
  name: string,
): Words {
  const story = booking.timeline.slice(0, timelineIndex + 1);
  const entry = story.at(-1);
  const tell = entry && TELLINGS[entry.event];
  if (!tell) throw new Error('A notification names no event that is told.');
  const [title, consequence] = tell({
    name,
    entry,
    toOwner: readerId === booking.ownerId,
    stillRequest: !story.some(({ event }) => event === 'accepted'),
  });
  const line = bookingLine(booking, new Date(entry.at));
  return { title, body: [line, consequence].filter(Boolean).join(' ') };
}

const PREVIEW_CHARACTERS = 120;

/** `text` is null once its sender's messages have been erased. */
export function messageWords(text: string | null, name: string): Words {
  const characters = [...(text ?? 'This message was deleted.').replace(/\s+/g, ' ')];
  const cut = characters.length > PREVIEW_CHARACTERS ? '…' : '';
  const body = characters.slice(0, PREVIEW_CHARACTERS).join('') + cut;
  return { title: `${name} sent you a message`, body };
}
