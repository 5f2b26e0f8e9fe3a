import type { Locator, Page } from 'playwright';
import { afterEach, beforeAll, vi } from 'vitest';
import { linkingFor } from '../mobile/app/linking';
import { plainImage } from '../server/src/testing/photos';
import { BERLIN, demoForSuite, expect, test, type Person } from './harness';
import { seriousFaults } from './harness/audit';
import { searchPath, searchScreen } from './search/searchScreen';

// Only the table of paths is wanted from linking.ts, and Node can't load what it imports.
vi.mock('react-native', () => ({ Platform: { select: () => 'app' } }));
vi.mock('@react-navigation/native', () => ({}));
vi.mock('@/lib/openedLink', () => ({ openedLink: undefined }));
vi.mock('@/lib/routes', () => ({}));

const demo = demoForSuite({ samples: true, settings: { MAPBOX_TOKEN: 'pk.sample' } });
const LISTS = { Upcoming: 'Accepted', Requests: 'Requested', Past: 'Completed' };
const visited = new Set<string>();
const faults: string[] = [];
let owner: Person;
let caregiver: Person;
let bookings: Record<'reviewed' | 'completed' | 'accepted' | 'changing' | 'requested', string>;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first();
const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Waits for what shows that the screen is in the named state, then runs axe on it. */
async function audit(name: string, sign: Locator) {
  const page = sign.page();
  await expect(sign.first()).toBeVisible();
  faults.push(...(await seriousFaults(page, name)));
  visited.add(new URL(page.url()).pathname.replace(/[^/]*[\da-f-]{36}[^/]*/, ':id'));
}

