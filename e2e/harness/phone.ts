import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  ConsoleMessage,
  Page,
} from 'playwright';
import type { GeoPoint, Role } from '@nearpaw/domain';
import { ROOT } from '../../scripts/processes';
import type { Person } from './api';
import { LARGE_TEXT } from './largeText';

export const PATIENCE_MS = 30_000;

/** All that may be asked of Mapbox: a tile's numbers, and the public token. */
export const TILE_ADDRESS =
  /^https:\/\/api\.mapbox\.com\/styles\/v1\/mapbox\/streets-v12\/tiles\/256\/\d+\/\d+\/\d+@2x\?access_token=pk\.[\w.-]+$/;
const PLAIN_TILE = {
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><path d="M0 0h1v1H0z" fill="linen"/></svg>',
};

/** A page logs what its policy forbids by itself. A service worker must be asked to. */
const LOG_FORBIDDEN = `addEventListener('securitypolicyviolation', ({ blockedURI }) =>
  console.error('The Content Security Policy forbids ' + blockedURI))`;

export interface PhoneOptions {
  /** Who is signed in: by default a fresh owner, with null nobody. */
  as?: Person | null;
  role?: Role;
  /** The first screen, below /app/. */
  path?: string;
  timeZone?: string;
  locale?: string;
  /** Grants the location permission. Without it, the permission is denied. */
  position?: GeoPoint;
  viewport?: { width: number; height: number };
  /** Text at 200%, as with a phone’s largest setting. */
  largeText?: boolean;
  /** What becomes of requests for Mapbox tiles, which are never sent. */
  tiles?: 'plain' | 'failing';
  /** Lets the service worker keep the app's files. It hides their requests from `page.route`. */
  keepsApp?: boolean;
}

/** The session as the app itself keeps it. Set once, so that signing out survives a reload. */
function keptSession(
  origin: string,
  { as, role }: PhoneOptions,
): BrowserContextOptions['storageState'] {
  if (!as) return undefined;
  const value = JSON.stringify({ token: as.token, accountId: as.id, role });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'nearpaw.session', value }] }] };
}

/** A browser profile of its own, shaped like a phone. What must never happen goes to `faults`. */
export async function newPhone(
  browser: Browser,
  origin: string,
  options: PhoneOptions,
  faults: string[],
): Promise<BrowserContext> {
  const { position, tiles = 'plain' } = options;
  const phone = await browser.newContext({
    baseURL: `${origin}/app/`,
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: options.locale ?? 'en-US',
    timezoneId: options.timeZone ?? 'Europe/Berlin',
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    serviceWorkers: options.keepsApp ? 'allow' : 'block',
    storageState: keptSession(origin, options),
  });
  phone.setDefaultTimeout(PATIENCE_MS);
  if (options.largeText) await phone.addInitScript(LARGE_TEXT);
  phone.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  // What the server's policy forbids never becomes a request, and shows only in a console.
  const noteForbidden = (line: ConsoleMessage): void => {
    if (line.text().includes('Content Security Policy')) faults.push(line.text());
  };
  phone.on('console', noteForbidden);
  phone.on('serviceworker', (worker) => {
    // Fails only when the phone closes first.
    worker
      .on('console', noteForbidden)
      .evaluate(LOG_FORBIDDEN)
      .catch(() => undefined);
  });

  const isOutside = (url: URL): boolean => url.host !== new URL(origin).host;
  await phone.route(isOutside, (route) => {
    const url = route.request().url();
    if (!TILE_ADDRESS.test(url)) faults.push(`Request outside our server: ${url}`);
    else if (tiles === 'plain') return route.fulfill(PLAIN_TILE);
    return route.abort();
  });
  await phone.routeWebSocket(isOutside, (socket) => {
    faults.push(`Socket outside our server: ${socket.url()}`);
    return socket.close();
  });
  return phone;
}

/** Saves a PNG once fonts and pictures are in. A relative name goes under .cache/screenshots. */
export async function screenshot(page: Page, name: string): Promise<string> {
  const path = resolve(ROOT, '.cache/screenshots', name.replace(/(\.png)?$/, '.png'));
  await mkdir(dirname(path), { recursive: true });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.getClientRects().length === 0),
  );
  // Sheets and fades run in JavaScript, so the only sign that they are over is a still picture.
  let [before, now]: (Buffer | undefined)[] = [];
  for (let tries = 0; tries < 10 && !(before && now?.equals(before)); tries += 1) {
    await page.waitForTimeout(150);
    [before, now] = [now, await page.screenshot({ path, animations: 'disabled' })];
  }
  return path;
}
