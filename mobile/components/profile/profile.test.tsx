import { screen } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import { interceptOnce, newPerson, noConnection, onTab, openApp, tap } from '@/testing';
import { keychain } from '@/testing/fakes/secureStore';

const tabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

it('adds the other role, opens its Home, and switches back', async () => {
  const person = await newPerson();
  openApp({ as: person, link: 'profile' });
  await tap(/^Become a caregiver/);
  await screen.findByRole('tab', { name: 'Listing' });
  await onTab('Bookings');
  expect(tabNames()).toEqual(expect.arrayContaining(['Listing', 'Payouts', 'Chat', 'Profile']));
  expect((await person.call('GET', '/me')).roles).toEqual(['owner', 'caregiver']);
  expect(JSON.parse(keychain.get('session')!).role).toBe('caregiver');

  await tap('Profile', 'tab');
  await tap(/^Switch to owner/);
  await onTab('Search');
});

it('opens Home for a link to a tab that the role lacks', async () => {
  openApp({ as: await newPerson(), link: 'payouts' });
  await onTab('Search');
});

it('signs out on the server, and shows the next account nothing of the last', async () => {
  const first = await newPerson();
  await first.call('POST', '/pets', { name: 'Biscuit', type: 'dog', weightKg: 12 });
  const deviceKey = randomBytes(32).toString('hex');
  await newPerson({}, { deviceKey });
  keychain.set('deviceKey', deviceKey);

  openApp({ as: first, link: 'pets' });
  await screen.findByText('Biscuit');
  await tap('Profile', 'tab');
  await tap('Sign out');
  await tap('Sign in');
  await onTab('Search');
  await tap('Pets', 'tab');
  expect(screen.queryByText(/Biscuit/)).toBeNull();
  await screen.findByText('No pets yet');
  await expect(first.call('GET', '/me')).rejects.toThrow('401');
});

it('signs out without a connection', async () => {
  openApp({ as: await newPerson(), link: 'profile' });
  interceptOnce('DELETE /auth/session', noConnection);
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(keychain.has('session')).toBe(false);
});
