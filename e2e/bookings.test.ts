import { BERLIN, demoForSuite, expect, test } from './harness';

// The clock runs here, since sample caregivers answer after a few seconds.
const demo = demoForSuite({ samples: true });

const daysAhead = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

/** Has `count` paid requests, of three visits at €30, sent to a new caregiver. */
async function requested({ paymentMethod = 'test_ok', count = 1 } = {}) {
  const offers = [{ kind: 'walk', priceCents: 3000, currency: 'EUR' }];
  const caregiver = await demo.caregiver({ offers, lat: 48.14, lng: 11.58 });
  const owner = await demo.person();
  const pet = await owner.post('/pets', {
    name: 'Biscuit',
    type: 'dog',
    weightKg: 12,
    careNotes: 'No chicken.',
  });
  const [offer] = (await owner.get(`/caregivers/${caregiver.id}`)).offers;
  let id = '';
  for (let made = 0; made < count; made += 1) {
    ({ id } = await owner.post('/bookings', {
      serviceOfferId: offer.id,
      petIds: [pet.id],
      startAt: daysAhead(10 + made * 3),
      endAt: daysAhead(12 + made * 3),
      visits: 3,
      note: 'The key is with the neighbour.',
    }));
    await owner.post(`/bookings/${id}/payment`, { paymentMethod });
  }
  return { caregiver, owner, id, books: () => owner.get(`/stand-in/payments?bookingId=${id}`) };
}

test('check 5: accepting a request captures the payment and notifies the owner', async () => {
  const { caregiver, owner, id, books } = await requested();
  const theirs = await demo.open({ as: owner, path: 'bookings' });
  await expect(theirs.getByTestId('booking')).toContainText(/Sample caregiver.*Requested.*€99/);
  await expect(theirs.getByRole('button', { name: 'Accept' })).toHaveCount(0);
  await theirs.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(theirs.getByText('Nothing coming up')).toBeVisible();

  const page = await demo.open({ as: caregiver });
  await expect(page.getByRole('tab', { name: 'Requests (1)', selected: true })).toBeVisible();
  await expect(page.getByTestId('booking')).toContainText(/Sample owner.*€90you earn.*Biscuit/);
  await expect(page.getByRole('button', { name: 'Notifications, 1 new' })).toBeVisible();
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(theirs.getByRole('alert')).toContainText('Sample caregiver accepted your request');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(page.getByText('No requests waiting')).toBeVisible();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByTestId('booking')).toContainText('Accepted');

  await expect(theirs.getByTestId('booking')).toContainText('Accepted');
  expect(await books()).toEqual({ heldCents: 0, capturedCents: 9900, refundedCents: 0 });

  await theirs.getByRole('button', { name: 'Notifications, 1 new' }).click();
  const seen = theirs.waitForResponse((reply) => !!reply.request().postData()?.includes('refId'));
  await theirs
    .getByRole('button', { name: /^Unread.*accepted your request.*Walks for Biscuit/ })
    .click();
  await expect(theirs.getByTestId('summary')).toContainText('Accepted');

  // A banner leaves Back free.
  await seen;
  await caregiver.post(`/bookings/${id}/cancel`, {});
  await expect(theirs.getByRole('alert')).toContainText('cancelled the booking');
  await theirs.getByRole('button', { name: 'Back' }).click({ force: true });
  await expect(theirs.getByTestId('notification')).toHaveCount(2);
  await expect(theirs.getByText('1 unread')).toBeVisible();
});

test('declining asks first, then releases the hold', async () => {
  const { caregiver, id, books } = await requested();
  const page = await demo.open({ as: caregiver, path: `bookings/${id}` });
  await expect(page.getByText('No chicken.')).toBeVisible();
  await expect(page.getByText('The key is with the neighbour.')).toBeVisible();
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Keep it' }).click();
  expect(await books()).toMatchObject({ heldCents: 9900 });

  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, decline' }).click();
  await expect(page.getByTestId('summary')).toContainText('Declined');
  expect(await books()).toEqual({ heldCents: 0, capturedCents: 0, refundedCents: 0 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByTestId('booking')).toContainText('Declined');
});

test('a failed capture is shown as the server words it, and the request stays', async () => {
  const { caregiver, owner, id } = await requested({ paymentMethod: 'test_capture_fails' });
  const page = await demo.open({ as: caregiver });
  const reply = page.waitForResponse('**/accept');
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText((await (await reply).json()).message)).toBeVisible();
  await expect(page.getByTestId('booking')).toContainText(/Requested.*Payment failed/);

  const theirs = await demo.open({ as: owner, path: `bookings/${id}` });
  await expect(theirs.getByText('The payment failed')).toBeVisible();
  await expect(theirs.getByText(/To use another card, cancel this request/)).toBeVisible();
});

test('scrolling brings in the next page', async () => {
  const { caregiver } = await requested({ count: 22 });
  const page = await demo.open({ as: caregiver });
  await expect(page.getByRole('tab', { name: 'Requests (20+)' })).toBeVisible();
  await expect(async () => {
    await page.getByTestId('bookings').evaluate((list) => (list.scrollTop += 2000));
    expect(await page.getByRole('tab', { name: 'Requests (22)' }).count()).toBe(1);
  }).toPass();
});

test('a sample caregiver accepts by itself, and the open booking shows it', async () => {
  const owner = await demo.person();
  const cat = await owner.addPet({ name: 'Miso', type: 'cat', weightKg: 4 });
  const dates = `from=${daysAhead(20).slice(0, 10)}&to=${daysAhead(22).slice(0, 10)}`;
  const place = `lat=${BERLIN.lat}&lng=${BERLIN.lng}&zone=Europe/Berlin`;
  const path = `search?${place}&pets=${cat.id}&service=boarding&${dates}`;
  const page = await demo.open({ as: owner, path });
  for (const name of [/total, with fee, sample/, /^Book$/, /^Continue/, /^Pay /]) {
    await page.getByRole('button', { name }).first().click();
  }
  await expect(page.getByTestId('summary')).toContainText('Accepted');
  const [{ id, totalCents }] = (await owner.get('/bookings')).items;
  const books = await owner.get(`/stand-in/payments?bookingId=${id}`);
  expect(books).toMatchObject({ capturedCents: totalCents });
});
