import { demoForSuite, expect, test } from './harness';

const demo = demoForSuite();

test('earnings are totalled, and later pages load while scrolling', async () => {
  await demo.setClock('2031-03-01T09:00:00Z');
  const me = await demo.caregiver();
  const night = (day: number) => new Date(Date.UTC(2031, 2, day, 9)).toISOString();
  for (let n = 1; n <= 22; n += 1) {
    const owner = await demo.person({ displayName: `Sample owner ${n}` });
    const { id } = await owner.post('/bookings', {
      serviceOfferId: me.listing.offers[0]!.id,
      petIds: [(await owner.addPet()).id],
      startAt: night(n + 1),
      endAt: night(n + 2),
    });
    await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_ok' });
    await me.post(`/bookings/${id}/accept`, {});
  }
  await demo.setClock('2031-04-01T09:00:00Z');

  const page = await demo.open({ as: me, path: 'payouts' });
  await expect(page.getByRole('heading', { name: '€660' })).toBeVisible();
  const { nextCursor } = await me.get('/me/payouts');
  const { items } = await me.get(`/me/payouts?cursor=${nextCursor}`);
  await page.mouse.move(195, 500);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 800);
      return page.getByText(items.at(-1).ownerName, { exact: true }).isVisible();
    })
    .toBe(true);
});

test('a set-up link that can’t be fetched says so, and leaves no empty tab', async () => {
  const me = await demo.person({ roles: ['caregiver'] });
  const page = await demo.open({ as: me, path: 'payouts' });
  await page.route('**/me/payouts/link', (route) => route.abort());
  await page.getByRole('button', { name: 'Set up payout account' }).click();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await expect.poll(() => page.context().pages().length).toBe(1);
});
