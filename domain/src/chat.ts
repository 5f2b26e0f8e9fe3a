import { z } from 'zod';
import { partyReply } from './bookings';
import { idField, textField } from './fields';

export const MAX_MESSAGE_CHARACTERS = 2_000;

export const messageTextField = textField('A message', MAX_MESSAGE_CHARACTERS, 1);

export const threadInput = z.object({ userId: idField });
export type ThreadInput = z.output<typeof threadInput>;

export const messageReply = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Chosen by the sender, so that sending again makes no second message. */
  clientId: z.string(),
  senderId: z.string(),
  text: z.string(),
  createdAt: z.string(),
});
export type ChatMessage = z.output<typeof messageReply>;

export const threadReply = z.object({
  id: z.string(),
  ownerId: z.string(),
  caregiverId: z.string(),
  other: partyReply,
  lastMessage: messageReply.nullable(),
  lastMessageAt: z.string().nullable(),
  unreadCount: z.number(),
});
export type Thread = z.output<typeof threadReply>;
