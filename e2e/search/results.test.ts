import { PET_TYPES, PET_WORDS, SERVICES, SERVICE_KINDS, publicPoint } from '@nearpaw/domain';
import { BERLIN, demoForSuite, expect, test } from '../harness';
import { searchPath, searchScreen } from './searchScreen';

const demo = demoForSuite({ samples: true, settings: { MAPBOX_TOKEN: 'pk.test' } });
const path = searchPath(BERLIN);

test('every tile’s count is the total that tapping it gives', async () => {
  const screen = searchScreen(await demo.open({ path: `${path}&animals=cat` }));
  const labels = [
    ...PET_TYPES.filter((type) => type !== 'cat').map((type) => PET_WORDS[type].label),
    ...SERVICE_KINDS.map((kind) => SERVICES[kind].label),
  ];
  const totals = new Set<number>();
  for (const label of labels) {
    const tile = screen.tile(label);
    await expect(tile).toHaveAccessibleName(/caregiver/);
    const promise = (await tile.getAttribute('aria-label'))!;
    const total = Number(/\d+/.exec(promise) ?? 0);
    totals.add(total);
    await tile.click();
    await expect(tile).toBeChecked();
    await screen.expectTotal(total);
    await expect(tile).toHaveAccessibleName(promise);
    await tile.click();
    await expect(tile).not.toBeChecked();
  }
  expect(totals.size).toBeGreaterThan(3);
});

test('both filter rows and two results show without scrolling', async () => {
  const dated = '&animals=dog:12&service=boarding&km=25';
  const screen = searchScreen(await demo.open({ path: path + dated }));
  for (const part of [screen.tile('Dog'), screen.tile('Boarding'), screen.cards.nth(1)]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test.for(['distance', 'rating'])('scrolling by %s shows everyone once, in order', async (sort) => {
  const owner = await demo.person();
  const { lat, lng } = publicPoint(BERLIN);
  const all = await owner.get(
    `/caregivers/search?lat=${lat}&lng=${lng}&radiusKm=50&sort=${sort}&limit=100`,
  );
  expect(all.total).toBeGreaterThan(20);
  const page = await demo.open({ as: owner, path: `${path}&km=50` });
  const screen = searchScreen(page);
  await screen.expectTotal(all.total);
  if (sort === 'rating') await screen.button('Sort: Nearest').click();
  await screen.expectTotal(all.total);
  // The rows out of view follow a frame later.
  await expect(async () => {
    const drawn = await screen.cards.evaluateAll((cards) => cards.map((c) => c.dataset.testid));
    const due = all.items.slice(0, drawn.length).map(({ id }: { id: string }) => `result-${id}`);
    expect(drawn.length).toBeGreaterThan(4);
    expect(drawn.sort()).toEqual(due.sort());
  }).toPass();

  let above = -Infinity;
  for (const { id } of all.items) {
    const offset = await screen.card(id).evaluate((card) => {
      card.scrollIntoView({ block: 'center' });
      const first = document.querySelector('[aria-label="Who needs care"]')!;
      return card.getBoundingClientRect().top - first.getBoundingClientRect().top;
    });
    expect(offset).toBeGreaterThan(above);
    above = offset;
  }
  expect(await screen.cards.count()).toBeLessThan(20);
  await expect(page.getByLabel('Loading caregivers')).toBeHidden();
});

test('under an opened profile, the list loads no more and keeps its place', async () => {
  const page = await demo.open({ path: `${path}&km=50` });
  const { cards, button } = searchScreen(page);
  const pages: string[] = [];
  page.on('request', (request) => request.url().includes('cursor=') && pages.push(request.url()));
  await cards.nth(2).scrollIntoViewIfNeeded();
  const opened = page.getByTestId((await cards.nth(2).getAttribute('data-testid'))!);
  await opened.click();
  await expect(button('Book')).toBeVisible();
  await expect(opened).toBeHidden();
  await button('Back').click();
  await expect(opened).toBeInViewport();
  expect(pages).toEqual([]);
});

test('refreshing shows a caregiver who has just joined', async () => {
  const spot = { lat: 50, lng: 8 };
  const screen = searchScreen(await demo.open({ path: searchPath(spot) }));
  await screen.expectTotal(0);
  const joined = await demo.caregiver(spot);
  await screen.button('Refresh').click();
  await expect(screen.card(joined.id)).toContainText('New');
});

test('with failed tiles the map keeps its pins and filters, and the list works', async () => {
  const page = await demo.open({ path: `${path}&animals=bird`, tiles: 'failing' });
  const screen = searchScreen(page);
  await expect(screen.cards.first()).toBeVisible();
  const total = (await screen.count.textContent())!;
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('mapbox')),
    page.getByRole('tab', { name: 'Map' }).click(),
  ]);
  const map = page.getByRole('group', { name: /^Map of caregivers/ });
  await map.getByRole('button').filter({ hasText: '€' }).first().press('Enter');
  await expect(page.getByTestId('map-card').getByRole('button')).toHaveAccessibleName(/birds/);
  await expect(screen.count).toHaveText(total);
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(map).toBeHidden();
  await expect(screen.cards.first()).toBeVisible();
});
