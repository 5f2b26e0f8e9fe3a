import type { Page } from 'playwright';
import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

/** Two nights at €50 from the 10th, requested on the 1st. Each test has a later month. */
async function stayIn(month: string, { accepted = true } = {}) {
  await demo.setClock(`${month}-01T09:00:00Z`);
  const offers = [{ kind: 'boarding', priceCents: 5000, currency: 'EUR' }];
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
  await demo.setClock('2030-01-02T09:00:01Z');
  await page.reload();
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
  expect(await books()).toMatchObject({ capturedCents: 11000, refundedCents: 5000 });
});

test('check 8: four stars update the average, and a second review is refused', async () => {
  const { caregiver, owner, path } = await stayIn('2030-03');
  await demo.setClock('2030-03-12T09:00:00Z');
  const theirs = await demo.open({ as: caregiver, path });
  await press(theirs, 'Mark complete');
  await press(theirs, 'Yes, complete');
  await expect(theirs.getByTestId('summary')).toContainText('Completed');

  const page = await demo.open({ as: owner, path });
  await press(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review (optional)').fill('Came home happy.');
  await press(page, 'Post review');
  await expect(page.getByTestId('review')).toContainText('Came home happy.');
  await expect(page.getByRole('button', { name: 'Write a review' })).toHaveCount(0);
  await expect(owner.post(`/${path}/review`, { rating: 1 })).rejects.toThrow(/already reviewed/);
  const profile = await owner.get(`/caregivers/${caregiver.id}`);
  expect(profile).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a proposed extra night shows its price, and is charged once accepted', async () => {
  const { caregiver, owner, path, books } = await stayIn('2030-04');
  const page = await demo.open({ as: owner, path });
  await press(page, 'Propose change');
  await press(page, /^End day/);
  await page.getByTestId('day-2030-04-13').click();
  await press(page, /^Use /);
  await expect(page.getByText('New total: €165 (€55 more)')).toBeVisible();
  await press(page, 'Send proposal');
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();

  const theirs = await demo.open({ as: caregiver, path });
  await expect(theirs.getByTestId('change')).toContainText('€150 (€50 more)');
  await press(theirs, 'Accept');
  await expect(theirs.getByTestId('summary')).toContainText('3 nights');
  expect(await books()).toMatchObject({ capturedCents: 16500 });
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
