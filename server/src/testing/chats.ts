import { expect } from 'vitest';
import type { ChatMessage } from '@nearpaw/domain';
import { listedCaregiver } from './listings';
import type { Client, TestServer } from './testServer';

/** An owner and a caregiver with an empty thread, and a socket each. */
export async function chatPair(server: TestServer) {
  const caregiver = await listedCaregiver(server);
  const owner = await server.person('Sample owner');
  const opened = await owner.post('/threads', { userId: caregiver.id });
  expect(opened).toMatchObject({ status: 200 });
  return {
    threadId: opened.body.id as string,
    owner: { ...owner, live: await server.socket(owner) },
    caregiver: { ...caregiver, live: await server.socket(caregiver) },
  };
}

/** A thread's whole history, oldest first, read a page at a time. */
export async function historyOf(reader: Client, threadId: string, limit = 100) {
  const messages: ChatMessage[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const { body } = await reader.get(
      `/threads/${threadId}/messages?limit=${limit}&cursor=${cursor}`,
    );
    messages.push(...body.items);
    cursor = body.nextCursor;
  }
  return messages.reverse();
}
