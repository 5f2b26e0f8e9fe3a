import type { Page } from 'playwright';
import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function signUp(page: Page, role: string) {
  await button(page, 'Sign in').click();
  await page.getByRole('radio', { name: role }).click();
  await page.getByLabel('Your name').fill('Sample person');
  await button(page, 'Continue').click();
}

test('check 1: a new owner enters a name and lands on the empty search', async () => {
  const page = await demo.open({ as: null });
  await signUp(page, 'Owner');
  await expect(tab(page, 'Search')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText(/Type a town, address or US ZIP code/)).toBeVisible();

  await page.getByLabel('Location', { exact: true }).fill('Berlin');
  await page
    .getByRole('button', { name: /^Berlin,.*Germany$/ })
    .first()
    .click();
  await expect(page.getByText('No caregivers match; widen the radius or filters.')).toBeVisible();
});

test('check 2: a 12 kg dog appears in My Pets, and a weight of 0 is rejected', async () => {
  const owner = await demo.person();
  const page = await demo.open({ as: owner });
  await tab(page, 'Pets').click();
  await button(page, 'Add a pet').click();
  await page.getByLabel('Name', { exact: true }).fill('Biscuit');
  await page.getByLabel('Type', { exact: true }).selectOption('Dog');
  await page.getByLabel('Weight', { exact: true }).fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('Weight must be from 0.1 to 100 kg.')).toBeVisible();
  expect((await owner.get('/pets')).items).toEqual([]);

  await page.getByLabel('Weight', { exact: true }).fill('12');
  await button(page, 'Save').click();
  await expect(button(page, 'Biscuit, Dog · 12 kg')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Biscuit, Dog · 12 kg')).toBeVisible();
});

test('a link opened while signed out lands on its screen, and survives a reload', async () => {
  const page = await demo.open({ as: null, path: 'pets/new' });
  await expect(page).toHaveTitle('Sign in · Nearpaw');
  await signUp(page, 'Owner');
  await expect(page).toHaveTitle('Add a pet · Nearpaw');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Add a pet' })).toBeVisible();
  await expect(page).toHaveURL(`${demo.url}/app/pets/new`);
});

test('signing out and in again returns to the same account, at Home', async () => {
  const page = await demo.open({ as: null });
  await signUp(page, 'Caregiver');
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(`${demo.url}/app/bookings`);
  await tab(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'Sample person' })).toBeVisible();
});

test('the browser’s Back button asks before discarding typed text', async () => {
  const page = await demo.open({ path: 'pets' });
  await button(page, 'Add a pet').click();
  await expect(page).toHaveURL(/pets\/new$/);
  await page.getByLabel('Name', { exact: true }).fill('Miso');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Miso');
  await expect(page).toHaveURL(/pets\/new$/);
});

test('a screen whose code fails to download offers a restart that works', async () => {
  const page = await demo.open();
  await page.route('**/laterScreens-*', (route) => route.abort(), { times: 1 });
  await tab(page, 'Pets').click();
  await expect(page).toHaveURL(/pets$/);
  await button(page, 'Restart').click();
  await expect(page.getByText('No pets yet')).toBeVisible();
});
