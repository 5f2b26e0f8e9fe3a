// Uses the app against the demo and keeps what it stored as a fixture: npm run dump:device -- NAME
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright';
import { ROOT } from '../scripts/processes';
import { BERLIN, expect, startDemo, type Demo } from './harness/demo';

const MADE_AT = '2030-03-01T09:00:00Z';
const STAY = 'service=boarding&from=2030-03-10&to=2030-03-13';

const storageOf = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(() => ({ ...localStorage }));

const untilStored = (page: Page, text: string): Promise<void> =>
  expect.poll(async () => Object.values(await storageOf(page)).join()).toContain(text);

/** One account in both roles, with a pet, a booking that was accepted, a chat and blocked days. */
async function setScene(demo: Demo) {
  const caregiver = await demo.caregiver({ bio: 'A garden with a pond.' });
  const me = await demo.caregiver(
    { bio: 'A flat by the park.', lat: 48.14, lng: 11.58 },
    { displayName: 'Sample owner', roles: ['owner', 'caregiver'] },
  );
  await me.post('/me/unavailability', { startDate: '2030-04-01', endDate: '2030-04-03' });
  const booking = await me.post('/bookings', {
    serviceOfferId: (await me.get(`/caregivers/${caregiver.id}`)).offers[0].id,
    petIds: [(await me.addPet()).id],
    startAt: '2030-03-20T09:00:00Z',
    endAt: '2030-03-22T09:00:00Z',
    note: 'The key is with the neighbour.',
  });
  await me.post(`/bookings/${booking.id}/payment`, { paymentMethod: 'test_ok' });
  await caregiver.post(`/bookings/${booking.id}/accept`, {});
  const thread = await me.post('/threads', { userId: caregiver.id });
  return { me, ids: { caregiver: caregiver.id, booking: booking.id, thread: thread.id } };
}

async function playVisit(demo: Demo): Promise<object> {
  await demo.setClock(MADE_AT);
  const { me, ids } = await setScene(demo);
  const page = await demo.open({ as: me, role: 'caregiver', path: 'listing' });
  const press = (name: string | RegExp, role: 'button' | 'tab' = 'button'): Promise<void> =>
    page.getByRole(role, { name }).click();
  const visit = async (path: string, stored: string): Promise<void> => {
    await page.goto(path);
    await untilStored(page, stored);
  };
  const send = async (text: string): Promise<void> => {
    await page.getByLabel('Your message').fill(text);
    await press(/^Send$/);
    await untilStored(page, text);
  };

  await press('Calendar', 'tab');
  await untilStored(page, '2030-04-03');
  await visit('payouts', '"kind":"payouts"');
  await press('Profile', 'tab');
  await press(/^Switch to/);

  await visit(`search?place=Berlin&lat=${BERLIN.lat}&lng=${BERLIN.lng}`, '"kind":"search"');
  await visit(`caregivers/${ids.caregiver}`, 'A garden with a pond.');
  await visit('bookings', 'upcoming');
  await visit(`bookings/${ids.booking}`, '"kind":"booking"');
  await visit('notifications', 'booking_accepted');

  await page.goto(`caregivers/${ids.caregiver}/book?${STAY}`);
  await page.route('**/bookings/*/payment', (route) => route.abort());
  await press(/^Continue/);
  await press(/^Pay /);
  await untilStored(page, 'unsettledMethod');

  await page.goto(`chat/${ids.thread}`);
  await send('Sent in time.');
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Sent in time.')).toBeVisible();
  await untilStored(page, 'Sent in time.');
  await demo.stopServer();
  await send('Still waiting to go.');

  return { note: 'Sample data.', madeAt: MADE_AT, ids, storage: await storageOf(page) };
}

const [name] = process.argv.slice(2);
if (!name) {
  console.error('Name the dump after its release: npm run dump:device -- 0.2.0');
  process.exit(1);
}

const demo = await startDemo();
const dump = await playVisit(demo).finally(demo.stop);
const folder = join(ROOT, 'fixtures/devices');
await mkdir(folder, { recursive: true });
await writeFile(join(folder, `${name}.json`), `${JSON.stringify(dump, null, 2)}\n`);
console.log(`Wrote fixtures/devices/${name}.json.`);
