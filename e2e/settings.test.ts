import type { Page } from 'playwright';
import { plainImage } from '../server/src/testing/photos';
import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('check 12: an accepted booking blocks deletion; once it is gone, the other side sees a former user', async () => {
  await demo.setClock('2030-01-01T09:00:00Z');
  const caregiver = await demo.caregiver({}, { displayName: 'Sample Carla' });
  const owner = await demo.person({ displayName: 'Sample Olive' });
  const petIds = [(await owner.addPet()).id];
  async function request(month: string) {
    const { id } = await owner.post('/bookings', {
      serviceOfferId: caregiver.listing.offers[0]?.id,
      petIds,
      startAt: `${month}-10T09:00:00Z`,
      endAt: `${month}-12T09:00:00Z`,
      note: 'The key is under the mat.',
    });
    await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_ok' });
    return id;
  }
  await caregiver.post(`/bookings/${await request('2030-01')}/accept`);
  const waiting = await request('2030-02');
  const theirs = await demo.open({ as: caregiver, path: `bookings/${waiting}` });
  await expect(theirs.getByText('The key is under the mat.')).toBeVisible();

  const mine = await demo.open({ as: owner, path: 'profile' });
  await press(mine, /^Delete account/);
  await expect(mine.getByRole('alert')).toContainText(
    'your booking with Sample Carla (Boarding, 10 January 2030) is accepted',
  );
  await expect(mine.getByRole('button', { name: 'Delete my account' })).toBeHidden();

  await press(mine, 'Open the booking');
  await press(mine, 'Cancel booking');
  await press(mine, 'Yes, cancel');
  await expect(mine.getByTestId('timeline')).toContainText('Cancelled by you');
  await press(mine, 'Back');
  await expect(mine.getByText(/^1 request that you sent/)).toBeVisible();
  await press(mine, 'Delete my account');
  await press(mine, 'Yes, delete');
  await expect(mine.getByText('Your account has been deleted')).toBeVisible();
  await expect
    .poll(() => mine.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(owner.id);

  await expect(theirs.getByTestId('summary')).toContainText(/Former user.*Cancelled.*for 1 pet/i);
  await expect(theirs.locator('body')).not.toContainText(/Olive|Biscuit|under the mat/);
  expect(await caregiver.get(`/stand-in/payments?bookingId=${waiting}`)).toMatchObject({
    heldCents: 0,
  });
});

test('the recovery key opens the edited account in a second browser, until it is deleted', async () => {
  const first = await demo.open({ as: null, path: 'profile' });
  await press(first, 'Sign in');
  await first.getByRole('radio', { name: /^Owner/ }).click();
  await first.getByLabel('Your name').fill('Sample');
  await press(first, 'Continue');

  await press(first, 'Edit profile');
  const chooser = first.waitForEvent('filechooser');
  await press(first, 'Add a photo');
  const buffer = await plainImage().png().toBuffer();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await first.getByLabel('Your name').fill('Sample Zoë');
  await first.getByLabel('City (optional)').fill('Łódź');
  await expect(first.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await press(first, 'Save');
  await expect(first.getByText('Owner · Łódź')).toBeVisible();

  await first.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(first, /^Recovery key/);
  await expect(first.getByTestId('recovery-key')).not.toContainText(/\w/);
  await press(first, 'Show key');
  const key = await first.getByTestId('recovery-key').innerText();
  await press(first, 'Copy key');
  await expect(first.getByText('Key copied')).toBeVisible();
  expect(await first.evaluate(() => navigator.clipboard.readText())).toBe(key.replace(/\s/g, ''));

  const second = await demo.open({ as: null, path: 'profile' });
  await press(second, 'I have a recovery key');
  await second.getByRole('textbox', { name: 'Recovery key' }).fill(key);
  await press(second, 'Use this key');
  await expect(second.getByText('Sample Zoë')).toBeVisible();
  await expect(second.locator('img[src*="/photos/"]').first()).toBeVisible();

  await press(second, /^Delete account/);
  await press(second, 'Delete my account');
  await press(second, 'Yes, delete');
  await expect(second.getByText('Your account has been deleted')).toBeVisible();
  expect(await second.evaluate(() => localStorage.getItem('nearpaw.deviceKey'))).toBeNull();
  await press(first, 'Sign in');
  await expect(first.getByText('Welcome to Nearpaw')).toBeVisible();
});
