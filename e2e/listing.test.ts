import type { Page } from 'playwright';
import { haversineKm, publicPoint } from '@nearpaw/domain';
import { BERLIN, demoForSuite, expect, test, type Person } from './harness';

const demo = demoForSuite();

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const service = (page: Page, name: string) => page.getByRole('group', { name: `${name} service` });
const pets = (page: Page, group: string, name: string) =>
  page.getByRole('group', { name: group }).getByRole('checkbox', { name, exact: true });

async function openEditor(changes?: object) {
  const me = await demo.caregiver(changes);
  return { me, page: await demo.open({ as: me, path: 'listing' }) };
}

async function save(page: Page) {
  await button(page, 'Save changes').click();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
}

async function isFound({ id }: Person, query: string) {
  const owner = await demo.person();
  const path = `/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}&limit=100&${query}`;
  return (await owner.get(path)).items.some((hit: { id: string }) => hit.id === id);
}

async function choosePlace(page: Page, text: string) {
  await field(page, 'Where you’re based').fill(text);
  await page.getByRole('group', { name: 'Matching places' }).getByRole('button').first().click();
}

test('a new caregiver goes from nothing to being found, and back out of search', async () => {
  const me = await demo.person({ displayName: 'Sample newcomer', roles: ['caregiver'] });
  const page = await demo.open({ as: me, path: 'listing' });
  await expect(page.getByText('3 steps until owners can find you')).toBeVisible();
  await choosePlace(page, 'Lisbon');
  await pets(page, 'Pets you take', 'Dogs').click();
  await page.getByRole('switch', { name: 'Walks' }).click();
  await field(page, 'Walks price').fill('12,50');
  await field(page, 'Bio (optional)').fill('Long walks by the river.');

  await button(page, /^Set up payouts/).click();
  const opened = page.context().waitForEvent('page');
  await button(page, 'Set up payout account').click();
  await expect((await opened).getByText('Payouts are set up')).toBeVisible();
  await (await opened).close();
  await expect(page.getByText('No earnings yet')).toBeVisible();
  await button(page, /^Finish your listing/).click();

  await expect(field(page, 'Bio (optional)')).toHaveValue('Long walks by the river.');
  await button(page, /^Publish$/).click();
  await expect(page.getByText('Enter the weight as a number')).toBeInViewport();
  await field(page, 'Heaviest pet you take').fill('22,5 kg');
  await button(page, /^Publish$/).click();
  await expect(page.getByText('Years of experience must be')).toBeInViewport();
  await field(page, 'Years of experience').fill('4');
  await button(page, /^Publish$/).click();
  await expect(page.getByText('You’re live')).toBeInViewport();

  const search = 'search?lat=38.72&lng=-9.14';
  const owner = await demo.open({ path: search });
  await expect(button(owner, /^Sample newcomer.*€12\.50 \/ visit/)).toBeVisible();

  await button(page, 'View as owners do').click();
  await expect(page.getByRole('heading', { name: 'Sample newcomer' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Unpublish listing').click();
  await button(page, /^Unpublish$/).click();
  await expect(page.getByText('1 step until owners can find you')).toBeInViewport();
  await owner.reload();
  await expect(owner.getByText(/No caregivers match/).first()).toBeVisible();
});

test('a service can be narrower than the listing, and never wider', async () => {
  const { me, page } = await openEditor();
  await service(page, 'Boarding').getByRole('switch', { name: 'Only some pets' }).click();
  await pets(page, 'Pets for boarding', 'Dogs').click();
  await field(page, 'Heaviest pet for boarding').fill('8');
  await page.getByRole('switch', { name: 'Walks' }).click();
  await field(page, 'Walks price').fill('15');
  await save(page);
  expect(await isFound(me, 'pet=dog&service=walk')).toBe(true);
  expect(await isFound(me, 'pet=dog&service=boarding')).toBe(false);
  expect(await isFound(me, 'pet=cat:8&service=boarding')).toBe(true);
  expect(await isFound(me, 'pet=cat:9&service=boarding')).toBe(false);

  await field(page, 'Heaviest pet you take').fill('6');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Boarding can’t go above')).toBeInViewport();
  await field(page, 'Heaviest pet for boarding').fill('');

  // Left with no type of its own, boarding must not fall back to the dogs that it excluded.
  await pets(page, 'Pets you take', 'Cats').click();
  await button(page, 'Save changes').click();
  await expect(service(page, 'Boarding').getByText('at least one pet type')).toBeInViewport();
  expect(await isFound(me, 'pet=dog&service=boarding')).toBe(false);
});

test('prices are read as typed, and never move to another currency', async () => {
  const offers = [{ kind: 'boarding', priceCents: 3000, currency: 'USD' }];
  const { me, page } = await openEditor({ offers });
  const price = field(page, 'Boarding price');
  const saved = async () => (await me.get('/me/caregiver')).offers[0];

  for (const [typed, priceCents] of [
    ['19,99', 1999],
    ['25', 2500],
    ['$19.99', 1999],
  ] as const) {
    await price.fill(typed);
    await save(page);
    expect(await saved()).toMatchObject({ priceCents, currency: 'USD' });
  }
  await price.fill('1,200');
  await button(page, 'Save changes').click();
  await expect(page.getByText('1,200 could mean thousands or decimals')).toBeInViewport();

  await price.fill('20');
  await button(page, /^Currency: USD/).click();
  await page.getByRole('radio', { name: 'JPY' }).click();
  await button(page, 'Use JPY and clear prices').click();
  await expect(price).toHaveValue('');
  await price.fill('3000');
  await save(page);
  expect(await saved()).toMatchObject({ priceCents: 3000, currency: 'JPY' });
});

test('the currency follows the area only until a price is typed', async () => {
  const page = await demo.open({
    as: await demo.person({ roles: ['caregiver'] }),
    path: 'listing',
  });
  await choosePlace(page, 'Berlin');
  await expect(button(page, /^Currency: EUR/)).toBeVisible();
  await choosePlace(page, 'London');
  await expect(button(page, /^Currency: GBP/)).toBeVisible();
  await page.getByRole('switch', { name: 'Daycare' }).click();
  await field(page, 'Daycare price').fill('30');
  await choosePlace(page, 'Tokyo');
  await expect(button(page, 'Currency: GBP, Your area uses JPY')).toBeVisible();
});

test('a moved pin is saved, and only ever sent rounded', async () => {
  const { me, page } = await openEditor();
  await button(page, 'Move the pin').click();
  await page.locator('.leaflet-container .map-circle').waitFor();
  await page
    .getByRole('group', { name: /^Your service area/ })
    .click({ position: { x: 80, y: 130 } });
  const sent = page.waitForRequest((request) => request.method() === 'PUT');
  await save(page);
  const { lat, lng } = (await sent).postDataJSON();
  expect({ lat, lng }).toEqual(publicPoint({ lat, lng }));
  const moved = await me.get('/me/caregiver');
  expect(moved.lng).toBeLessThan(BERLIN.lng);
  expect(haversineKm(moved, BERLIN)).toBeGreaterThan(5);
  await expect(field(page, 'Where you’re based')).toHaveValue(moved.areaLabel);
});

test('a town that was typed but not chosen stops the save', async () => {
  const { me, page } = await openEditor();
  await page.getByRole('tab', { name: '25 km' }).click();
  await field(page, 'Where you’re based').fill('Hamburg');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Choose a place from the list')).toBeInViewport();
  await choosePlace(page, 'Hamburg');
  await save(page);
  expect(await me.get('/me/caregiver')).toMatchObject({
    areaLabel: 'Hamburg',
    serviceRadiusKm: 25,
  });
});

test('typed text outlives a refetch, a failed save and a switch of role', async () => {
  const { me, page } = await openEditor();
  await field(page, 'Bio (optional)').fill('Half a thought');
  await me.put('/me/caregiver', { ...me.listing, bio: 'From elsewhere', published: false });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.route('**/me/caregiver', (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback(),
  );
  await button(page, 'Save draft').click();
  await expect(page.getByText('Check your connection')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /owner/).first().click();
  await page.getByRole('tab', { name: 'Pets' }).waitFor();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Switch to caregiver/).click();
  await page.getByRole('tab', { name: 'Listing' }).click();
  await expect(field(page, 'Bio (optional)')).toHaveValue('Half a thought');
});

test('blocked dates leave a dated search, and follow the caregiver’s clock', async () => {
  // Already 2 March on the phone in Tokyo, and still 1 March in Berlin.
  await demo.setClock('2031-03-01T20:00:00Z');
  const me = await demo.caregiver();
  const page = await demo.open({ as: me, path: 'listing', timeZone: 'Asia/Tokyo' });
  const stay = 'startAt=2031-03-12T09:00:00Z&endAt=2031-03-14T09:00:00Z';
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId('day-2031-03-01')).toBeEnabled();

  // An American phone's week starts on Sunday, which 2 March is.
  const leftOf = async (day: string) => (await page.getByTestId(`day-${day}`).boundingBox())!.x;
  expect(await leftOf('2031-03-02')).toBeLessThan(await leftOf('2031-03-03'));

  await page.getByTestId('day-2031-03-10').click();
  await page.getByTestId('day-2031-03-12').click();
  await button(page, 'Block 10–12 Mar').click();
  await expect(button(page, '11 March 2031, blocked')).toBeVisible();
  expect(await isFound(me, stay)).toBe(false);

  await button(page, 'Unblock').click();
  await expect(page.getByText('Nothing blocked')).toBeVisible();
  expect(await isFound(me, stay)).toBe(true);
});

test('dates under an accepted booking are refused in the server’s words', async () => {
  await demo.setClock('2031-03-01T09:00:00Z');
  const { me, page } = await openEditor();
  const owner = await demo.person();
  const { id } = await owner.post('/bookings', {
    serviceOfferId: me.listing.offers[0]!.id,
    petIds: [(await owner.addPet()).id],
    startAt: '2031-03-20T09:00:00Z',
    endAt: '2031-03-22T09:00:00Z',
  });
  await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_ok' });
  await me.post(`/bookings/${id}/accept`, {});

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByTestId('day-2031-03-21').click();
  await button(page, 'Block 21 Mar').click();
  await expect(page.getByText('You have an accepted booking on those dates.')).toBeInViewport();
});

test('signing out asks before unsaved changes are lost', async () => {
  const { page } = await openEditor();
  await field(page, 'Bio (optional)').fill('Half a thought');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('Lose your listing’s unsaved changes?')).toBeVisible();
  await button(page, 'Stay').click();
  await page.getByRole('tab', { name: 'Listing' }).click();
  await expect(field(page, 'Bio (optional)')).toHaveValue('Half a thought');
});
