import type { WebSocket } from '@fastify/websocket';
import { SESSION_ENDED_CODE, type ServerFrame } from '@nearpaw/domain';
import type { Caller } from '../accounts/sessions';
import type { Clock } from '../clock';
import { SOCKET_LIMITS } from './limits';

const ENDINGS = {
  sessionEnded: [SESSION_ENDED_CODE, 'Please sign in again.'],
  silent: [1008, 'No auth frame came in time.'],
  replaced: [1008, 'This account has too many connections.'],
  stopping: [1001, 'The server is stopping.'],
  gap: [1012, 'Frames may have been missed. Reconnect and catch up.'],
  unavailable: [1013, 'Try again later.'],
} as const;

export type Ending = keyof typeof ENDINGS;

/** One open socket. */
export class Peer {
  caller?: Caller;
  /** Set once the session is confirmed. Nothing is delivered before that. */
  expiresAt?: Date;
  /** Closed from our side, so frames still waiting are dropped. */
  ended = false;
  private answered = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
  ) {
    socket.on('pong', () => (this.answered = true));
    socket.on('message', () => (this.answered = true));
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  deliver(frame: ServerFrame): void {
    this.endIfExpired();
    if (this.expiresAt && !this.ended) this.send(frame);
  }

  end(ending: Ending): void {
    const [code, reason] = ENDINGS[ending];
    this.ended = true;
    this.socket.close(code, reason);
  }

  endIfExpired(): void {
    if (this.expiresAt && this.expiresAt <= this.clock.now()) this.end('sessionEnded');
  }

  /** Drops a peer that has said nothing since the last beat. */
  beat(): void {
    if (!this.answered) return this.socket.terminate();
    this.answered = false;
    this.socket.ping();
    this.endIfExpired();
  }
}
