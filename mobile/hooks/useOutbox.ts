import { randomUUID } from 'expo-crypto';
import { shallowEqual, useSelector } from 'react-redux';
import type { DeviceState } from '@/redux/appStore';
import type { Unsent } from '@/redux/outbox';
import { dequeue, enqueue } from '@/services/outbox';

export interface Outbox {
  /** Oldest first. */
  unsent: Unsent[];
  send: (text: string) => void;
  remove: (clientId: string) => void;
}

/** One thread's part of the chat queue. */
export function useOutbox(threadId: string): Outbox {
  const unsent = useSelector(
    ({ outbox }: DeviceState) => outbox.filter((message) => message.threadId === threadId),
    shallowEqual,
  );
  return {
    unsent,
    send: (text) => void enqueue({ clientId: randomUUID(), threadId, text }),
    remove: dequeue,
  };
}
