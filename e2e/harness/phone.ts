import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright';
import type { GeoPoint, Role } from '@nearpaw/domain';
import { ROOT } from '../../scripts/processes';
import type { Person } from './api';

export const PATIENCE_MS = 30_000;

const TILE_ORIGIN = 'https://api.mapbox.com';
const PLAIN_TILE = {
  contentType: 'image/svg+xml',
  body: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><path d="M0 0h1v1H0z" fill="linen"/></svg>',
};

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
  /** What becomes of requests for Mapbox tiles, which are never sent. */
  tiles?: 'plain' | 'failing';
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
    storageState: keptSession(origin, options),
  });
  phone.setDefaultTimeout(PATIENCE_MS);
  phone.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));

  const isOutside = (url: URL): boolean => url.host !== new URL(origin).host;
  await phone.route(isOutside, (route) => {
    const url = new URL(route.request().url());
    if (url.origin !== TILE_ORIGIN) faults.push(`Request outside our server: ${url}`);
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
