import type { Page } from 'playwright';
import { beforeEach } from 'vitest';
import { BERLIN, demoForSuite, expect, test, type Person } from './harness';

const demo = demoForSuite();
const NOW = '2030-03-01T09:00:00Z';
const THREE_NIGHTS = 'service=boarding&from=2030-03-10&to=2030-03-13';
const PAYMENT = '**/bookings/*/payment';

beforeEach(() => demo.setClock(NOW));

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const sheet = (page: Page) => page.getByRole('dialog');
const bookingsOf = async (owner: Person) => (await owner.get('/bookings')).items;

/** An owner of one dog, on the request form of a new caregiver. */
async function onForm({ search = THREE_NIGHTS, listing = {}, timeZone = 'Europe/Berlin' } = {}) {
  const caregiver = await demo.caregiver(listing);
  const owner = await demo.person();
  await owner.addPet();
  const path = `caregivers/${caregiver.id}/book?${search}`;
  return { caregiver, owner, page: await demo.open({ as: owner, path, timeZone }) };
}

async function pay(page: Page) {
  await button(page, /^Continue/).click();
  await button(page, /^Pay /).click();
}

async function expectOneHold(page: Page, owner: Person, heldCents: number) {
  await expect(page.getByText('Request sent')).toBeVisible();
  const bookings = await bookingsOf(owner);
  expect(bookings).toMatchObject([{ status: 'requested', totalCents: heldCents }]);
  const books = await owner.get(`/stand-in/payments?bookingId=${bookings[0].id}`);
  expect(books).toEqual({ heldCents, capturedCents: 0, refundedCents: 0 });
  return bookings[0];
}

async function chooseTime(page: Page, field: RegExp, time: RegExp) {
  await button(page, field).click();
  await page.getByRole('radio', { name: time }).click();
  await button(page, /^Use /).click();
}

test('check 4: 3 nights at 3000 for 2 pets come to 18000, a fee of 1800 and 19800', async () => {
  const caregiver = await demo.caregiver();
  const owner = await demo.person();
  await owner.addPet();
  await owner.addPet({ name: 'Miso', type: 'cat', weightKg: 4 });
  const page = await demo.open({ as: owner, path: `caregivers/${caregiver.id}` });
  await button(page, /^Book$/).click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose the dates.')).toBeVisible();

  await page.getByRole('checkbox', { name: /Biscuit/ }).click();
  await page.getByRole('checkbox', { name: /Miso/ }).click();
  await button(page, /^Start day/).click();
  await page.getByTestId('day-2030-03-10').click();
  await page.getByTestId('day-2030-03-13').click();
  await button(page, 'Use 10–13 Mar').click();
  await page.getByLabel('Note (optional)').fill('Miso hides at first.');
  const sums = /€30 × 3 nights × 2 pets€180Service fee \(10%\)€18Total€198/;
  await expect(page.getByTestId('price')).toContainText(sums);

  await button(page, 'Continue · €198').click();
  await expect(sheet(page).getByTestId('price')).toContainText(sums);
  await expect(sheet(page)).toContainText('no money moves');
  await button(page, 'Pay €198').dblclick();
  expect(await expectOneHold(page, owner, 19800)).toMatchObject({
    units: 3,
    subtotalCents: 18000,
    feeCents: 1800,
    note: 'Miso hides at first.',
  });

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Caregiver profile' })).toBeVisible();
});

test('checkout charges the total on the result card, also for a place in another zone', async () => {
  const offers = [{ kind: 'walk', priceCents: 1255, currency: 'EUR' }];
  const lat = BERLIN.lat - 1;
  await demo.caregiver({ offers, lat }, { displayName: 'Sample walker' });
  const owner = await demo.person();
  const dog = await owner.addPet();
  const place = `lat=${lat}&lng=${BERLIN.lng}&zone=Europe/London`;
  const need = `pets=${dog.id}&service=walk&from=2030-03-10&to=2030-03-12&visits=5`;
  const page = await demo.open({ as: owner, path: `search?${place}&${need}` });

  await button(page, /Sample walker.*€69\.03 total/).click();
  await button(page, /^Book$/).click();
  await pay(page);
  expect(await expectOneHold(page, owner, 6903)).toMatchObject({
    startAt: '2030-03-10T08:00:00.000Z',
    endAt: '2030-03-12T18:00:00.000Z',
  });
});

test('a second request for the same time is warned of before it is paid', async () => {
  const { page, owner, caregiver } = await onForm();
  const warning = page.getByText('You’ve already asked for this time');
  await button(page, /^Continue/).click();
  await expect(button(page, /^Pay /)).toBeVisible();
  await expect(warning).toBeHidden();
  await button(page, /^Pay /).click();
  await expectOneHold(page, owner, 9900);
  await page.goto(`caregivers/${caregiver.id}/book?${THREE_NIGHTS}`);
  await button(page, /^Continue/).click();
  await expect(warning).toBeVisible();
});

