import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { randomBytes, randomUUID } from 'node:crypto';
import { appStore } from '@/redux/appStore';
import { queued } from '@/redux/outbox';
import { fill, interceptOnce, newPerson, noConnection, onTab, openApp, tap } from '@/testing';
import { keychain } from '@/testing/fakes/secureStore';

const newKey = () => randomBytes(32).toString('hex');
const signInButton = () => screen.findByRole('button', { name: 'Sign in' });

async function deleteAccount() {
  await tap(/^Delete account/);
  await tap('Delete my account');
  await tap('Yes, delete');
}

it('edits the name and city, and keeps what was typed when the save fails', async () => {
  const person = await newPerson();
  openApp({ as: person, link: 'profile' });
  await tap('Edit profile');
  await fill('Your name', ' ');
  await tap('Save');
  await screen.findByText(/^Name/);
  await fill('Your name', ' Zoë ');
  await fill('City (optional)', 'Łódź');
  const failure = JSON.stringify({ message: 'Something went wrong.' });
  interceptOnce('PATCH /me', async () => new Response(failure, { status: 500 }));
  await tap('Save');
  await screen.findByText(/Something went wrong/);
  await tap('Save');
  await screen.findByText('Owner · Łódź');
  expect(await person.call('GET', '/me')).toMatchObject({ displayName: 'Zoë', city: 'Łódź' });
});

it('shows the key that opened the account, and only when asked', async () => {
  const deviceKey = newKey();
  await newPerson({}, { deviceKey });
  keychain.set('deviceKey', newKey());
  openApp({ link: 'profile' });
  await tap('I have a recovery key');
  await fill('Recovery key', deviceKey);
  await tap('Use this key');

  await tap(/^Recovery key/);
  const firstGroups = new RegExp(`^${deviceKey.slice(0, 4)} ${deviceKey.slice(4, 8)}`);
  await screen.findByText(/Keep it secret/);
  expect(screen.queryByText(firstGroups, { includeHiddenElements: true })).toBeNull();
  await tap('Show key');
  await screen.findByText(firstGroups);
  await tap('Copy key');
  expect(setStringAsync).toHaveBeenCalledWith(deviceKey);
});

it('neither shows nor erases the device’s key for a sample account', async () => {
  const deviceKey = newKey();
  keychain.set('deviceKey', deviceKey);
  openApp({ as: await newPerson(), link: 'profile' });
  await tap(/^Data credits/);
  await screen.findByText('CC BY 4.0');
  await tap('Close');
  expect(screen.queryByText('Recovery key')).toBeNull();
  await deleteAccount();
  await screen.findByText('Your account has been deleted');
  expect(keychain.get('deviceKey')).toBe(deviceKey);
});

it('leaves nothing of a deleted account on the device, and then starts a new one', async () => {
  const deviceKey = newKey();
  const person = await newPerson({}, { deviceKey });
  keychain.set('deviceKey', deviceKey);
  await AsyncStorage.setItem(`nearpaw.checkout.${person.id}.${randomUUID()}`, '{}');
  const pickedPhoto = new File(Paths.cache, 'ImagePicker', 'dog.jpg');
  pickedPhoto.create({ intermediates: true });
  expect(pickedPhoto.exists).toBe(true);
  openApp({ as: person, link: 'profile' });
  await deleteAccount();
  await screen.findByText('Your account has been deleted');
  expect([...keychain.keys()]).toEqual([]);
  await waitFor(async () =>
    expect(String(await AsyncStorage.getAllKeys())).not.toContain(person.id),
  );
  await waitFor(() => expect(pickedPhoto.exists).toBe(false));

  await tap('Sign in');
  await screen.findByText('Welcome to Nearpaw');
  expect(keychain.get('deviceKey')).not.toBe(deviceKey);
});

it('keeps the key and the session when the deletion does not get through', async () => {
  const deviceKey = newKey();
  const person = await newPerson({}, { deviceKey });
  keychain.set('deviceKey', deviceKey);
  openApp({ as: person, link: 'profile' });
  interceptOnce('POST /me/deletion', noConnection);
  await deleteAccount();
  await screen.findByText(/Check your connection/);
  expect([keychain.get('deviceKey'), keychain.has('session')]).toEqual([deviceKey, true]);
});

it('asks before signing out with an unsent message', async () => {
  openApp({ as: await newPerson(), link: 'profile' });
  await onTab('Profile');
  const unsent = { clientId: 'a', threadId: randomUUID(), text: 'Hello', refusal: 'Not sent.' };
  act(() => void appStore.dispatch(queued(unsent)));
  await tap('Sign out');
  await screen.findByText('Lose 1 unsent message?');
  await tap('Stay');
  expect(keychain.has('session')).toBe(true);
  await tap('Sign out');
  await tap('Sign out anyway');
  await signInButton();
});
