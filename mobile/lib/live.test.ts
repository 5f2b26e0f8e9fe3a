import { SESSION_ENDED_CODE } from '@nearpaw/domain';
import { appStore } from '@/redux/appStore';
import { signedIn } from '@/redux/session';
import { live } from './live';

// A scripted socket on a fake clock, since these rules take minutes. chat.test.tsx has the real one.
let dialled: ScriptedSocket[];

class ScriptedSocket {
  at = Date.now();
  sent: unknown[] = [];
  closed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  constructor() {
    dialled.push(this);
  }
  send = (text: string) => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  say = (type: string) => this.onmessage?.({ data: JSON.stringify({ type }) });
  drop = (code = 1006) => this.onclose?.({ code });
  accept() {
    this.onopen?.();
    this.say('ready');
  }
}

const last = () => dialled.at(-1)!;
let close: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  dialled = [];
  Object.assign(globalThis, { WebSocket: ScriptedSocket });
  appStore.dispatch(signedIn({ token: 'first', accountId: 'a' }));
  close = live.open('first');
});
afterEach(() => close());

function waitAfterDrop() {
  const droppedAt = Date.now();
  last().drop();
  jest.advanceTimersToNextTimer();
  return last().at - droppedAt;
}

it('sends auth first, and nothing else until the server is ready', () => {
  last().onopen?.();
  expect(live.send({ type: 'ping' })).toBe(false);
  last().say('ready');
  expect(live.send({ type: 'ping' })).toBe(true);
  expect(last().sent).toEqual([{ type: 'auth', token: 'first' }, { type: 'ping' }]);
});

it('backs off from 1 s to 30 s, and starts over after a good connection', () => {
  for (const longest of [1, 2, 4, 8, 16, 30, 30]) {
    const seconds = waitAfterDrop() / 1000;
    expect(seconds).toBeLessThanOrEqual(longest);
    expect(seconds).toBeGreaterThanOrEqual(Math.max(1, 0.75 * longest));
  }
  last().accept();
  expect(waitAfterDrop()).toBe(1000);
});

it('tries at once when asked to check, and never holds two sockets', () => {
  last().drop();
  live.check();
  live.check();
  expect(dialled.map(({ closed }) => closed)).toEqual([true, true, false]);
});

it('keeps a quiet connection that answers pings, and replaces one that does not', () => {
  last().accept();
  jest.advanceTimersByTime(25_000);
  expect(last().sent.at(-1)).toEqual({ type: 'ping' });
  last().say('pong');
  jest.advanceTimersByTime(34_000);
  expect(dialled).toHaveLength(1);
  jest.advanceTimersByTime(2_000);
  expect(dialled.map(({ closed }) => closed)).toEqual([true, false]);
});

it('signs out when its own session has ended, and stops trying', () => {
  last().drop(SESSION_ENDED_CODE);
  expect(appStore.getState().session).toBeNull();
  jest.advanceTimersByTime(60_000);
  expect(dialled).toHaveLength(1);
});

it('leaves a later session alone', () => {
  appStore.dispatch(signedIn({ token: 'second', accountId: 'a' }));
  last().drop(SESSION_ENDED_CODE);
  expect(appStore.getState().session?.token).toBe('second');
});
