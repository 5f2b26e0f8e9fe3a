import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, type InboxItem } from '@nearpaw/domain';
import { standInPushGateway } from '@/stand-in/pushGateway';
import { appStore } from '@/redux/appStore';
import { signedIn } from '@/redux/session';
import {
  answered,
  interceptOnce,
  newCaregiver,
  newPerson,
  noConnection,
  openApp,
  tap,
} from '@/testing';
import { inboxLines } from './inboxLines';

afterEach(() => focusManager.setFocused(undefined));

const daysAhead = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();
const bell = (name: string) => screen.findByRole('button', { name });

/** Olive, who can send Carl requests for walks. Carl uses the app as an owner too. */
async function pair() {
  const owner = await newPerson({ displayName: 'Olive' });
  const caregiver = await newCaregiver(
    { displayName: 'Carl', roles: ['owner', 'caregiver'] },
    { lat: -54.8, lng: -68.3, areaLabel: 'Ushuaia' },
  );
  const pet = await owner.call('POST', '/pets', { name: 'Biscuit', type: 'dog', weightKg: 12 });
  const [offer] = (await owner.call('GET', `/caregivers/${caregiver.id}`)).offers;
  let day = 10;
  async function request() {
    const stay = { startAt: daysAhead((day += 3)), endAt: daysAhead(day + 2) };
    const wish = { ...stay, serviceOfferId: offer.id, petIds: [pet.id] };
    const path = `/bookings/${(await owner.call('POST', '/bookings', wish)).id}`;
    await owner.call('POST', `${path}/payment`, { paymentMethod: 'test_ok' });
    return path;
  }
  return { owner, caregiver, request };
}

test('the bell counts, and a notification opens its booking in the other role', async () => {
  const { caregiver, request } = await pair();
  await request();
  const registered = answered('POST /me/push-tokens');
  openApp({ as: caregiver, link: 'pets' });
  expect((await registered).body).toMatch(/"token":"stand-in-/);
  await bell('Notifications, 1 new');
  await request();
  await tap('Notifications, 2 new');
  await screen.findByText('Today');
  expect(await screen.findAllByRole('button', { name: /^Unread. Olive sent/ })).toHaveLength(2);

  await tap('Mark all as read');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull());
  await request();
  await tap(/^Unread. Olive sent you a request.*Boarding for Biscuit/);
  await screen.findByRole('button', { name: 'Accept' });
  await waitFor(async () =>
    expect(await caregiver.call('GET', '/me/unread')).toMatchObject({ notifications: 0 }),
  );
});

test('what came in the background is a banner on return, which opens the booking', async () => {
  const { owner, caregiver, request } = await pair();
  const path = await request();
  const firstLook = answered('GET /notifications');
  openApp({ as: owner, link: 'pets' });
  await firstLook;
  act(() => focusManager.setFocused(false));
  await caregiver.call('POST', `${path}/accept`, {});
  await bell('Notifications, 1 new');
  expect(screen.queryByText('Carl accepted your request')).toBeNull();

  act(() => focusManager.setFocused(true));
  await tap(/^Carl accepted your request/);
  await screen.findByRole('button', { name: /^Cancel/ });
  await caregiver.call('POST', `${path}/cancel`, {});
  await screen.findByText('Cancelled');
});

test('the stand-in delivers each new notification once, unless it is read or silenced', async () => {
  const { owner, caregiver, request } = await pair();
  const [old, read, wanted, silenced] = [
    await request(),
    await request(),
    await request(),
    await request(),
  ];
  const decline = (path: string) => caregiver.call('POST', `${path}/decline`, {});
  const heard: string[] = [];
  // Looks run in turn, so when a second has been answered, the first has delivered.
  async function comeBack() {
    for (let looks = 0; looks < 2; looks += 1) {
      const looked = answered('GET /notifications');
      focusManager.setFocused(false);
      focusManager.setFocused(true);
      await looked;
    }
  }
  await decline(old);
  appStore.dispatch(signedIn({ token: owner.token, accountId: owner.id }));
  expect(await standInPushGateway.register()).toBe(await standInPushGateway.register());
  const stop = standInPushGateway.onMessage(({ refId }) => heard.push(`/bookings/${refId}`));
  await comeBack();

  focusManager.setFocused(false);
  await decline(read);
  await owner.call('POST', '/notifications/read', { refId: read.replace('/bookings/', '') });
  await decline(wanted);
  await comeBack();
  await owner.call('PATCH', '/me/notification-toggles', { bookings: false });
  await decline(silenced);
  await comeBack();
  stop();
  expect(heard).toEqual([wanted]);
});

test('a toggle is saved, and goes back when it can’t be', async () => {
  const owner = await newPerson();
  openApp({ as: owner, link: 'profile' });
  await tap('Messages', 'switch');
  await waitFor(async () =>
    expect(await owner.call('GET', '/me/notification-toggles')).toMatchObject({ messages: false }),
  );
  interceptOnce('PATCH /me/notification-toggles', noConnection);
  await tap('Review reminders', 'switch');
  await screen.findByText(/Check your connection/);
  await screen.findByRole('switch', { name: 'Review reminders', checked: true });
  await screen.findByRole('switch', { name: 'Messages', checked: false });
});

test('Today starts at the phone’s midnight', () => {
  const at = (day: number, hour: number, minute: number) =>
    ({ createdAt: new Date(2027, 2, day, hour, minute).toISOString() }) as InboxItem;
  const lines = inboxLines([at(2, 0, 0), at(1, 23, 59)], new Date(2027, 2, 2, 0, 5));
  expect(lines.map((line) => 'heading' in line && line.heading)).toEqual([
    'Today',
    false,
    'Earlier',
    false,
  ]);
});
