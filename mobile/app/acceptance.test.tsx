/** @jest-environment ./testing/ownServer.js */
import { Picker } from '@react-native-picker/picker';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DAY_MS, shiftDay } from '@nearpaw/domain';
import {
  airplaneMode,
  answered,
  fill,
  newCaregiver,
  newPerson,
  onTab,
  openApp,
  tap,
  writeAs,
  type Person,
} from '@/testing';

/** Its clocks never change, so that the number of nights is the same all year. */
const REYKJAVIK = { lat: 64.14, lng: -21.9, areaLabel: 'Reykjavík' };
const NO_MONEY = { heldCents: 0, capturedCents: 0, refundedCents: 0 };

let now = 0;
const day = (fromNow: number) => new Date(now + fromNow * DAY_MS).toISOString();
const addDog = (owner: Person, name = 'Biscuit') =>
  owner.call('POST', '/pets', { name, type: 'dog', weightKg: 12 });
const button = (name: string | RegExp) => screen.findByRole('button', { name });
const summary = async (text: string) =>
  within(await screen.findByTestId('summary')).findByText(text);

/** Scenes are set in the server's past, so that they end with its clock and the phone's agreeing. */
const setServerDay = async (fromNow: number) =>
  (await newPerson()).call('POST', '/stand-in/clock', { now: day(fromNow) });

/** Two nights at €50, requested on one day for another, both counted from now. */
async function stay({ requested = 0, starts = 10, accepted = true } = {}) {
  await setServerDay(requested);
  const offers = [{ kind: 'boarding', priceCents: 5000, currency: 'EUR' }];
  const caregiver = await newCaregiver({ displayName: 'Carl' }, { ...REYKJAVIK, offers });
  const owner = await newPerson();
  const { id } = await owner.call('POST', '/bookings', {
    serviceOfferId: (await owner.call('GET', `/caregivers/${caregiver.id}`)).offers[0].id,
    petIds: [(await addDog(owner)).id],
    startAt: day(starts),
    endAt: day(starts + 2),
  });
  const link = `bookings/${id}`;
  await owner.call('POST', `/${link}/payment`, { paymentMethod: 'test_ok' });
  if (accepted) await caregiver.call('POST', `/${link}/accept`, {});
  const books = () => owner.call('GET', `/stand-in/payments?bookingId=${id}`);
  return { owner, caregiver, link, books };
}

beforeEach(() => {
  now = Date.now();
  return setServerDay(0);
});
afterEach(() => focusManager.setFocused(undefined));

test('check 1: a new owner enters a name and lands on the empty search', async () => {
  openApp();
  await tap('Sign in');
  await tap('Owner', 'radio');
  await fill('Your name', 'Sample owner');
  await tap('Continue');
  await onTab('Search');
  await screen.findByText(/Type a town, address or US ZIP code/);
  await fill('Location', 'Berlin');
  await tap(/^Berlin, (Berlin, )?Germany$/);
  await screen.findByText('No caregivers match; widen the radius or filters.');
});

test('check 2: a 12 kg dog appears in My Pets, and a weight of 0 is rejected', async () => {
  const owner = await newPerson();
  openApp({ as: owner, link: 'pets' });
  await tap('Add a pet');
  await fill('Name', 'Biscuit');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'dog');
  await fill('Weight', '0');
  await tap('Save');
  await screen.findByText('Weight must be from 0.1 to 100 kg.');
  expect((await owner.call('GET', '/pets')).items).toEqual([]);

  await fill('Weight', '12');
  await tap('Save');
  await button('Biscuit, Dog · 12 kg');
});

test('check 3: a caregiver with a 10 kg limit is not listed for a 12 kg dog', async () => {
  const oslo = { lat: 59.91, lng: 10.75, areaLabel: 'Oslo' };
  await newCaregiver({ displayName: 'Up to ten' }, { ...oslo, maxWeightKg: 10 });
  await newCaregiver({ displayName: 'Up to twelve' }, { ...oslo, maxWeightKg: 12 });
  const owner = await newPerson();
  await addDog(owner);
  openApp({ as: owner, link: `search?lat=${oslo.lat}&lng=${oslo.lng}` });
  await button(/^Up to ten/);
  await tap(/^Biscuit/, 'checkbox');
  await screen.findByText('1 caregiver');
  await button(/^Up to twelve/);
  expect(screen.queryByRole('button', { name: /^Up to ten/ })).toBeNull();
});

test('check 4: 3 nights at 3000 for 2 pets come to 18000, a fee of 1800 and 19800', async () => {
  const caregiver = await newCaregiver({}, REYKJAVIK);
  const owner = await newPerson();
  await addDog(owner);
  await addDog(owner, 'Crumb');
  const from = day(10).slice(0, 10);
  const nights = `service=boarding&from=${from}&to=${shiftDay(from, 3)}`;
  openApp({ as: owner, link: `caregivers/${caregiver.id}?${nights}` });
  await tap('Book');
  await tap(/^Biscuit/, 'checkbox');
  await tap(/^Crumb/, 'checkbox');
  expect(await screen.findByTestId('price')).toHaveTextContent(
    /€30 × 3 nights × 2 pets€180Service fee \(10%\)€18Total€198/,
  );
  await tap('Continue · €198');
  await tap('Pay €198');
  await screen.findByText('Request sent');
  expect((await owner.call('GET', '/bookings')).items).toMatchObject([
    { status: 'requested', units: 3, subtotalCents: 18000, feeCents: 1800, totalCents: 19800 },
  ]);
});

