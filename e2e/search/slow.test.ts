import type { Page, Route } from 'playwright';
import { BERLIN, demoForSuite, expect, test } from '../harness';
import { searchPath, searchScreen } from './searchScreen';

const demo = demoForSuite({ samples: true });
const path = searchPath(BERLIN, '&km=50');

async function opened() {
  const page = await demo.open({ path });
  const screen = searchScreen(page);
  await expect(screen.cards.first()).toBeVisible();
  return { page, screen };
}

/** The next search for walks gets no answer, unless its route is continued. */
async function stallWalks(page: Page) {
  let caught: (route: Route) => void;
  const stalled = new Promise<Route>((resolve) => (caught = resolve));
  await page.route(/search.*service=walk/, (route) => caught(route), { times: 1 });
  return { stalled };
}

async function pressAndSlideOff(page: Page, label: string) {
  const { tile, count } = searchScreen(page);
  await tile(label).hover();
  await page.mouse.down();
  await count.hover();
  await page.mouse.up();
}

const SOON = { timeout: 8000 };

test('a tap does not wait for the stalled search of an earlier touch', async () => {
  const { page, screen } = await opened();
  const { stalled } = await stallWalks(page);
  await pressAndSlideOff(page, 'Walks');
  await stalled;
  await screen.tile('Walks').click();
  await expect(screen.cards.first()).toContainText('/ visit per pet', SOON);
});

test('Refresh gives up on a stalled search', async () => {
  const { page, screen } = await opened();
  await stallWalks(page);
  await screen.tile('Walks').click();
  await expect(page.getByText('Searching…')).toBeVisible();
  await screen.button('Refresh').click();
  await expect(screen.cards.first()).toContainText('/ visit per pet', SOON);
});

test('a slow search opens at its first result, though the old list was scrolled', async () => {
  const { page, screen } = await opened();
  const { stalled } = await stallWalks(page);
  await screen.tile('Walks').click();
  await screen.cards.first().hover();
  await page.mouse.wheel(0, 900);
  await expect(screen.count).not.toBeInViewport();
  await expect(screen.cards.last()).toHaveCSS('opacity', '0.3');
  await (await stalled).continue();
  await expect(screen.count).toHaveText(/caregivers/);
  await expect(screen.count).toBeInViewport();
});

test('going back to an old search reads only its first page again', async () => {
  const { page, screen } = await opened();
  await screen.cards.first().hover();
  await Promise.all([page.waitForResponse(/cursor=/), page.mouse.wheel(0, 2000)]);
  await page.mouse.wheel(0, -4000);
  await screen.tile('Walks').click();
  await expect(screen.cards.first()).toContainText('/ visit per pet');

  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 20_000);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await Promise.all([page.waitForResponse(/caregivers\/search/), pressAndSlideOff(page, 'Walks')]);
  await page.evaluate(() => fetch('/health').then(() => undefined));
  expect(asked.filter((url) => url.includes('/caregivers/search'))).toHaveLength(1);
});
