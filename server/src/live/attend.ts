import type { WebSocket } from '@fastify/websocket';
import { answerFrame, type Exchange } from './answerFrame';
import { SOCKET_LIMITS } from './limits';
import { Peer } from './peer';

/** Answers a socket's frames one at a time. Settles when it has closed and none is under way. */
export async function attend(exchange: Exchange, socket: WebSocket): Promise<void> {
  const { context, switchboard } = exchange;
  const peer = new Peer(socket, context.clock);
  if (!switchboard.admit(peer)) return peer.end('unavailable');
  const silence = setTimeout(() => peer.end('silent'), SOCKET_LIMITS.signInMs);

  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data) => {
    clearTimeout(silence);
    if (++waiting >= SOCKET_LIMITS.waitingFrames) socket.pause();
    turn = turn.then(async () => {
      await answerFrame(exchange, peer, data.toString());
      if (--waiting < SOCKET_LIMITS.waitingFrames && socket.isPaused) socket.resume();
    });
  });

  await new Promise((closed) => socket.once('close', closed));
  clearTimeout(silence);
  await turn;
  switchboard.remove(peer);
}
