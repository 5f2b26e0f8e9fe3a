import type { Page } from 'playwright';
import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

/** Two nights at €50 from the 10th, requested on the 1st. */
async function stayIn(month: string, { accepted = true, kind = 'boarding' } = {}) {
  await demo.setClock(`${month}-01T09:00:00Z`);
  const offers = [{ kind, priceCents: 5000, currency: 'EUR' }];
  const caregiver = await demo.caregiver({ offers });
  const owner = await demo.person();
  const { id } = await owner.post('/bookings', {
    serviceOfferId: (await owner.get(`/caregivers/${caregiver.id}`)).offers[0].id,
    petIds: [(await owner.addPet()).id],
    startAt: `${month}-10T09:00:00Z`,
    endAt: `${month}-12T09:00:00Z`,
  });
  const path = `bookings/${id}`;
  await owner.post(`/${path}/payment`, { paymentMethod: 'test_ok' });
  if (accepted) await caregiver.post(`/${path}/accept`);
  return { caregiver, owner, path, books: () => owner.get(`/stand-in/payments?bookingId=${id}`) };
}

test('check 6: a request left for 24 hours expires, and its hold is released', async () => {
  const { owner, path, books } = await stayIn('2030-01', { accepted: false });
  const page = await demo.open({ as: owner, path });
  await press(page, 'Cancel request');
  await expect(page.getByText(/€110 hold on your card is released/)).toBeVisible();
  await press(page, 'Keep it');
  await demo.setClock('2030-01-02T08:59:59Z');
  expect(await books()).toMatchObject({ heldCents: 11000 });
  await demo.setClock('2030-01-02T09:00:00Z');
  await expect(page.getByTestId('summary')).toContainText('Expired');
  await expect(page.getByTestId('timeline')).toContainText(/Requested by you.*Expired/);
  await expect.poll(books).toEqual({ heldCents: 0, capturedCents: 0, refundedCents: 0 });
});

test('check 7: cancelling 24 hours before the start shows, then refunds, half the subtotal', async () => {
  const { owner, path, books } = await stayIn('2030-02');
  const page = await demo.open({ as: owner, path });
  await expect(page.getByTestId('summary')).toContainText('Accepted');
  // The screen was loaded while the refund was still a full one.
  await demo.setClock('2030-02-09T09:00:00Z');
  await press(page, 'Cancel booking');
  await expect(page.getByText(/You get a refund of €50\./)).toBeVisible();
  await press(page, 'Yes, cancel');
  await expect(page.getByTestId('timeline')).toContainText(/Cancelled by you.*€50 refunded/);
  expect(await owner.get(`/${path}`)).toMatchObject({ status: 'cancelled', subtotalCents: 10000 });
  expect(await books()).toMatchObject({ capturedCents: 11000, refundedCents: 5000 });
});

