import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { shiftDay } from '@nearpaw/domain';
import { fill, interceptOnce, lostReply, newCaregiver, newPerson, openApp, tap } from '@/testing';

const inDays = (days: number) => shiftDay(new Date().toISOString().slice(0, 10), days);

test('an owner searches, books and pays through a decline and a lost reply; the caregiver accepts', async () => {
  // Far from every sample city, and named apart from the other preset's caregiver.
  const spot = { lat: 64.15, lng: -21.94 };
  const displayName = `Sample ${randomUUID().slice(0, 8)}`;
  const caregiver = await newCaregiver({ displayName }, { ...spot, areaLabel: 'Reykjavík' });
  const owner = await newPerson();
  await owner.call('POST', '/pets', { name: 'Biscuit', type: 'dog', weightKg: 12 });

  const place = `lat=${spot.lat}&lng=${spot.lng}&zone=Atlantic/Reykjavik`;
  openApp({ as: owner, link: `search?${place}&from=${inDays(10)}&to=${inDays(13)}` });
  await tap(/^Biscuit/, 'checkbox');
  await tap(/^Boarding/, 'checkbox');
  await tap(new RegExp(`^${displayName}.*99.* total`));
  await tap('Book');
  await fill('Note (optional)', 'He pulls on the lead.');
  await tap(/^Continue.*99/);

  await tap(/^Declined card/, 'radio');
  await tap(/^Pay .*99/);
  await screen.findByText(/was declined/i);
  expect((await owner.call('GET', '/bookings')).items).toEqual([]);

  interceptOnce('POST /bookings/', lostReply);
  await tap(/^Working card/, 'radio');
  await tap(/^Pay /);
  await tap('Check again');
  await screen.findByText('Request sent');
  const { items } = await owner.call('GET', '/bookings');
  expect(items).toMatchObject([{ totalCents: 9900, note: 'He pulls on the lead.' }]);

  screen.unmount();
  openApp({ as: caregiver });
  await tap('Accept');
  await screen.findByText('No requests waiting');
  const books = await owner.call('GET', `/stand-in/payments?bookingId=${items[0].id}`);
  expect(books).toEqual({ heldCents: 0, capturedCents: 9900, refundedCents: 0 });
});
