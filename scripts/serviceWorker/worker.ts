// Runs in the browser. It keeps the web app's own files, and never an answer of the API.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

interface InstallEvent extends ExtendableEvent {
  addRoutes?(rules: { condition: { urlPattern: string }; source: string }[]): Promise<void>;
}

const PATIENCE_MS = 3000;

/** The server's page comes first, so that a new release shows at the next load. */
async function page(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const tooSlow = new Promise<undefined>((done) => setTimeout(done, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  if (answer && answer.status < 500) return answer;
  return (await matchPrecache('index.html')) ?? fresh;
}

registerRoute(new NavigationRoute(({ request }) => page(request)));
precacheAndRoute(APP_FILES);
clientsClaim();

self.addEventListener('install', (event: InstallEvent) => {
  void self.skipWaiting();
  // Where the browser knows these rules, a request to the API doesn't wait for this worker to wake.
  void event.addRoutes?.([
    { condition: { urlPattern: `${self.registration.scope}*` }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]);
});
