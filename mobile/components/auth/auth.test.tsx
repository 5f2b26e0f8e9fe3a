import { randomBytes } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import {
  callServer,
  fill,
  interceptOnce,
  newPerson,
  noAnswer,
  noConnection,
  onTab,
  openApp,
  tap,
} from '@/testing';
import { keychain } from '@/testing/fakes/secureStore';

const newKey = () => randomBytes(32).toString('hex');
const keptAccount = () =>
  callServer('GET', '/me', undefined, JSON.parse(keychain.get('session')!).token);

async function ownerOfThisPhone() {
  const deviceKey = newKey();
  keychain.set('deviceKey', deviceKey);
  return newPerson({}, { deviceKey });
}

describe('sign-in', () => {
  it('gives up after 15 s, and the retry uses the same key', async () => {
    openApp();
    await screen.findByText('Sign in');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    interceptOnce('POST /auth/session', noAnswer);
    await tap('Sign in');
    await act(() => jest.advanceTimersByTimeAsync(14_000));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1_100));
    expect(screen.getByText(/too long to answer. Please try again/)).toBeOnTheScreen();
    jest.useRealTimers();

    const key = keychain.get('deviceKey');
    expect(key).toMatch(/^[0-9a-f]{64}$/);
    await tap('Sign in');
    await screen.findByText('Welcome to Nearpaw');
    expect(keychain.get('deviceKey')).toBe(key);
  });

  it('says so when there is no connection', async () => {
    interceptOnce('POST /auth/session', noConnection);
    openApp();
    await tap('Sign in');
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('clears the token and returns to Sign-in on a 401', async () => {
    const owner = await newPerson();
    openApp({ as: owner, link: 'pets/new' });
    await fill('Name', 'Biscuit');
    await fill('Weight', '12');
    await owner.call('DELETE', '/auth/session');
    await tap('Save');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(keychain.has('session')).toBe(false);
  });

  it('lands on the link that was opened while signed out', async () => {
    await ownerOfThisPhone();
    openApp({ link: 'pets/new' });
    await tap('Sign in');
    await screen.findByRole('heading', { name: 'Add a pet' });
    await tap('Back');
    await onTab('Search');
  });

  it('opens the demo’s sample caregiver without making a device key', async () => {
    openApp();
    await tap('Try it as a sample caregiver');
    await onTab('Bookings');
    expect((await keptAccount()).roles).toContain('caregiver');
    expect(keychain.has('deviceKey')).toBe(false);
  });

  it('offers a retry when the account fails to load', async () => {
    interceptOnce('GET /me', async () => Response.json({ message: 'Slow down.' }, { status: 429 }));
    openApp({ as: await newPerson() });
    await screen.findByText('Slow down.');
    await tap('Try again');
    await onTab('Search');
  });
});

describe('a recovery key', () => {
  it('opens its account as people copy it, and only then replaces the stored key', async () => {
    const [own, other] = [newKey(), newKey()];
    const { id } = await newPerson({}, { deviceKey: other });
    keychain.set('deviceKey', own);
    openApp();
    await tap('I have a recovery key');

    await fill('Recovery key', 'abc');
    await tap('Use this key');
    await screen.findByText(/A recovery key has 64 digits/);

    await fill('Recovery key', newKey());
    await tap('Use this key');
    await screen.findByText('No account has that recovery key.');
    expect(keychain.get('deviceKey')).toBe(own);

    await fill('Recovery key', ` ${other.toUpperCase().match(/.{8}/g)!.join('-')}\n`);
    await tap('Use this key');
    await onTab('Search');
    expect(keychain.get('deviceKey')).toBe(other);
    expect((await keptAccount()).id).toBe(id);
  });
});

describe('a new account', () => {
  it('needs a role and a name but no city, and an owner starts at Search', async () => {
    openApp();
    await tap('Sign in');
    await tap('Continue');
    await screen.findByText('Choose a role.');
    await screen.findByText('Name is required.');

    await tap('Owner', 'radio');
    await fill('Your name', '  Sample owner ');
    expect(screen.queryByText('Name is required.')).toBeNull();
    await tap('Continue');
    await onTab('Search');
    expect(await keptAccount()).toMatchObject({
      displayName: 'Sample owner',
      city: '',
      roles: ['owner'],
    });
  });

  it('keeps what was typed when saving fails, and a caregiver starts at Bookings', async () => {
    openApp();
    await tap('Sign in');
    await tap('Caregiver', 'radio');
    await fill('Your name', 'Sample caregiver');
    await fill('City (optional)', 'Łódź');
    interceptOnce('PATCH /me', noConnection);
    await tap('Continue');
    await screen.findByText(/Check your connection/);
    await tap('Continue');
    await onTab('Bookings');
    expect(await keptAccount()).toMatchObject({ city: 'Łódź', roles: ['caregiver'] });
  });
});
