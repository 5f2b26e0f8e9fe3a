import { setTimeout as sleep } from 'node:timers/promises';
import type { ChatMessage } from '@nearpaw/domain';
import type { ServerProcess } from '../scripts/serverProcess';
import { signedInSocket, type SocketClient } from '../server/src/testing/socketClient';
import type { Fleet, Work } from './fleet';

const TIMEOUT_MS = 15_000;
const RETRY_MS = 200;

/** What all of the phones share. */
export interface Network {
  fleet: Fleet;
  /** Ends the run, so that no retry goes on for ever. */
  abandon: AbortSignal;
  count(what: string): void;
}

/** `body` is missing when the request was refused. `unanswered` counts the tries before it. */
export interface Reply<Body> {
  status: number;
  body?: Body;
  unanswered: number;
}

type Answer<Body> = Omit<Reply<Body>, 'unanswered'>;

/** One person's connection. As in the app, whatever gets no answer, or a 503, is sent again. */
export class Phone {
  token = '';
  private line?: { server: ServerProcess; client: SocketClient };

  constructor(private readonly network: Network) {}

  private async persist<Body>(
    what: string,
    send: () => Promise<Answer<Body>>,
  ): Promise<Reply<Body>> {
    const { abandon, count } = this.network;
    for (let unanswered = 0; ; unanswered += 1) {
      abandon.throwIfAborted();
      const answer = await send().catch(() => undefined);
      if (answer?.status === 400 || answer?.status === 500) {
        throw new Error(`${what} gave ${answer.status}.`);
      }
      count(answer && answer.status !== 503 ? 'requests answered' : 'requests sent again');
      if (answer && answer.status !== 503) return { ...answer, unanswered };
      await sleep(RETRY_MS);
    }
  }

  /** A Buffer is sent as a JPEG. */
  call<Body>(method: string, path: string, body?: object, work?: Work): Promise<Reply<Body>> {
    const { fleet } = this.network;
    const isBytes = Buffer.isBuffer(body);
    const request = {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
      },
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
    };
    return this.persist(`${method} ${path}`, async () => {
      const server = fleet.next();
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await fleet.fly(server, work, () =>
        fetch(server.url + path, { ...request, signal }),
      );
      const text = await reply.text();
      const isJson = reply.headers.get('content-type')?.includes('json');
      return { status: reply.status, ...(reply.ok && { body: isJson ? JSON.parse(text) : text }) };
    });
  }

  /** For a request that nothing in the soak gives the server a reason to refuse. */
  async must<Body>(method: string, path: string, body?: object, work?: Work): Promise<Body> {
    const reply = await this.call<Body>(method, path, body, work);
    if (reply.body === undefined) throw new Error(`${method} ${path} gave ${reply.status}.`);
    return reply.body;
  }

  private async connected(): Promise<NonNullable<Phone['line']>> {
    if (this.line && this.line.client.socket.readyState === this.line.client.socket.OPEN) {
      return this.line;
    }
    const server = this.network.fleet.next();
    return (this.line = { server, client: await signedInSocket(server.url, this.token) });
  }

  say(threadId: string, text: string, clientId: string): Promise<Reply<ChatMessage>> {
    return this.persist('message.send', async () => {
      const { server, client } = await this.connected();
      client.frames.length = 0;
      const timer = setTimeout(() => client.socket.terminate(), TIMEOUT_MS);
      try {
        const send = (): Promise<ChatMessage> => client.say(threadId, text, clientId);
        return { status: 200, body: await this.network.fleet.fly(server, 'message', send) };
      } catch (error) {
        return { status: (error as { status?: number }).status ?? 503 };
      } finally {
        clearTimeout(timer);
      }
    });
  }

  /** Has no receipt, so it is not sent again. */
  markRead(threadId: string, messageId: string): void {
    this.line?.client.send({ type: 'message.read', threadId, messageId });
  }

  hangUp(): void {
    this.line?.client.socket.terminate();
  }
}
