import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { accountStorage } from '@/lib/accountStorage';
import { serverAnswered, watchConnection } from '@/lib/connection';
import {
  airplaneMode,
  fill,
  interceptOnce,
  loseServer,
  newPerson,
  noAnswer,
  openApp,
  regainServer,
  tap,
  type Person,
} from '@/testing';

const everything = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const pet = (name: string) => screen.findByRole('button', { name: new RegExp(`^${name}`) });
const addPet = (owner: Person, name: string) =>
  owner.call('POST', '/pets', { name, type: 'dog', weightKg: 12 });

/** An owner whose phone has stored one pet, with the app still open. */
async function withStoredPet() {
  const owner = await newPerson();
  await addPet(owner, 'Biscuit');
  openApp({ as: owner, link: 'pets' });
  await waitFor(async () => expect(await everything()).toContain('Biscuit'));
  return owner;
}

test('NetInfo never runs its own check, which would ask Google', () => {
  const [settings] = jest.mocked(NetInfo.configure).mock.calls[0]!;
  expect(settings.reachabilityShouldRun!()).toBe(false);
});

test('a start in airplane mode shows the pets; an edit waits, and is saved afterwards', async () => {
  const owner = await withStoredPet();
  screen.unmount();
  airplaneMode(true);
  openApp({ as: owner, link: 'pets' });
  await tap(/^Biscuit/);
  await fill('Name', 'Biscuit II');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete pet' })).toBeDisabled();

  airplaneMode(false);
  await tap('Save');
  await pet('Biscuit II');
  expect(screen.queryByText('Offline')).toBeNull();
});

test.each([
  ['a gateway’s 503', () => new Response('{"message":"No upstream"}', { status: 503 })],
  ['a Wi-Fi page’s 200', () => new Response('<h1>Join</h1>')],
  ['a Wi-Fi page’s 401', () => new Response('<h1>Join</h1>', { status: 401 })],
])('%s is an outage, which ends by itself with a refresh', async (_, answer) => {
  const owner = await withStoredPet();
  loseServer(async () => answer());
  await tap('Bookings', 'tab');
  await screen.findByText('Not saved on this device');
  await tap('Pets', 'tab');
  await screen.findByText('Offline');

  await addPet(owner, 'Miso');
  regainServer();
  await pet('Miso');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a reply that lands as the network goes does not hide the outage', async () => {
  // Without the app, whose next failed request would reveal it anyway.
  const stop = watchConnection();
  airplaneMode(true);
  serverAnswered();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false)).finally(stop);
});

test('one slow request shows the copy meanwhile, and never the banner', async () => {
  const owner = await withStoredPet();
  screen.unmount();
  const heard = jest.fn();
  const stop = onlineManager.subscribe(heard);
  interceptOnce('GET /pets', noAnswer);
  openApp({ as: owner, link: 'pets' });
  await pet('Biscuit');

  const requests = jest.spyOn(globalThis, 'fetch');
  const probe = () => requests.mock.calls.findIndex(([url]) => String(url).endsWith('/health'));
  await waitFor(() => expect(probe()).not.toBe(-1));
  await requests.mock.results[probe()]!.value.catch(() => undefined);
  requests.mockRestore();
  stop();
  expect(heard).not.toHaveBeenCalled();
});

test('an ended session’s keys are wiped for good, but not a payment that is still unsettled', async () => {
  const owner = await withStoredPet();
  const checkout = `nearpaw.checkout.${owner.id}.${owner.id}`;
  await AsyncStorage.setItem(checkout, '{}');
  await owner.call('DELETE', '/auth/session');
  await screen.findByRole('button', { name: 'Sign in' });

  expect(await accountStorage(owner.id).write('late', 1)).toBe(false);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([checkout]));
});

test('offline, Profile’s writes are disabled, and signing out waits for no answer', async () => {
  await withStoredPet();
  airplaneMode(true);
  await tap('Profile', 'tab');
  await screen.findByText('Offline');
  expect(screen.getByRole('button', { name: /^Become a caregiver/ })).toBeDisabled();

  const silence = new AbortController();
  loseServer(() => noAnswer({ signal: silence.signal }));
  await tap(/^Sign out/);
  await screen.findByText('Signing in needs a connection.');
  await waitFor(async () => expect(await everything()).toBe('[]'));
  silence.abort();
});

test('the next account sees nothing of the last, also offline', async () => {
  await withStoredPet();
  const next = await newPerson();
  screen.unmount();
  airplaneMode(true);
  openApp({ as: next, link: 'pets' });
  await screen.findByText('Not saved on this device');
  expect(await everything()).not.toContain('Biscuit');
});

test('a corrupt store opens as an empty one, and is replaced', async () => {
  const owner = await newPerson();
  await AsyncStorage.setItem(`queries:${owner.id}`, '{"version":1,"copies":[{"ha');
  airplaneMode(true);
  openApp({ as: owner, link: 'pets' });
  await screen.findByText('Not saved on this device');

  airplaneMode(false);
  await screen.findByText('No pets yet');
  await waitFor(async () => expect(await everything()).toContain('Sample owner'));
});