test('check 8: four stars update the average, and a second review is refused', async () => {
  const { caregiver, owner, path } = await stayIn('2030-03');
  await demo.setClock('2030-03-12T09:00:00Z');
  const theirs = await demo.open({ as: caregiver, path });
  await press(theirs, 'Mark complete');
  await expect(theirs.getByText(/booked until Tue 12 Mar, 10:00/)).toBeVisible();
  await press(theirs, 'Yes, complete');
  await expect(theirs.getByTestId('summary')).toContainText('Completed');

  const page = await demo.open({ as: owner, path });
  await press(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review (optional)').fill('Came home happy.');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Write a review');
  await press(page, 'Post review');
  await expect(page.getByTestId('review')).toContainText('Came home happy.');
  await expect(page.getByRole('button', { name: 'Write a review' })).toHaveCount(0);
  await expect(owner.post(`/${path}/review`, { rating: 1 })).rejects.toThrow(/already reviewed/);
  const profile = await owner.get(`/caregivers/${caregiver.id}`);
  expect(profile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  await page.goto(`caregivers/${caregiver.id}`);
  await expect(page.locator('body')).toContainText(/4\.0\s*1 review/);
});

test('a proposed extra night shows its price, and is charged once accepted', async () => {
  const { caregiver, owner, path, books } = await stayIn('2030-04');
  const page = await demo.open({ as: owner, path });
  await press(page, 'Propose change');
  await expect(page.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
  await press(page, /^End day/);
  await page.getByTestId('day-2030-04-13').click();
  await press(page, /^Use /);
  await expect(page.getByText('New total: €165 (€55 more)')).toBeVisible();
  await press(page, 'Send proposal');
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();

  const viewport = { width: 320, height: 568 };
  const theirs = await demo.open({ as: caregiver, path, viewport });
  await expect(theirs.getByTestId('change')).toContainText('€150 (€50 more)');
  await expect(theirs.getByTestId('change')).toBeInViewport({ ratio: 1 });
  await expect(theirs.getByTestId('summary')).toContainText('Needs answer');
  await press(theirs, 'Accept');
  await expect(theirs.getByTestId('summary')).toContainText('3 nights');
  expect(await books()).toMatchObject({ capturedCents: 16500 });
});

test('a new first day keeps the last, and a sheet that is closed changes nothing', async () => {
  const { owner, path } = await stayIn('2030-04');
  const page = await demo.open({ as: owner, path });
  const close = (name: string) =>
    page.getByRole('dialog', { name }).getByRole('button', { name: 'Close' }).click();
  await press(page, 'Propose change');
  await press(page, /^Start day/);
  await page.getByTestId('day-2030-04-08').click();
  await close('Dates');
  await press(page, /^End time/);
  await page.getByRole('radio', { name: /^7:00\sAM|^0?7:00$/ }).click();
  await close('End time');
  await expect(page.getByRole('button', { name: 'Send proposal' })).toBeDisabled();

  await press(page, /^Start day/);
  await page.getByTestId('day-2030-04-09').click();
  await press(page, 'Use 9–12 Apr');
  await expect(page.getByText('New total: €165 (€55 more)')).toBeVisible();
});

test('fewer days of daily walks cost less, and the answered banner stays away', async () => {
  const { caregiver, owner, path, books } = await stayIn('2030-04', { kind: 'walk' });
  const theirs = await demo.open({ as: caregiver, path });
  await expect(theirs.getByTestId('summary')).toContainText('3 visits');
  const page = await demo.open({ as: owner, path });
  await press(page, 'Propose change');
  await press(page, /^End day/);
  await page.getByTestId('day-2030-04-11').click();
  await press(page, /^Use /);
  await expect(page.getByText('New total: €110 (€55 less)')).toBeVisible();
  await press(page, 'Send proposal');

  const banner = theirs.getByText('Sample owner proposed a change');
  await expect(banner).toBeVisible();
  await press(theirs, 'Accept');
  await theirs.getByText('Change accepted', { exact: true }).click();
  await expect(theirs.getByTestId('timeline')).toContainText('€55 refunded in all');
  expect(await banner.count()).toBe(0);
  await expect.poll(books).toMatchObject({ capturedCents: 16500, refundedCents: 5500 });
});

test('the number of visits stays in view while the times make no stay', async () => {
  const { owner, path } = await stayIn('2030-04', { kind: 'walk' });
  const page = await demo.open({ as: owner, path });
  await press(page, 'Propose change');
  await press(page, /^End day/);
  await page.getByTestId('day-2030-04-10').click();
  await press(page, /^Use 10/);
  await press(page, /^End time/);
  await page.getByRole('radio', { name: /^7:00\sAM|^0?7:00$/ }).click();
  await press(page, /^Use 0?7:00/);
  await expect(page.getByText(/after (the|its?) start/)).toBeVisible();
  await expect(page.getByText('Visits in all')).toBeVisible();
});

test('a caregiver rejects a change, and then cancels with a full refund', async () => {
  const { caregiver, owner, path, books } = await stayIn('2030-05');
  const longer = { newStartAt: '2030-05-10T09:00:00Z', newEndAt: '2030-05-13T09:00:00Z' };
  await owner.post(`/${path}/changes`, longer);
  const page = await demo.open({ as: caregiver, path });
  await press(page, 'Reject');
  await expect(page.getByTestId('change')).toHaveCount(0);
  await press(page, 'Cancel booking');
  await expect(page.getByText(/gets a full refund of €110/)).toBeVisible();
  await press(page, 'Yes, cancel');
  await expect(page.getByTestId('summary')).toContainText('Cancelled');
  expect(await books()).toMatchObject({ capturedCents: 11000, refundedCents: 11000 });
});

test('an owner withdraws a change, and cancels a request', async () => {
  const { owner, path } = await stayIn('2030-06');
  const longer = { newStartAt: '2030-06-10T09:00:00Z', newEndAt: '2030-06-13T09:00:00Z' };
  await owner.post(`/${path}/changes`, longer);
  const page = await demo.open({ as: owner, path });
  await press(page, 'Withdraw');
  await expect(page.getByRole('button', { name: 'Propose change' })).toBeVisible();

  const request = await stayIn('2030-06', { accepted: false });
  const other = await demo.open({ as: request.owner, path: request.path });
  await press(other, 'Cancel request');
  await press(other, 'Yes, cancel');
  await expect(other.getByTestId('summary')).toContainText('Cancelled');
  expect(await request.books()).toEqual({ heldCents: 0, capturedCents: 0, refundedCents: 0 });
});
