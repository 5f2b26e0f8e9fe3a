import { z } from 'zod';
import { idField, textField } from './fields';

export const NOTIFICATION_KINDS = [
  'booking_request',
  'booking_accepted',
  'booking_declined',
  'booking_changed',
  'booking_cancelled',
  'booking_expired',
  'payment_failed',
  'message',
  'review_prompt',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationReply = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The thread of a `message`, else the booking. */
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** Its toggle is off: it is listed and counted, but not pushed. */
  silent: z.boolean(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});
export type InboxItem = z.output<typeof notificationReply>;

const MAX_MARKED = 500;

/** Marks those named by `ids`, those about the booking or thread `refId`, or `all`. */
export const markReadInput = z
  .object({
    ids: z
      .array(idField, 'Give the ids as a list.')
      .max(MAX_MARKED, `Mark at most ${MAX_MARKED} notifications at a time.`),
    refId: idField,
    all: z.literal(true, 'Leave out all, or set it to true.'),
  })
  .partial()
  .refine((input) => Object.keys(input).length === 1, 'Give one of ids, refId or all.');
export type MarkReadInput = z.output<typeof markReadInput>;

/** The numbers on the bell and on the Chat tab. */
export const unreadReply = z.object({ notifications: z.number(), messages: z.number() });
export type UnreadCounts = z.output<typeof unreadReply>;

export const pushTokenInput = z.object({ token: textField('The token', 500, 1) });

const toggleField = z.boolean('A toggle must be true or false.');

/** What is pushed. The in-app list keeps everything, whatever these say. */
export const pushTogglesReply = z.object({
  bookings: toggleField,
  messages: toggleField,
  reviewReminders: toggleField,
});
export type PushToggles = z.output<typeof pushTogglesReply>;

export const pushTogglesInput = pushTogglesReply.partial();
