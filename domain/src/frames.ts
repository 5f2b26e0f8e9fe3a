import { z } from 'zod';
import { messageTextField, type ChatMessage } from './chat';
import { idField, textField } from './fields';

/** What a client may send on `/ws`. The first frame must be `auth`. */
export const clientFrame = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('auth'), token: textField('The token', 200, 1) }),
    z.object({
      type: z.literal('message.send'),
      threadId: idField,
      clientId: textField('The client id', 100, 1),
      text: messageTextField,
    }),
    z.object({ type: z.literal('message.read'), threadId: idField, messageId: idField }),
    z.object({ type: z.literal('ping') }),
  ],
  'A frame’s type must be auth, message.send, message.read or ping.',
);
export type ClientFrame = z.output<typeof clientFrame>;

/** What the server sends on `/ws`. */
export type ServerFrame =
  /** Answers `auth`. Everything from here on is delivered, so now is the time to catch up. */
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'message.new'; message: ChatMessage }
  | { type: 'message.read'; threadId: string; messageId: string; readerId: string }
  | { type: 'booking.changed'; bookingId: string }
  | { type: 'notifications.changed' }
  | { type: 'account.deleted'; userId: string }
  /** `status` means what it does in HTTP. `clientId` names the message that was not saved. */
  | { type: 'error'; status: number; message: string; clientId?: string };

/** The close code for a session that is unknown or has ended. */
export const SESSION_ENDED_CODE = 4401;
