/** @jest-environment ./testing/ownServer.js */
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  answered,
  interceptOnce,
  newCaregiver,
  newPerson,
  noAnswer,
  openApp,
  tap,
} from '@/testing';

const TROMSO = { lat: 69.65, lng: 18.96, areaLabel: 'Tromsø' };
const offering = (kind: string) => ({
  ...TROMSO,
  offers: [{ kind, priceCents: 2000, currency: 'NOK' }],
});

it('searches as a finger lands on a tile, and shows that reply when it lifts', async () => {
  await newCaregiver({}, offering('walk'));
  await newCaregiver({}, offering('boarding'));
  openApp({ as: await newPerson(), link: `search?lat=${TROMSO.lat}&lng=${TROMSO.lng}` });
  await screen.findByText('2 caregivers');

  const reply = answered('GET /caregivers/search');
  fireEvent(screen.getByRole('checkbox', { name: /^Walks/ }), 'pressIn');
  await act(() => reply);
  expect(screen.getByText('2 caregivers')).toBeTruthy();

  interceptOnce('GET /caregivers/search', noAnswer);
  await tap(/^Walks/, 'checkbox');
  await screen.findByText('1 caregiver');
});
