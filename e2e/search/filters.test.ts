import { beforeAll } from 'vitest';
import { BERLIN, demoForSuite, expect, test, type Person } from '../harness';
import { offer, searchPath, searchScreen } from './searchScreen';

const demo = demoForSuite();
const path = searchPath(BERLIN);
const EMPTY = 'No caregivers match; widen the radius or filters.';
let smallOnly: Person;
let walker: Person;
let takesAll: Person;

beforeAll(async () => {
  await demo.setClock('2027-03-01T09:00:00Z');
  smallOnly = await demo.caregiver({ maxWeightKg: 10 });
  walker = await demo.caregiver({
    offers: [offer('walk', { priceCents: 1200 }), offer('boarding', { petTypes: ['cat'] })],
  });
  takesAll = await demo.caregiver({ petTypes: ['dog', 'cat', 'small_mammal'] });
  // About 17 km north.
  await demo.caregiver({ lat: 52.67, petTypes: ['small_mammal'], offers: [offer('walk')] });
});

async function ownerOfThree() {
  const owner = await demo.person();
  const dog = await owner.addPet({ name: 'Biscuit', weightKg: 12 });
  await owner.addPet({ name: 'Miso', type: 'cat', weightKg: 4 });
  const rabbit = await owner.addPet({ name: 'Thumper', type: 'small_mammal', weightKg: 2 });
  return { owner, dog, rabbit };
}

test('check 3: a caregiver with a 10 kg limit is not listed for a 12 kg dog', async () => {
  const { owner } = await ownerOfThree();
  const screen = searchScreen(await demo.open({ as: owner, path }));
  await expect(screen.card(smallOnly.id)).toBeVisible();
  await screen.tile('Biscuit').click();
  await screen.expectTotal(2);
  await expect(screen.card(takesAll.id)).toBeVisible();
  await expect(screen.card(smallOnly.id)).toBeHidden();
});

test('check 10: with location denied, search waits for an address and then works', async () => {
  const page = await demo.open();
  const screen = searchScreen(page);
  await expect(page.getByText('Enter an address to search')).toBeVisible();
  await expect(screen.cards).toHaveCount(0);
  await screen.button('Type an address').click();
  await page.keyboard.type('Torstrasse 12, Berlin');
  await page.getByRole('group', { name: 'Matching places' }).getByRole('button').first().click();
  await screen.expectTotal(3);
});

test('the note about denied location goes once a city is chosen', async () => {
  const page = await demo.open();
  const screen = searchScreen(page);
  await screen.button('Use my location').click();
  await expect(page.getByText(/allow location in Settings/)).toBeVisible();
  await screen
    .button(/^Berlin, .*Germany$/)
    .first()
    .click();
  await screen.expectTotal(3);
  await expect(page.getByText(/allow location in Settings/)).toBeHidden();
});

test('the device position finds caregivers, and only a rounded one is in the link', async () => {
  const page = await demo.open({ position: { lat: 52.520311, lng: 13.404511 } });
  const screen = searchScreen(page);
  await screen.button('Search near me').click();
  await screen.expectTotal(3);
  await expect(page).toHaveURL(/lat=52\.5/);
  expect(page.url()).not.toMatch(/52\.5203|13\.4045/);
});

test('three taps show who takes the whole household; dates add the whole price', async () => {
  const { owner } = await ownerOfThree();
  const page = await demo.open({ as: owner });
  const screen = searchScreen(page);
  await screen
    .button(/^Berlin, .*Germany$/)
    .first()
    .click();
  await screen.tile('All my pets').click();
  await screen.tile('Boarding').click();
  await screen.expectTotal(1);
  await expect(screen.card(takesAll.id)).toContainText('€30 / night per pet');
  await screen.button('Dates').click();
  await page.getByTestId('day-2027-03-10').click();
  await page.getByTestId('day-2027-03-13').click();
  await screen.button('Show 1 caregiver').click();
  await expect(screen.card(takesAll.id)).toContainText('€297 total, with fee');
  await screen.card(takesAll.id).click();
  await expect(page).toHaveURL(/caregivers\/.*pets=.*service=boarding&from=2027-03-10/);
  await page.goBack();
  await expect(screen.tile('All my pets')).toBeChecked();
  await expect(screen.button('Dates, 10–13 Mar')).toBeVisible();
});

test('a row of tiles shows that it goes on, until its end is in view', async () => {
  const { owner } = await ownerOfThree();
  const page = await demo.open({ as: owner, path });
  const screen = searchScreen(page);
  const hint = page.getByRole('group', { name: 'Who needs care' }).getByTestId('more-hint');
  await expect(screen.tile('Thumper')).toBeVisible();
  await expect(hint).toBeVisible();
  await screen.tile('Other').focus();
  await expect(hint).toBeHidden();
  await page.keyboard.press('Space');
  await expect(screen.tile('Other')).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(screen.tile('Other')).not.toBeChecked();
});

