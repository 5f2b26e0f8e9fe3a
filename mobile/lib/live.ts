import { SESSION_ENDED_CODE, type ClientFrame, type ServerFrame } from '@nearpaw/domain';
import { appStore } from '@/redux/appStore';
import { signedOut } from '@/redux/session';
import { backoffMs } from './backoff';
import { doubtConnection } from './connection';
import { serverAddress } from './serverAddress';

const QUIET_MS = 25_000;
const ANSWER_MS = 10_000;

type Listener = (frame: ServerFrame) => void;

const listeners = new Set<Listener>();

/** One session's socket, opened again whenever it is lost. */
class Line {
  ready = false;
  private readonly token: string;
  private socket?: WebSocket;
  private failures = 0;
  /** Whatever is due next: another try, a ping, or giving up on an answer. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(token: string) {
    this.token = token;
    this.dial();
  }

  send(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  check(): void {
    if (this.ready) this.ping();
    else this.dial();
  }

  hangUp(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.ready = false;
    this.socket = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms);
  }

  private dial(): void {
    this.hangUp();
    const socket = new WebSocket(`${serverAddress().replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    socket.onopen = () => this.send({ type: 'auth', token: this.token });
    socket.onmessage = ({ data }) => this.hear(JSON.parse(String(data)) as ServerFrame);
    socket.onclose = ({ code }) => (code === SESSION_ENDED_CODE ? this.end() : this.redial());
    // A close follows every error.
    socket.onerror = () => undefined;
    this.after(ANSWER_MS, () => this.redial());
  }

  private hear(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.ready = true;
      this.failures = 0;
    }
    if (this.ready) this.after(QUIET_MS, () => this.ping());
    for (const listener of [...listeners]) listener(frame);
  }

  /** A connection that died in a tunnel or during sleep never closes: only silence shows it. */
  private ping(): void {
    this.send({ type: 'ping' });
    this.after(ANSWER_MS, () => this.redial());
  }

  private redial(): void {
    if (this.ready) doubtConnection();
    this.hangUp();
    this.after(backoffMs(this.failures++), () => this.dial());
  }

  private end(): void {
    this.hangUp();
    // A late refusal of an earlier session must not end the present one.
    if (appStore.getState().session?.token === this.token) appStore.dispatch(signedOut());
  }
}

let current: Line | undefined;

/** The app's one socket. */
export const live = {
  /** Stays connected as this session until the returned function is called. */
  open(token: string): () => void {
    const line = new Line(token);
    current = line;
    return () => {
      line.hangUp();
      if (current === line) current = undefined;
    };
  },

  /** False when there is no connection. True is no receipt: the frame may still be lost. */
  send(frame: ClientFrame): boolean {
    if (!current?.ready) return false;
    current.send(frame);
    return true;
  },

  /** Cuts short the wait for another try, or makes sure that an open connection is alive. */
  check: (): void => current?.check(),

  listen(listener: Listener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
