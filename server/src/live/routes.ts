import websocket from '@fastify/websocket';
import { logRequest } from '../http/logging';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { LIVE_CHANNEL, readAnnouncements } from './announce';
import { attend } from './attend';
import { frameAllowance } from './frameAllowance';
import { SOCKET_LIMITS } from './limits';
import { Switchboard } from './switchboard';

/** The WebSocket at `/ws`, which relays what any server process announces. */
export const liveRoutes: Routes = (api, context) => {
  const switchboard = new Switchboard();
  const countFrame = frameAllowance(context.settings.RATE_LIMIT_PER_MINUTE);
  const exchange = { context, switchboard, countFrame, log: api.log };
  const attended = new Set<Promise<void>>();

  const options = { maxPayload: SOCKET_LIMITS.frameBytes, closeTimeout: SOCKET_LIMITS.closingMs };
  api.register(websocket, {
    options,
    // These are the peer's faults, and `ws` has already closed with the code that names each.
    errorHandler: (err) => api.log.debug({ err }, 'socket failed'),
    preClose: async () => {
      api.websocketServer.close();
      switchboard.endAll('stopping');
      await Promise.all(attended);
    },
  });

  api.register(async (scope) => {
    const stopListening = await context.database.listen(LIVE_CHANNEL, {
      hear: readAnnouncements((announcement) => switchboard.relay(announcement)),
      resumed: () => switchboard.endAll('gap'),
    });
    const heartbeat = setInterval(
      () => switchboard.peers.forEach((peer) => peer.beat()),
      SOCKET_LIMITS.heartbeatMs,
    );
    scope.addHook('onClose', async () => {
      clearInterval(heartbeat);
      await stopListening();
    });

    scope.route({
      method: 'GET',
      url: '/ws',
      // The session comes in the first frame, which keeps tokens out of addresses.
      config: { public: true },
      schema: { hide: true },
      handler: () => {
        throw new Refusal('badInput', 'This address takes WebSocket connections only.');
      },
      wsHandler: (socket, request) => {
        logRequest(request, 101);
        const attending = attend(exchange, socket).finally(() => attended.delete(attending));
        attended.add(attending);
      },
    });
  });
};