/** Opens the sheet or dialog behind a button, audits it, and closes it. */
async function auditModal(name: string, opener: Locator) {
  const page = opener.page();
  await opener.click();
  await audit(name, page.getByRole('dialog').getByRole('button'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addPhoto(page: Page, name: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  const buffer = await plainImage().png().toBuffer();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

beforeAll(async () => {
  await demo.setClock('2030-01-01T09:00:00Z');
  const sitter = await demo.caregiver();
  [owner, caregiver] = [await demo.person(), sitter];
  const petIds = [(await owner.addPet()).id];
  async function book(month: string, accept = true) {
    const stay = { startAt: `${month}-10T09:00:00Z`, endAt: `${month}-12T09:00:00Z` };
    const wish = { ...stay, petIds, serviceOfferId: sitter.listing.offers[0]!.id, note: 'Shy.' };
    const path = `bookings/${(await owner.post('/bookings', wish)).id}`;
    await owner.post(`/${path}/payment`, { paymentMethod: 'test_ok' });
    if (accept) await caregiver.post(`/${path}/accept`);
    return path;
  }
  const reviewed = await book('2030-01');
  await demo.setClock('2030-01-15T09:00:00Z');
  await owner.post(`/${reviewed}/review`, { rating: 4, text: 'Came home happy.' });
  const completed = await book('2030-02');
  await demo.setClock('2030-02-15T09:00:00Z');
  const [accepted, changing] = [await book('2030-03'), await book('2030-04')];
  const longer = { newStartAt: '2030-04-10T09:00:00Z', newEndAt: '2030-04-13T09:00:00Z' };
  await owner.post(`/${changing}/changes`, longer);
  bookings = { reviewed, completed, accepted, changing, requested: await book('2030-05', false) };
});

afterEach(() => expect(faults.splice(0)).toEqual([]));

test('signing in, and a new owner’s empty screens, forms and settings', async () => {
  const page = await demo.open({ as: null });
  await audit('sign-in', button(page, 'Sign in'));
  await auditModal('recovery', button(page, 'I have a recovery key'));
  await button(page, 'Sign in').click();
  await button(page, 'Continue').click();
  await audit('welcome', page.getByText('Choose a role.'));
  await page.getByRole('radio', { name: 'Owner' }).click();
  await page.getByLabel('Your name').fill('Sample person');
  await button(page, 'Continue').click();
  await audit('search without a place', page.getByText('Enter an address to search'));
  await page.getByLabel('Location', { exact: true }).fill('Oslo');
  const places = page.getByRole('group', { name: 'Matching places' }).getByRole('button');
  await audit('matching places', places);
  await places.first().click();
  await audit('no matches', page.getByText(/^No caregivers match/));

  await tab(page, 'Bookings').click();
  await audit('no bookings', page.getByText('Nothing coming up'));
  await tab(page, 'Chat').click();
  await audit('no chats', page.getByText('No messages yet'));
  await tab(page, 'Pets').click();
  await audit('no pets', page.getByText('No pets yet'));
  await button(page, 'Add a pet').click();
  await button(page, 'Save').click();
  await audit('add a pet', page.getByText('Name is required.'));
  await addPhoto(page, 'Add a photo');
  await auditModal('photo', button(page, 'Change photo'));
  await auditModal('discard', button(page, 'Back'));

  await page.goto('profile');
  await audit('profile', page.getByRole('switch'));
  await auditModal('recovery key', button(page, /^Recovery key/));
  await auditModal('credits', button(page, /^Data credits/));
  await button(page, 'Edit profile').click();
  await audit('edit profile', page.getByLabel('Your name'));
  await button(page, 'Back').click();
  await button(page, /^Delete account/).click();
  await audit('delete account', button(page, 'Delete my account'));
  await auditModal('confirm deletion', button(page, 'Delete my account'));
});

test('search, the map, a caregiver’s profile and checkout, then offline', async () => {
  const need = '&animals=dog:12&service=boarding&from=2030-06-10&to=2030-06-13';
  const page = await demo.open({ as: owner, path: searchPath(BERLIN, need) });
  const { cards } = searchScreen(page);
  await audit('results', cards);
  const filters = page.getByRole('group', { name: 'More filters' });
  for (const name of [/^Dates/, /12 kg/, /^Radius/]) {
    await auditModal(`filter ${name.source}`, filters.getByRole('button', { name }).first());
  }
  await tab(page, 'Map').click();
  const map = page.getByRole('group', { name: /^Map of caregivers/ });
  await map.getByRole('button').filter({ hasText: '€' }).first().press('Enter');
  await audit('map', page.getByTestId('map-card'));
  await page.getByTestId('map-card').getByRole('button').click();
  await audit('sample caregiver', page.getByText('Weight limit'));

  await page.goto(`caregivers/${caregiver.id}?${need.replace('&animals=dog:12&', '')}`);
  await audit('caregiver', page.getByText('Came home happy.'));
  await button(page, 'Book').click();
  await audit('request', page.getByTestId('price'));
  await auditModal('days', button(page, /^Start day/));
  await auditModal('time', button(page, /^Start time/));
  await button(page, /^Continue/).click();
  await audit('payment', button(page, /^Pay /));
  await page.getByRole('radio', { name: /^Declined card/ }).click();
  await button(page, /^Pay /).click();
  await audit('declined card', page.getByText(/was declined/));

  await page.goto('pets');
  await audit('pets', button(page, /^Biscuit, Dog/));
  await button(page, /^Biscuit, Dog/).click();
  await audit('edit a pet', page.getByText('Edit Biscuit'));
  await auditModal('delete a pet', button(page, 'Delete pet'));
  await page.context().setOffline(true);
  await audit('offline', page.getByText('Offline', { exact: true }));
  await button(page, 'Back').click();
  await tab(page, 'Chat').click();
  await audit('chats offline', page.getByText('Offline', { exact: true }).last());
  await tab(page, 'Bookings').click();
  await audit('offline without a copy', page.getByText('Not saved on this device'));
});

test('bookings, chat and notifications, on both sides', { timeout: 360_000 }, async () => {
  const [mine, theirs] = [await demo.open({ as: owner }), await demo.open({ as: caregiver })];
  for (const [role, page] of Object.entries({ owner: mine, caregiver: theirs })) {
    await tab(page, 'Bookings').click();
    for (const [list, status] of Object.entries(LISTS)) {
      await tab(page, list).click();
      await audit(`${role} ${list}`, page.getByTestId('booking').filter({ hasText: status }));
    }
    await button(page, /^Notifications/).click();
    await audit(`${role} notifications`, page.getByTestId('notification'));
    for (const state of ['reviewed', 'changing', 'requested'] as const) {
      await page.goto(bookings[state]);
      await audit(`${role} ${state}`, page.getByTestId('timeline'));
    }
  }
  await auditModal('decline', button(theirs, 'Decline'));
  await mine.goto(bookings.completed);
  await auditModal('review', button(mine, 'Write a review'));
  await mine.goto(bookings.accepted);
  await auditModal('change', button(mine, 'Propose change'));
  await auditModal('cancel', button(mine, 'Cancel booking'));

  await button(mine, /^Message/).click();
  await mine.getByLabel('Your message').fill('Hello');
  await button(mine, 'Send').click();
  await audit('notification banner', theirs.getByText(/sent you a message/));
  await theirs.goto('chat');
  await audit('chats', theirs.getByTestId('thread'));
  await theirs.getByTestId('thread').click();
  await theirs.getByLabel('Your message').fill('Tell me all about him.\n'.repeat(40));
  await button(theirs, 'Send').click();
  await audit('thread', mine.getByTestId('message').filter({ hasText: 'Tell me' }));
  await mine.goto('profile/delete');
  await audit('deletion blocked', button(mine, 'Open the booking'));
});

test('a caregiver’s listing, calendar and payouts, new and established', async () => {
  const fresh = await demo.open({ as: await demo.person({ roles: ['caregiver'] }) });
  await tab(fresh, 'Payouts').click();
  await audit('payouts to set up', button(fresh, 'Set up payout account'));
  await tab(fresh, 'Listing').click();
  await fresh.getByRole('switch', { name: 'Walks' }).click();
  await button(fresh, 'Publish').click();
  await audit('new listing', fresh.getByRole('alert'));

  const page = await demo.open({ as: caregiver, path: 'payouts' });
  await audit('earnings', page.getByText('Sample owner'));
  await tab(page, 'Profile').click();
  await audit('caregiver’s settings', page.getByRole('switch'));
  await tab(page, 'Listing').click();
  await addPhoto(page, 'Add photos');
  await audit('listing', button(page, /^Photo 1 of 1/));
  await auditModal('listing photo', button(page, /^Photo 1 of 1/));
  await auditModal('currency', button(page, /^Currency/));
  await tab(page, 'Calendar').click();
  await audit('calendar', page.getByTestId('day-2030-02-20'));
});

test('the tests above audited every screen that has a path', () => {
  const pathsOf = (part: unknown): string[] =>
    typeof part === 'string' ? [`/app/${part}`] : Object.values(part!).flatMap(pathsOf);
  const paths = pathsOf(linkingFor('owner').config!.screens);
  expect([...visited].filter((path) => path !== '/app/').sort()).toEqual(paths.sort());
});
