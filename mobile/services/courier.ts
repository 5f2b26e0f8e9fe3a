import type { ServerFrame } from '@nearpaw/domain';
import { backoffMs } from '@/lib/backoff';
import { live } from '@/lib/live';
import { appStore } from '@/redux/appStore';
import type { Unsent } from '@/redux/outbox';
import { dequeue, markRefused, restoreQueue } from './outbox';

const RECEIPT_MS = 5_000;

const nextInLine = (): Unsent | undefined =>
  appStore.getState().outbox.find(({ refusal }) => refusal === undefined);

const isFinal = (status: number): boolean => status < 500 && status !== 429;

/**
 * Sends the queue until the returned function is called. Each message waits for the receipt of the
 * one before, which keeps the order; the server saves a client id once, so repeating is safe.
 */
export function startCourier(accountId: string): () => void {
  let underWay: string | undefined;
  let tries = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let restoring = 0;
  let stopped = false;

  function sendAfter(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(send, ms);
  }

  function send(): void {
    clearTimeout(timer);
    const message = nextInLine();
    if (message?.clientId !== underWay) tries = 0;
    underWay = message?.clientId;
    if (!message || restoring > 0 || stopped) return;
    const { threadId, clientId, text } = message;
    // Without a connection, the next `ready` starts this again.
    if (live.send({ type: 'message.send', threadId, clientId, text })) {
      sendAfter(Math.max(RECEIPT_MS, backoffMs(tries++)));
    }
  }

  async function resume(): Promise<void> {
    restoring += 1;
    await restoreQueue();
    restoring -= 1;
    send();
  }

  function hear(frame: ServerFrame): void {
    if (frame.type === 'ready') void resume();
    if (frame.type === 'message.new' && frame.message.senderId === accountId) {
      dequeue(frame.message.clientId);
    }
    if (frame.type === 'error' && frame.clientId) {
      if (isFinal(frame.status)) markRefused(frame.clientId, frame.message);
      else if (frame.clientId === underWay) sendAfter(backoffMs(tries - 1));
    }
  }

  const stopListening = live.listen(hear);
  const stopWatching = appStore.subscribe(() => {
    if (nextInLine()?.clientId !== underWay) send();
  });
  void resume();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopListening();
    stopWatching();
  };
}
