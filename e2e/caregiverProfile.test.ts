import { BERLIN, demoForSuite, expect, test } from './harness';

const demo = demoForSuite({ samples: true });

const OFFERS = [
  { kind: 'boarding', priceCents: 3000, currency: 'EUR', petTypes: ['cat'] },
  { kind: 'walk', priceCents: 1250, currency: 'EUR' },
];

test('a profile leads with the searched service and says whom each service takes', async () => {
  await demo.setClock('2030-03-01T09:00:00Z');
  const caregiver = await demo.caregiver({ offers: OFFERS });
  const owner = await demo.person();
  const dog = await owner.addPet({ name: 'Biscuit' });
  const search = `pets=${dog.id}&service=walk&from=2030-03-10&to=2030-03-12&visits=4`;
  const page = await demo.open({ as: owner, path: `caregivers/${caregiver.id}?${search}` });

  const offers = page.getByTestId(/^offer-/);
  await expect(offers.first()).toContainText(/Your search.*Walks.*€12\.50.*Takes Biscuit/);
  await expect(offers.first()).toContainText(/4 visits, 1 pet, with fee.*€55 total/);
  await expect(offers.last()).toContainText(/Boarding.*Doesn’t take Biscuit \(no dogs\)/);
  await expect(page.getByText('Within 20 km of Berlin')).toBeVisible();
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expect(page.getByText('Sample', { exact: true })).toHaveCount(0);
});

test('a sample profile is labelled, and pages through its photos and reviews', async () => {
  const owner = await demo.person();
  const found = await owner.get(`/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}&limit=100`);
  const { id, ratingCount } = found.items.find(
    (hit: { ratingCount: number }) => hit.ratingCount > 5,
  );
  const page = await demo.open({ as: owner, path: `caregivers/${id}` });

  await expect(page.getByText('Sample', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText(/^2 \/ \d$/)).toBeVisible();

  for (let shown = 5; shown < ratingCount; shown += 5) {
    await expect(page.getByTestId('review')).toHaveCount(shown);
    await page.getByRole('button', { name: 'Show more reviews' }).click();
  }
  await expect(page.getByTestId('review')).toHaveCount(ratingCount);
  await expect(page.getByRole('button', { name: 'Show more reviews' })).toHaveCount(0);
});

test('a broken link says so and leads back to the tabs', async () => {
  const page = await demo.open({ path: 'caregivers/nobody' });
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('a profile that gets no answer says so, and another try recovers', async () => {
  const { id } = await demo.caregiver();
  const page = await demo.open({ path: `caregivers/${id}` });
  await expect(page.getByTestId('offer-boarding')).toBeVisible();
  await page.route(
    (url) => url.pathname === `/caregivers/${id}`,
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('offer-boarding')).toBeVisible();
});
