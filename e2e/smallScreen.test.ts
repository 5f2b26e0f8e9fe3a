import type { Locator, Page } from 'playwright';
import { BERLIN, demoForSuite, expect, test } from './harness';

const demo = demoForSuite();
const viewport = { width: 320, height: 568 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const expectInView = (part: Locator) => expect(part).toBeInViewport({ ratio: 0.99 });

test('with large text and a long name, the map, the booking and the payment stay in reach', async () => {
  await demo.setClock('2030-03-01T09:00:00Z');
  await demo.caregiver({}, { displayName: 'Sample Featherstonehaugh-Cholmondeley' });
  const owner = await demo.person();
  const pet = await owner.addPet();
  const need = `pets=${pet.id}&service=boarding&from=2030-03-10&to=2030-03-13`;
  const path = `search?lat=${BERLIN.lat}&lng=${BERLIN.lng}&${need}`;
  const page = await demo.open({ as: owner, path, viewport, largeText: true });
  await expect(page.getByTestId('result-count')).toHaveText('1 caregiver');
  await expect(page.getByTestId('result-count')).toHaveCSS('font-size', '30px');

  await page.getByRole('tab', { name: 'Map' }).click();
  const map = page.getByRole('group', { name: /^Map of/ });
  await expectInView(map);
  await map.getByRole('button', { name: /Sample/ }).click();
  await page.getByRole('tab', { name: 'List' }).click({ trial: true });
  await page.getByTestId('map-card').getByRole('button').click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();

  await button(page, /^End day/).click();
  await expect(page.getByTestId('day-2030-03-13')).toHaveAttribute('aria-pressed', 'true');
  await page.getByTestId('day-2030-03-14').click();
  await button(page, /^Use 10–14 Mar/).click();

  await button(page, /^Continue/).click();
  await page.getByRole('radio', { name: /^Declined card/ }).click();
  await button(page, 'Pay €132').click();
  await expectInView(page.getByText(/card was declined/));
  await page.getByRole('radio', { name: /^Working card/ }).click();
  await expectInView(button(page, 'Pay €132'));
  await button(page, 'Pay €132').click();
  await expect(page.getByText('Request sent')).toBeVisible();
});

test('a search that finds nobody or fails says so in view', async () => {
  const page = await demo.open({ path: 'search?lat=-40&lng=-20&service=daycare', viewport });
  await expectInView(page.getByText(/^No caregivers match/));
  await page.route(/caregivers\/search/, (route) => route.abort());
  await page.getByRole('checkbox', { name: /^Boarding/ }).click();
  await expect(page.getByTestId('result-count')).toHaveText('Search failed');
  await expectInView(page.getByText('No connection'));
});

test('a refused form goes to the field at fault', async () => {
  const page = await demo.open({ path: 'pets/new', viewport });
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
  await expectInView(page.getByRole('alert'));

  const [owner, caregiver] = [await demo.person(), await demo.caregiver()];
  const pets = [await owner.addPet(), await owner.addPet(), await owner.addPet()];
  const path = `caregivers/${caregiver.id}/book?pets=${pets.map(({ id }) => id)}`;
  const request = await demo.open({ as: owner, path, viewport });
  await button(request, 'Continue').click();
  await expectInView(button(request, /^Start day/));
});
