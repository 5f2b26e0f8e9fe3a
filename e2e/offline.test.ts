import type { Page, Route } from 'playwright';
import { describe } from 'vitest';
import { BERLIN, demoForSuite, expect, test, type Demo } from './harness';
import { searchPath, searchScreen } from './search/searchScreen';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const banner = (page: Page) => page.getByText('Offline', { exact: true });
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** An owner of one dog, whose phone has the whole app and has shown a search with one result. */
async function afterSearch(demo: Demo, place: { lat: number; lng: number }, keepsApp = true) {
  const caregiver = await demo.caregiver({ ...place, bio: 'A garden with a pond.' });
  const owner = await demo.person();
  await owner.addPet();
  const path = searchPath(place, '&service=boarding');
  const page = await demo.open({ as: owner, path, keepsApp });
  await searchScreen(page).expectTotal(1);
  if (keepsApp) await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  return { caregiver, owner, page, card: searchScreen(page).card(caregiver.id) };
}

describe('while the server runs', () => {
  const demo = demoForSuite();

  test('check 11: in airplane mode a profile shows under the Offline banner, with Book disabled', async () => {
    const { owner, page, card } = await afterSearch(demo, BERLIN);
    await page.context().setOffline(true);
    await card.click();
    await expect(page.getByText('Not saved on this device')).toBeVisible();
    await expect(button(page, /^Book$/)).toBeDisabled();
    await page.context().setOffline(false);
    await expect(button(page, /^Book$/)).toBeEnabled();
    await button(page, 'Back').click();

    await page.context().setOffline(true);
    await expect(banner(page)).toBeVisible();
    await card.click();
    await expect(page.getByText('A garden with a pond.')).toBeVisible();
    await expect(button(page, /^Book$/)).toBeDisabled();
    await expect(banner(page)).toBeVisible();

    await button(page, 'Back').click();
    await searchScreen(page).tile('Walks').click();
    await expect(page.getByText('No connection')).toBeVisible();
    await tab(page, 'Bookings').click();
    await expect(page.getByText('Not saved on this device')).toBeVisible();
    await tab(page, 'Pets').click();
    await button(page, /^Biscuit/).click();
    await page.getByLabel('Name', { exact: true }).fill('Biscuit II');
    await expect(button(page, 'Save')).toBeDisabled();

    await page.context().setOffline(false);
    await expect(banner(page)).toHaveCount(0);
    await button(page, 'Save').click();
    await expect.poll(() => owner.get('/pets')).toMatchObject({ items: [{ name: 'Biscuit II' }] });
    await tab(page, 'Bookings').click();
    await expect(page.getByText('Nothing coming up')).toBeVisible();
  });

  test('with only the API gone, the app is offline until it answers, and then refreshes', async () => {
    const { owner, page } = await afterSearch(demo, { lat: 48.14, lng: 11.58 }, false);
    await tab(page, 'Pets').click();
    await expect.poll(() => stored(page)).toContain('Biscuit');
    const outages: Record<string, (route: Route) => unknown> = {
      Refused: (route) => route.abort('connectionrefused'),
      Gateway: (route) => route.fulfill({ status: 502, body: '' }),
      Portal: (route) => route.fulfill({ status: 401, body: '<h1>Join our Wi-Fi</h1>' }),
      Silence: () => undefined,
    };

    for (const [name, answer] of Object.entries(outages)) {
      let down = true;
      await page.route(
        (url) => !url.pathname.startsWith('/app/'),
        (route) => (down ? answer(route) : route.continue()),
      );
      await page.reload();
      await expect(button(page, /^Biscuit/)).toBeVisible();
      await expect(banner(page)).toBeVisible();

      await owner.addPet({ name });
      down = false;
      await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
      await expect(banner(page)).toHaveCount(0);
    }
  });

  test('signing out offline leaves nothing for the next account', async () => {
    const { owner, page } = await afterSearch(demo, { lat: 53.55, lng: 9.99 });
    await expect.poll(() => stored(page)).toContain('Biscuit');
    await page.context().setOffline(true);
    await tab(page, 'Profile').click();
    await expect(banner(page)).toBeVisible();
    await button(page, /^Sign out/).click();
    await expect(page.getByText('Signing in needs a connection.')).toBeVisible();
    await expect.poll(() => stored(page)).not.toContain(owner.id);

    await page.context().setOffline(false);
    await button(page, 'Sign in').click();
    await page.getByRole('radio', { name: /^Owner/ }).click();
    await page.getByLabel('Your name').fill('Next owner');
    await button(page, 'Continue').click();
    await expect.poll(() => stored(page)).toContain('Next owner');
    await page.context().setOffline(true);
    await page.reload();
    await expect(banner(page)).toBeVisible();
    await expect(page.getByText('Biscuit')).toHaveCount(0);
    expect(await stored(page)).not.toMatch(/Biscuit|Sample caregiver/);
  });
});

describe('once the whole server is gone', () => {
  const demo = demoForSuite();

  test('a reload opens the app with its search, profile and pets', async () => {
    const { page, card } = await afterSearch(demo, BERLIN);
    await card.click();
    await expect.poll(() => stored(page)).toContain('A garden with a pond.');
    const kept = await page.evaluate(async () => {
      const names = await caches.keys();
      const lists = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
      return lists.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);

    await demo.stopServer();
    const session = await page.context().newCDPSession(page);
    await session.send('Network.clearBrowserCache');
    await page.reload();
    await expect(page.getByText('A garden with a pond.')).toBeVisible();
    await expect(button(page, /^Book$/)).toBeDisabled();

    await page.goto('');
    await expect(card).toBeVisible();
    await expect(banner(page)).toBeVisible();
    await tab(page, 'Pets').click();
    await expect(button(page, /^Biscuit/)).toBeVisible();
  });
});
