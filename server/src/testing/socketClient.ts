import { EventEmitter, once } from 'node:events';
import type { ChatMessage, ServerFrame } from '@nearpaw/domain';
import { WebSocket, type ClientOptions } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface SocketClient {
  socket: WebSocket;
  /** Every frame that has come and that `next` has not taken. */
  frames: ServerFrame[];
  send(frame: object): void;
  /** Takes the oldest frame of this type, waiting for one if need be. Rejects if the socket closes. */
  next<Type extends ServerFrame['type']>(type: Type): Promise<FrameOf<Type>>;
  /** Sends a message and waits until it is saved. */
  say(threadId: string, text: string, clientId?: string): Promise<ChatMessage>;
  /** The close code. */
  closed: Promise<number>;
}

/** A socket to the server at this `http://` address, not yet signed in. */
export async function openSocket(url: string, options?: ClientOptions): Promise<SocketClient> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames: ServerFrame[] = [];
  const changes = new EventEmitter();
  socket.on('message', (data) => {
    frames.push(JSON.parse(data.toString()) as ServerFrame);
    changes.emit('change');
  });
  const closed = new Promise<number>((done) => socket.once('close', done));
  void closed.then(() => changes.emit('change'));
  await once(socket, 'open');

  async function take(isWanted: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    for (;;) {
      const frame = frames.find(isWanted);
      if (frame) {
        frames.splice(frames.indexOf(frame), 1);
        return frame;
      }
      if (socket.readyState === socket.CLOSED) throw new Error(`Closed with ${await closed}.`);
      await once(changes, 'change');
    }
  }

  const send = (frame: object): void => socket.send(JSON.stringify(frame));
  return {
    socket,
    frames,
    closed,
    send,
    next: async (type) => (await take((frame) => frame.type === type)) as FrameOf<typeof type>,
    say: async (threadId, text, clientId = crypto.randomUUID()) => {
      send({ type: 'message.send', threadId, clientId, text });
      const answer = await take((frame) =>
        frame.type === 'message.new'
          ? frame.message.clientId === clientId
          : frame.type === 'error' && frame.clientId === clientId,
      );
      if (answer.type !== 'message.new') throw Object.assign(new Error(), answer);
      return answer.message;
    },
  };
}

/** A socket that has signed in and been told `ready`. */
export async function signedInSocket(
  url: string,
  token: string,
  options?: ClientOptions,
): Promise<SocketClient> {
  const client = await openSocket(url, options);
  client.send({ type: 'auth', token });
  await client.next('ready');
  return client;
}
