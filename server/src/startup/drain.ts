import type { Socket } from 'node:net';
import type { Api } from '../http/routes';

/** Both are within the ten seconds that container runtimes wait before they kill. */
const CUT_OFF_MS = 7_000;
const GIVE_UP_MS = 9_500;
const SWEEP_MS = 50;

/**
 * Gives the way to stop a server: it takes no new connection, closes its sockets and answers the
 * requests under way. Whoever is too slow is cut off, and a process that is still stuck is ended.
 */
export function prepareDrain(api: Api): () => Promise<void> {
  // Node's own list forgets a connection once it has become a WebSocket.
  const open = new Set<Socket>();
  api.server.on('connection', (socket) =>
    open.add(socket.once('close', () => open.delete(socket))),
  );

  function cutOff(): void {
    api.log.warn({ connections: open.size }, 'cut off connections that did not finish');
    for (const socket of open) socket.destroy();
  }

  function giveUp(): never {
    api.log.error('ended with work unfinished');
    process.exit(1);
  }

  /** A browser opens spare connections, which Node does not count as idle. */
  function sweep(): void {
    api.server.closeIdleConnections();
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    api.log.info('stopping');
    setTimeout(giveUp, GIVE_UP_MS).unref();
    const timers = [setInterval(sweep, SWEEP_MS), setTimeout(cutOff, CUT_OFF_MS)];
    await api.close().finally(() => timers.forEach(clearTimeout));
  };
}
