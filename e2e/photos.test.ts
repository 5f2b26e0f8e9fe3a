import type { Locator, Page } from 'playwright';
import sharp from 'sharp';
import { plainImage } from '../server/src/testing/photos';
import { BERLIN, demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const file = (type: string, buffer: Buffer) => ({
  name: `photo.${type}`,
  mimeType: `image/${type}`,
  buffer,
});

async function choose(page: Page, name: string, ...files: ReturnType<typeof file>[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

async function expectThumbnail(place: Locator, url: string) {
  const image = place.locator(`img[src$="${url}?size=thumb"]`).last();
  await expect(image).toBeVisible();
  await expect(image).toHaveJSProperty('naturalWidth', 320);
}

const download = async (page: Page, url: string) => (await page.request.get(url)).body();

test('a sideways phone photo of a pet is shrunk, survives a failure, and reaches the caregiver', async () => {
  const [owner, caregiver] = [await demo.person(), await demo.caregiver()];
  const page = await demo.open({ as: owner, path: 'pets' });
  await button(page, 'Add a pet').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit');
  await page.getByRole('textbox', { name: 'Weight' }).fill('12');
  await choose(page, 'Add a photo', file('jpeg', Buffer.from('no photo')));
  await expect(page.getByText('can’t be opened as a photo')).toBeVisible();

  const sideways = await plainImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  const request = page.waitForRequest('**/photos');
  await choose(page, 'Add a photo', file('jpeg', sideways));
  const sent = (await request).postDataBuffer()!;
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  await page.getByRole('alert').getByRole('button', { name: 'Try again' }).click();
  await button(page, 'Save').click();

  await expect(button(page, /^Biscuit, Dog/)).toBeVisible();
  const [pet] = (await owner.get('/pets')).items;
  await expectThumbnail(button(page, /^Biscuit, Dog/), pet.photoUrl);

  const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();
  const { id } = await owner.post('/bookings', {
    serviceOfferId: caregiver.listing.offers[0]!.id,
    petIds: [pet.id],
    startAt: inDays(10),
    endAt: inDays(13),
  });
  await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_ok' });
  const theirs = await demo.open({ as: caregiver, path: `bookings/${id}` });
  await expectThumbnail(theirs.locator('body'), pet.photoUrl);
});

test('a caregiver adds photos and picks the cover that search shows', async () => {
  const me = await demo.caregiver();
  const page = await demo.open({ as: me, path: 'listing' });
  await page.getByRole('textbox', { name: 'Bio (optional)' }).fill('A big garden.');
  await choose(
    page,
    'Add photos',
    file('webp', await plainImage(600, 600, 'red').webp().toBuffer()),
    file('png', await plainImage(600, 600, 'transparent').png().toBuffer()),
    file('jpeg', await plainImage(600, 600, 'blue').jpeg().toBuffer()),
  );
  await button(page, 'Photo 2 of 3').click();
  await button(page, /^Make it the cover/).click();
  await button(page, 'Photo 2 of 3').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save changes').click();
  await expect(page.getByText('Unsaved changes')).toBeHidden();

  const { photoUrls, bio } = await me.get('/me/caregiver');
  expect(bio).toBe('A big garden.');
  const colours = photoUrls.map(
    async (url: string) => (await sharp(await download(page, url)).stats()).dominant,
  );
  expect(await Promise.all(colours)).toEqual([
    { r: 248, g: 248, b: 248 },
    { r: 8, g: 8, b: 248 },
  ]);
  const owner = await demo.person();
  const { items } = await owner.get(`/caregivers/search?lat=${BERLIN.lat}&lng=${BERLIN.lng}`);
  expect(items).toContainEqual(expect.objectContaining({ id: me.id, photoUrl: photoUrls[0] }));
});
