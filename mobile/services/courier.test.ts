import type { ClientFrame, ServerFrame } from '@nearpaw/domain';
import { live } from '@/lib/live';
import { appStore } from '@/redux/appStore';
import { signedIn } from '@/redux/session';
import { startCourier } from './courier';
import { enqueue } from './outbox';

// The real server can't be made to fail on cue, so its part is scripted here.
it('holds the order through failures that pass, and steps over a refusal', async () => {
  jest.useFakeTimers();
  const sent: string[] = [];
  let hear: (frame: ServerFrame) => void = () => {};
  jest.spyOn(live, 'listen').mockImplementation((listener) => ((hear = listener), () => {}));
  jest.spyOn(live, 'send').mockImplementation((frame: ClientFrame) => {
    return frame.type === 'message.send' && sent.push(frame.text) > 0;
  });
  const fail = (status: number) => hear({ type: 'error', status, message: 'No.', clientId: 'A' });
  const after = async (ms: number) => (await jest.advanceTimersByTimeAsync(ms), sent.join(''));

  appStore.dispatch(signedIn({ token: 'token', accountId: 'me' }));
  const stop = startCourier('me');
  for (const text of 'AB') void enqueue({ clientId: text, threadId: 'thread', text });
  expect(await after(0)).toBe('A');
  fail(429);
  expect([await after(999), await after(1)]).toEqual(['A', 'AA']);
  fail(500);
  expect([await after(1499), await after(501)]).toEqual(['AA', 'AAA']);
  // No answer at all.
  expect(await after(5000)).toBe('AAAA');
  fail(404);
  expect(await after(0)).toBe('AAAAB');
  expect(appStore.getState().outbox.map(({ refusal }) => refusal)).toEqual(['No.', undefined]);
  stop();
});
