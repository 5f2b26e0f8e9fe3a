import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { airplaneMode, openApp, tap, type Person } from '@/testing';

const FOLDER = join(__dirname, '../../fixtures/devices');

describe.each(readdirSync(FOLDER))('what a device stored under %s', (file) => {
  const { madeAt, ids, storage } = JSON.parse(readFileSync(join(FOLDER, file), 'utf8'));
  const { token, accountId } = JSON.parse(storage['nearpaw.session']);
  const open = (link?: string) => openApp({ as: { token, id: accountId } as Person, link });
  const shows = async (...texts: (string | RegExp)[]) => {
    for (const text of ['Offline', ...texts]) await screen.findAllByText(text);
    expect(screen.queryByText('Not saved on this device')).toBeNull();
  };

  let clock: jest.SpyInstance;
  beforeEach(async () => {
    // Copies age, so the clock runs on from when they were made.
    const behind = Date.now() - Date.parse(madeAt);
    const realNow = Date.now;
    clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() - behind);
    await AsyncStorage.multiSet(Object.entries(storage));
    airplaneMode(true);
  });
  afterEach(() => clock.mockRestore());

  test('opens offline on the last search, with its profile, the pets and the booking', async () => {
    open();
    await tap(/^Sample caregiver.* km, /);
    await shows('A garden with a pond.', 'No reviews yet');
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
    await tap('Back');
    await tap('Pets', 'tab');
    await shows('Biscuit');
    await tap('Bookings', 'tab');
    await tap(/Sample caregiver.*Accepted/i);
    await shows(/The key is with the neighbour/);
    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  });

  test('has the chat with its queue, and the notifications', async () => {
    open(`chat/${ids.thread}`);
    await shows('Sent in time.', 'Still waiting to go.', 'Sending…');
    screen.unmount();
    open('notifications');
    await shows(/accepted/i);
  });

  test('has the payment whose outcome is unknown', async () => {
    open(`caregivers/${ids.caregiver}/book`);
    await tap('Back to your payment');
    expect(await screen.findByRole('button', { name: 'Check again' })).toBeDisabled();
  });

  test('has the other role’s listing, calendar and payouts', async () => {
    open('profile');
    await tap(/^Switch to/);
    await tap('Listing', 'tab');
    await screen.findByDisplayValue('A flat by the park.');
    await tap('Calendar', 'tab');
    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeDisabled();
    await tap('Payouts', 'tab');
    await shows('Payout account');
  });
});
