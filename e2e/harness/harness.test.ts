import type { Request } from 'playwright';
import { BERLIN, demoForSuite, expect, test } from '.';
import { TILE_ADDRESS } from './phone';

const demo = demoForSuite({ settings: { MAPBOX_TOKEN: 'pk.sample' } });

/** Our own server under another name, so that nothing leaves even if a guard is broken. */
const otherOrigin = () => demo.url.replace('127.0.0.1', 'localhost');

test('a phone has the chosen clock, zone and position', async () => {
  await demo.setClock('2027-03-01T09:00:00Z');
  const page = await demo.open({ timeZone: 'Asia/Tokyo', position: BERLIN });
  await expect(page.locator('#root > *').first()).toBeVisible();
  expect(await page.evaluate(() => new Date().toString())).toContain('Mar 01 2027 18:0');
  const latitude = await page.evaluate(
    () =>
      new Promise((found) =>
        navigator.geolocation.getCurrentPosition(({ coords }) => found(coords.latitude)),
      ),
  );
  expect(latitude).toBe(BERLIN.lat);
});

test('a page error is a fault', async () => {
  const page = await demo.open({ as: null });
  await Promise.all([
    page.context().waitForEvent('weberror'),
    page.evaluate('queueMicrotask(() => { throw new Error("planted"); })'),
  ]);
  await expect(demo.closePhones()).rejects.toThrow(/Page error.*planted/);
});

test('a request to another server is stopped, and is a fault', async () => {
  const page = await demo.open({ as: null });
  const elsewhere = `${otherOrigin()}/health`;
  await expect(page.goto(elsewhere)).rejects.toThrow('ERR_FAILED');
  await expect(demo.closePhones()).rejects.toThrow(`Request outside our server: ${elsewhere}`);
});

test('a socket to another server is stopped, and is a fault', async () => {
  const page = await demo.open({ as: null });
  await page.evaluate(
    (url) => new Promise((closed) => (new WebSocket(url).onclose = () => closed(true))),
    `${otherOrigin().replace('http', 'ws')}/ws`,
  );
  await expect(demo.closePhones()).rejects.toThrow('Socket outside our server');
});

test('the service worker’s fetch from another server is stopped, and is a fault', async () => {
  const page = await demo.open({ keepsApp: true, path: 'pets' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const [worker] = page.context().serviceWorkers();
  const logged = worker!.waitForEvent('console');
  const attempt = worker!.evaluate(`fetch('${otherOrigin()}/health', { mode: 'no-cors' })`);
  await expect(attempt).rejects.toThrow('Failed to fetch');
  await logged;
  await expect(demo.closePhones()).rejects.toThrow(`forbids ${otherOrigin()}`);
});

test('with a token, the map asks Mapbox for tiles alone, and tells it nothing of the search', async () => {
  await demo.caregiver();
  const page = await demo.open({ path: `search?lat=${BERLIN.lat}&lng=${BERLIN.lng}` });
  const outside: Request[] = [];
  page.on('request', (sent) => !sent.url().startsWith(demo.url) && outside.push(sent));
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(() => outside.length).toBeGreaterThan(1);
  for (const sent of outside) {
    expect(sent.url()).toMatch(TILE_ADDRESS);
    expect(sent.headers().referer).toBe(`${demo.url}/`);
    expect(sent.headers()).not.toHaveProperty('authorization');
  }
});
