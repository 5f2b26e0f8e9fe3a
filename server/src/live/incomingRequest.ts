import { IncomingMessage } from 'node:http';

/**
 * Once a server takes upgrades, Node treats every request that offers one as an upgrade and drops
 * its body. Some HTTP clients offer `h2c` by default, so only a WebSocket at `/ws` may count as
 * one. Refused anywhere else, it would also stay open with no time-out.
 */
export class IncomingRequest extends IncomingMessage {
  declare private offersUpgrade: boolean;

  get upgrade(): boolean {
    return (
      this.offersUpgrade &&
      this.method === 'GET' &&
      /^\/ws(\?|$)/.test(this.url ?? '') &&
      this.headers.upgrade?.toLowerCase() === 'websocket'
    );
  }

  set upgrade(offered: boolean) {
    this.offersUpgrade = offered;
  }
}
