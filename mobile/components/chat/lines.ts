import { isSameDay } from 'date-fns/isSameDay';
import type { ChatMessage } from '@nearpaw/domain';
import type { Unsent } from '@/redux/outbox';

/** A message as the thread draws it. The key stays the same when a queued one is confirmed. */
export type Line = { key: string; text: string; mine: boolean } & (
  { sentAt: string; startsDay: boolean; unsent?: undefined } | { unsent: Unsent }
);

/** Newest first, with the queue ahead of what the server has. */
export function linesOf(messages: ChatMessage[], queue: Unsent[], accountId = ''): Line[] {
  const sent = messages.map((message, index): Line => {
    const before = messages[index + 1];
    return {
      key: `${message.senderId}/${message.clientId}`,
      text: message.text,
      mine: message.senderId === accountId,
      sentAt: message.createdAt,
      startsDay: !before || !isSameDay(before.createdAt, message.createdAt),
    };
  });
  const confirmed = new Set(sent.map(({ key }) => key));
  const waiting = queue
    .map((unsent) => ({
      key: `${accountId}/${unsent.clientId}`,
      text: unsent.text,
      mine: true,
      unsent,
    }))
    .filter(({ key }) => !confirmed.has(key));
  return [...waiting.reverse(), ...sent];
}
