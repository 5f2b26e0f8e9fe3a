import type { Page } from 'playwright';
import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite({ settings: { MAPBOX_TOKEN: 'pk.sample' } });

const placeField = (page: Page) => page.getByPlaceholder('Town, address or US ZIP');
const choices = (page: Page) =>
  page.getByRole('group', { name: 'Matching places' }).getByRole('button');

test('Enter picks none of several Springfields, but does pick an address’s town', async () => {
  const page = await demo.open();
  await placeField(page).pressSequentially('Springfield');
  await placeField(page).press('Enter');
  await expect(choices(page).filter({ hasText: 'Illinois, United States' })).toBeVisible();
  await expect(placeField(page)).toHaveValue('Springfield');

  await placeField(page).fill('12 Oak Street, Portland, ME');
  await placeField(page).press('Enter');
  await expect(placeField(page)).toHaveValue('Portland, Maine, United States');
  await expect(page.getByText('Matched the town')).toBeVisible();
});

test('places for earlier text go at once, and a failed look-up can be tried again', async () => {
  const page = await demo.open();
  await placeField(page).fill('Lyon');
  await expect(choices(page).first()).toContainText('France');

  await page.route('**/places?q=Oslo', (route) => route.abort());
  await placeField(page).fill('Oslo');
  expect(await choices(page).count()).toBe(0);
  await expect(page.getByText('Check your connection')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(choices(page).first()).toContainText('Norway');
});

test('the device’s position is named, and never sent exactly', async () => {
  const page = await demo.open({ position: { lat: 52.498765, lng: 13.418123 } });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url()));
  await page.getByRole('button', { name: 'Use my location' }).first().click();
  await expect(placeField(page)).toHaveValue('Kreuzberg, Berlin, Germany');
  await expect.poll(() => sent.join()).toContain('/caregivers/search');
  expect(sent.join()).not.toMatch(/52\.4987|13\.4181/);
});

test('with failing tiles, one pin across the antimeridian reaches both its caregivers', async () => {
  const home = { lat: -16.8, lng: -179.98 };
  await demo.caregiver(home, { displayName: '<b>Sample A</b>' });
  await demo.caregiver(home, { displayName: 'Sample B' });
  const page = await demo.open({ path: 'search?lat=-16.8&lng=179.98&view=map', tiles: 'failing' });

  const map = page.getByRole('group', { name: /^Map of caregivers/ });
  const pin = map.getByRole('button', { name: /Sample/ });
  await expect(pin).toHaveAccessibleName(/and 1 more here/);
  await expect(map.getByRole('link')).toHaveText([/Mapbox/, /OpenStreetMap/, 'Improve this map']);

  const reached = [];
  for (const badge of ['1/2', '2/2']) {
    await pin.click();
    await expect(pin).toContainText(badge);
    reached.push(await page.getByText(/Sample [AB]/).innerText());
  }
  expect(reached.sort()).toEqual(['<b>Sample A</b>', 'Sample B']);
});