test('check 5: accepting a request captures the payment and notifies the owner', async () => {
  const { caregiver, link, books } = await stay({ accepted: false });
  openApp({ as: caregiver, link });
  await tap('Accept');
  await summary('Accepted');
  expect(await books()).toEqual({ ...NO_MONEY, capturedCents: 11000 });

  // Jest holds one app at a time, so the owner's phone gets a booking of its own.
  screen.unmount();
  const next = await stay({ accepted: false });
  const firstLook = answered('GET /notifications');
  openApp({ as: next.owner, link: 'pets' });
  await firstLook;
  await next.caregiver.call('POST', `/${next.link}/accept`, {});
  await tap(/^Carl accepted your request/);
  await summary('Accepted');
});

test('check 6: a request left for 24 hours expires, and its hold is released', async () => {
  const { owner, link, books } = await stay({ requested: -1, accepted: false });
  openApp({ as: owner, link });
  await summary('Requested');
  expect(await books()).toEqual({ ...NO_MONEY, heldCents: 11000 });
  await setServerDay(0);
  await summary('Expired');
  expect(await books()).toEqual(NO_MONEY);
});

test('check 7: cancelling 24 hours before the start refunds 5000 of a subtotal of 10000', async () => {
  const { owner, link, books } = await stay({ starts: 1 });
  openApp({ as: owner, link });
  await tap('Cancel booking');
  await screen.findByText(/You get a refund of €50\./);
  await tap('Yes, cancel');
  await summary('Cancelled');
  await screen.findByText('€50 refunded');
  expect(await books()).toEqual({ heldCents: 0, capturedCents: 11000, refundedCents: 5000 });
});

test('check 8: four stars update the average, and a second review is refused', async () => {
  const { owner, caregiver, link } = await stay({ requested: -3, starts: -2 });
  await setServerDay(0);
  openApp({ as: caregiver, link });
  await tap('Mark complete');
  await tap('Yes, complete');
  await summary('Completed');

  screen.unmount();
  openApp({ as: owner, link });
  await tap('Write a review');
  await tap('4 stars', 'radio');
  await tap('Post review');
  await screen.findByTestId('review');
  expect(screen.queryByRole('button', { name: 'Write a review' })).toBeNull();
  const again = owner.call('POST', `/${link}/review`, { rating: 1 });
  await expect(again).rejects.toThrow(/409.*already reviewed/);

  screen.unmount();
  openApp({ as: owner, link: `caregivers/${caregiver.id}` });
  await screen.findAllByText('4.0');
  await screen.findAllByText('1 review');
});

test('check 9: a message arrives live, or as a notification from the background', async () => {
  const caregiver = await newCaregiver({ displayName: 'Carl' }, REYKJAVIK);
  const owner = await newPerson();
  const { id } = await owner.call('POST', '/threads', { userId: caregiver.id });
  await writeAs(owner, id, ['Hello']);
  openApp({ as: owner, link: `chat/${id}` });
  await screen.findByLabelText(/^You: Hello/);
  await writeAs(caregiver, id, ['Gladly']);
  await screen.findByLabelText(/^Carl: Gladly/);
  await waitFor(async () =>
    expect((await owner.call('GET', `/threads/${id}`)).unreadCount).toBe(0),
  );

  await tap('Back');
  act(() => focusManager.setFocused(false));
  await writeAs(caregiver, id, ['Which days?']);
  await screen.findByRole('tab', { name: 'Chat, 1 new' });
  act(() => focusManager.setFocused(true));
  await tap(/^Carl sent you a message: Which days/);
  await screen.findByLabelText(/^Carl: Which days/);
});

test('check 10: with location denied, search waits for an address and then works', async () => {
  await newCaregiver({ displayName: 'Lena' }, { lat: 38.72, lng: -9.14, areaLabel: 'Lisbon' });
  openApp({ as: await newPerson() });
  await tap('Search near me');
  await screen.findByText('Enter an address to search');
  expect(screen.queryByTestId('result-count')).toBeNull();
  await fill('Location', 'Rua Augusta 12, Lisbon');
  await tap(/^Lisbon, .*Portugal/);
  await button(/^Lena/);
});

test('check 11: in airplane mode a profile shows under the Offline banner, with Book disabled', async () => {
  await newCaregiver({ displayName: 'Hana' }, { lat: 50.08, lng: 14.42, areaLabel: 'Prague' });
  openApp({ as: await newPerson(), link: 'search?lat=50.08&lng=14.42' });
  await tap(/^Hana/);
  await screen.findByText('A sample listing.');
  expect(await button('Book')).toBeEnabled();
  await tap('Back');

  airplaneMode(true);
  await tap(/^Hana/);
  await screen.findByText('A sample listing.');
  await screen.findByText('Offline');
  expect(await button('Book')).toBeDisabled();
  airplaneMode(false);
  await screen.findByRole('button', { name: 'Book', disabled: false });
});

test('check 12: an accepted booking blocks deletion, with the reason', async () => {
  const { owner } = await stay();
  openApp({ as: owner, link: 'profile' });
  await tap(/^Delete account/);
  await screen.findByText(/your booking with Carl \(Boarding, .*\) is accepted/);
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  await expect(owner.call('POST', '/me/deletion', {})).rejects.toThrow(/409/);
});
