import { reportNetwork } from './fakes/netInfo';
import { setSocketLink } from './fakes/socket';
import { noConnection } from './server';

const realFetch = globalThis.fetch;

/** Cuts the sockets, and answers all requests in the server's place. The phone's network stays up. */
export function loseServer(answer: (init: RequestInit) => Promise<Response> = noConnection) {
  globalThis.fetch = (_url, init = {}) => answer(init);
  setSocketLink('down');
}

export function regainServer() {
  globalThis.fetch = realFetch;
  setSocketLink('up');
}

export function airplaneMode(on: boolean) {
  if (on) loseServer();
  else regainServer();
  reportNetwork(!on);
}

afterEach(regainServer);