test('a typed weight filters, and one that can’t be read says why', async () => {
  const page = await demo.open({ path: `${path}&animals=dog` });
  const screen = searchScreen(page);
  await screen.button('Weight').click();
  await page.getByLabel('Dog weight').fill('150');
  await screen.button('Show 3 caregivers').click();
  await expect(page.getByText('Weight must be from 0.1 to 100 kg.')).toBeVisible();
  await page.getByLabel('Dog weight').fill('10,1');
  await screen.button('Show 2 caregivers').click();
  await screen.button('Remove 1 dog, 10.1 kg').click();
  await screen.expectTotal(3);
});

test('the number of visits changes the whole price', async () => {
  const dated = '&animals=dog,dog&service=walk&from=2027-03-10&to=2027-03-11';
  const screen = searchScreen(await demo.open({ path: path + dated }));
  await expect(screen.card(walker.id)).toContainText('€52.80 total');
  await screen.button('Dates, 10–11 Mar').click();
  await screen.button('Increase Visits in all').click();
  await screen.button('Show 1 caregiver').click();
  await expect(screen.card(walker.id)).toContainText('€79.20 total');
});

test('each suggestion gives the count that it promised', async () => {
  const { owner, rabbit } = await ownerOfThree();
  const deadEnd = `${path}&pets=${rabbit.id}&service=walk`;
  for (const label of ['1 within 25 km', '1 offers boarding', '1 without Thumper']) {
    const page = await demo.open({ as: owner, path: deadEnd });
    const screen = searchScreen(page);
    await expect(page.getByText(EMPTY)).toBeVisible();
    await screen.button(label).click();
    await screen.expectTotal(1);
    await expect(screen.cards).toHaveCount(1);
  }
});

test('the old list stays while loading, and a slow old reply never replaces a newer one', async () => {
  const page = await demo.open({ path });
  const screen = searchScreen(page);
  await screen.expectTotal(3);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const delivered = new Promise((done) => {
    void page.route(/caregivers\/search.*service=boarding/, async (route) => {
      const response = await route.fetch();
      await held;
      await route.fulfill({ response }).then(done, done);
    });
  });
  await Promise.all([page.waitForRequest(/service=boarding/), screen.tile('Boarding').click()]);
  await expect(page.getByLabel('Searching')).toBeVisible();
  await expect(screen.cards).toHaveCount(3);
  await expect(screen.cards.first()).toHaveCSS('opacity', '0.3');
  await expect(screen.tile('Walks')).toHaveAccessibleName('Walks');
  await screen.tile('Walks').click();
  await screen.expectTotal(1);
  await expect(screen.cards.first()).toHaveCSS('opacity', '1');
  release();
  await delivered;
  await page.evaluate(() => fetch('/health').then(() => undefined));
  await screen.expectTotal(1);
  await expect(screen.cards).toHaveCount(1);
});

test('a tile’s search starts when it is pressed, and shows only once it is released there', async () => {
  const page = await demo.open({ path });
  const screen = searchScreen(page);
  await screen.expectTotal(3);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(...(request.url().match(/service=\w+/) ?? [])));

  await screen.tile('Boarding').hover();
  await Promise.all([page.waitForResponse(/service=boarding/), page.mouse.down()]);
  await screen.count.hover();
  await page.mouse.up();
  await expect(screen.tile('Boarding')).not.toBeChecked();

  await screen.tile('Walks').hover();
  await Promise.all([page.waitForResponse(/service=walk/), page.mouse.down()]);
  await screen.expectTotal(3);
  await page.mouse.up();
  await screen.expectTotal(1);
  expect(asked).toEqual(['service=boarding', 'service=walk']);
});

test('filters survive a restart, with each pet as it is now and without past dates', async () => {
  const { owner, dog, rabbit } = await ownerOfThree();
  const page = await demo.open({ as: owner, path: `${path}&from=2027-03-01&to=2027-03-04` });
  const screen = searchScreen(page);
  await screen.tile('All my pets').click();
  await screen.tile('Boarding').click();
  await screen.expectTotal(1);
  await owner.patch(`/pets/${dog.id}`, { weightKg: 9 });
  await owner.delete(`/pets/${rabbit.id}`);
  await demo.setClock('2027-03-02T09:00:00Z');
  await page.goto('');
  await screen.expectTotal(2);
  await expect(screen.tile('Boarding')).toBeChecked();
  await expect(screen.tile('Biscuit')).toBeChecked();
  await expect(screen.button('Dates')).toBeVisible();
});

test('a link opens the same search for someone else, and Clear keeps the place', async () => {
  const first = await demo.open({ path });
  await searchScreen(first).tile('Dog').click();
  await searchScreen(first).tile('Boarding').click();
  await expect(first).toHaveURL(/animals=dog&service=boarding/);
  const screen = searchScreen(await demo.open({ path: first.url() }));
  await screen.expectTotal(2);
  await expect(screen.tile('Dog')).toBeChecked();
  await screen.button('Clear filters').click();
  await screen.expectTotal(3);
});

test('a failed search says so, and can be tried again', async () => {
  const page = await demo.open({ path });
  const screen = searchScreen(page);
  await screen.expectTotal(3);
  await page.route(/caregivers\/search/, (route) => route.abort());
  await screen.tile('Walks').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(screen.cards).toHaveCount(0);
  await page.unrouteAll();
  await screen.button('Try again').click();
  await screen.expectTotal(1);
});
