const strays: string[] = [];

/** Stops a request or socket that is not for our server. Recorded, since the app may catch the error. */
export function refuseOutside(address: string) {
  if (new URL(address).host === new URL(process.env.NEARPAW_API_URL!).host) return;
  strays.push(address);
  throw new TypeError(`Request outside our server: ${address}`);
}

/** The addresses that were refused since the last call. */
export const takeStrays = () => strays.splice(0);

const nodeFetch = globalThis.fetch;

export const phoneFetch: typeof fetch = async (target, init) => {
  refuseOutside(target instanceof Request ? target.url : String(target));
  return nodeFetch(target, init);
};

/** The app has no use for it, so this only notices where a library would go. */
export class PhoneXhr {
  open(_method: string, address: string) {
    refuseOutside(address);
  }
}
