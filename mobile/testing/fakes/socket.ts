import { WebSocket } from 'ws';
import { refuseOutside } from './network';

/** On a `deaf` link frames go out, and none come in. */
type Link = 'up' | 'down' | 'deaf';

let link: Link = 'up';
const sockets = new Set<WebSocket>();

/** A real socket, over a link that a test can break. */
export class PhoneSocket extends WebSocket {
  constructor(url: string) {
    refuseOutside(url);
    super(url);
    sockets.add(this);
    this.on('close', () => sockets.delete(this));
    this.on('error', () => undefined);
    if (link === 'down') this.terminate();
  }

  override emit(event: string | symbol, ...args: unknown[]) {
    return !(link === 'deaf' && event === 'message') && super.emit(event, ...args);
  }
}

export function setSocketLink(state: Link) {
  link = state;
  if (link === 'down') for (const socket of sockets) socket.terminate();
}