test('a decline shows in the sheet and books nothing, and another card then works', async () => {
  const { page, owner } = await onForm();
  await button(page, /^Continue/).click();
  await page.getByRole('radio', { name: /Declined card/ }).click();
  await button(page, /^Pay /).click();
  await expect(sheet(page).getByRole('alert')).toContainText(/declined/i);
  expect(await bookingsOf(owner)).toEqual([]);

  await page.getByRole('radio', { name: /Working card/ }).click();
  await button(page, /^Pay /).click();
  await expectOneHold(page, owner, 9900);
});

test('a lost reply ends in one booking, also after closing the sheet and the app', async () => {
  const { page, owner } = await onForm();
  await page.route(PAYMENT, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pay(page);
  await expect(button(page, 'Check again')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Back to your payment')).toBeVisible();
  await expect(button(page, /^Continue/)).toHaveCount(0);

  await page.reload();
  await button(page, 'Back to your payment').click();
  await button(page, 'Check again').click();
  await expectOneHold(page, owner, 9900);
});

test('a reply lost between the processor and the server ends in one booking', async () => {
  const { page, owner } = await onForm();
  await button(page, /^Continue/).click();
  await page.getByRole('radio', { name: /Slow bank/ }).click();
  await button(page, /^Pay /).click();
  await expectOneHold(page, owner, 9900);
});

test('a lapsed draft is made again', async () => {
  const { page, owner } = await onForm();
  await button(page, /^Continue/).click();
  await expect(button(page, 'Pay €99')).toBeVisible();
  await demo.setClock('2030-03-01T09:45:00Z');
  await button(page, 'Pay €99').click();
  await expectOneHold(page, owner, 9900);
});

test('a price that rose while the draft lapsed is shown before it is paid', async () => {
  const { page, owner, caregiver } = await onForm();
  await button(page, /^Continue/).click();
  await expect(button(page, 'Pay €99')).toBeVisible();
  const offers = [{ kind: 'boarding', priceCents: 4000, currency: 'EUR' }];
  await caregiver.put('/me/caregiver', { ...caregiver.listing, offers });
  await demo.setClock('2030-03-01T09:45:00Z');
  await button(page, 'Pay €99').click();
  await expect(sheet(page).getByRole('alert')).toContainText('The price has changed');
  expect(await bookingsOf(owner)).toEqual([]);
  await button(page, 'Pay €132').click();
  await expectOneHold(page, owner, 13200);
});

test('a phone in Tokyo books 20:00 to 21:00 on the clock of Los Angeles', async () => {
  const offers = [{ kind: 'walk', priceCents: 2000, currency: 'USD' }];
  const { page, owner, caregiver } = await onForm({
    listing: { lat: 34.05, lng: -118.24, areaLabel: 'Los Angeles', offers },
    search: 'service=walk&from=2030-06-10',
    timeZone: 'Asia/Tokyo',
  });
  await caregiver.post('/me/unavailability', { startDate: '2030-06-11', endDate: '2030-06-11' });
  await expect(page.getByText(/Times are in Los Angeles time/)).toBeVisible();
  await chooseTime(page, /^Start time/, /^8:00\sPM/);
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await chooseTime(page, /^End time/, /^9:00\sPM/);
  await pay(page);
  expect(await expectOneHold(page, owner, 2200)).toMatchObject({
    startAt: '2030-06-11T03:00:00.000Z',
    endAt: '2030-06-11T04:00:00.000Z',
  });
  await expect(page.getByTestId('summary')).toContainText(
    /Mon 10 Jun, 8:00\sPM – 9:00\sPM \(Los Angeles time\)/,
  );
});

test('a searched animal is saved without losing the form, and a misfit says why', async () => {
  const { page, owner } = await onForm({
    listing: { maxWeightKg: 10 },
    search: `${THREE_NIGHTS}&animals=cat:4`,
  });
  await expect(
    page.getByRole('checkbox', { name: /Biscuit.*over the 10 kg limit/ }),
  ).toBeDisabled();
  await page.getByLabel('Note (optional)').fill('She is shy.');
  await button(page, 'Add your cat').click();
  await page.getByLabel('Name').fill('Miso');
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Miso, Cat · 4 kg' })).toBeChecked();
  await pay(page);
  expect(await expectOneHold(page, owner, 9900)).toMatchObject({ note: 'She is shy.' });
});

test('nobody is offered Book on their own profile', async () => {
  const me = await demo.caregiver({}, { roles: ['owner', 'caregiver'] });
  const page = await demo.open({ as: me, path: `caregivers/${me.id}` });
  await expect(page.getByTestId('offer-boarding')).toBeVisible();
  await expect(button(page, /^Book$/)).toHaveCount(0);
});
