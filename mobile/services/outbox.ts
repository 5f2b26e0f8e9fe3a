import { z } from 'zod';
import { accountStorage } from '@/lib/accountStorage';
import { appStore } from '@/redux/appStore';
import {
  dequeued,
  marked,
  outboxSlice,
  queued,
  restored,
  unsentShape,
  type Unsent,
} from '@/redux/outbox';

const STORED_AS = 'chatQueue.v1';
const storedQueue = z.array(unsentShape).catch([]);

const signedInAs = (): string | undefined => appStore.getState().session?.accountId;

/**
 * Applies the action to the stored queue as well, in place of writing this app's whole queue over
 * it: another browser tab may have messages there.
 */
async function change(
  action: ReturnType<typeof queued | typeof dequeued | typeof marked>,
): Promise<boolean> {
  const accountId = signedInAs();
  if (!accountId) return false;
  appStore.dispatch(action);
  return accountStorage(accountId).update(STORED_AS, (stored) =>
    outboxSlice.reducer(storedQueue.parse(stored), action),
  );
}

export async function enqueue(message: Unsent): Promise<void> {
  const stored = await change(queued(message));
  if (!stored) appStore.dispatch(marked({ clientId: message.clientId, volatile: true }));
}

export const dequeue = (clientId: string): void => void change(dequeued(clientId));

export const markRefused = (clientId: string, refusal: string): void =>
  void change(marked({ clientId, refusal }));

export async function restoreQueue(): Promise<void> {
  const accountId = signedInAs();
  if (!accountId) return;
  const stored = storedQueue.parse(await accountStorage(accountId).read(STORED_AS));
  if (stored.length > 0 && accountId === signedInAs()) appStore.dispatch(restored(stored));
}
