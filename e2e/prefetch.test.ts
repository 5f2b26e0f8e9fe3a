import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

test('after the first results, a sheet and another tab open without a connection', async () => {
  await demo.caregiver();
  const page = await demo.open({ path: 'search?place=Berlin&lat=52.52&lng=13.405' });
  await expect(page.getByTestId('result-count')).toHaveText('1 caregiver');
  const downloads = () =>
    page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  for (const chunk of ['laterScreens', 'heavyParts', 'LeafletMap']) {
    await expect.poll(downloads).toContainEqual(expect.stringContaining(chunk));
  }
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Dates', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Profile', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Sign out/ })).toBeVisible();
});
