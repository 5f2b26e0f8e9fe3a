import type { ChatMessage, Page } from '@nearpaw/domain';

/** A run of one thread's messages, newest first. Its cursor leads to those before it. */
export type History = Page<ChatMessage>;

/** Adds a message from the socket, unless it is a repeated receipt for one that is here or older. */
export function withMessage(history: History, message: ChatMessage): History {
  const { items, nextCursor } = history;
  const oldest = items.at(-1);
  const earlier = nextCursor !== null && oldest && message.createdAt < oldest.createdAt;
  if (earlier || items.some(({ id }) => id === message.id)) return history;
  return { items: [message, ...items], nextCursor };
}

/** The part of `latest` that ends where `held` does, or undefined if it doesn't reach that far. */
export function continuing(held: History, latest: History): History | undefined {
  const end = latest.items.findIndex(({ id }) => id === held.items.at(-1)?.id);
  if (end < 0) return undefined;
  return { items: latest.items.slice(0, end + 1), nextCursor: held.nextCursor };
}
