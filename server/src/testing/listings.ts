import { expect } from 'vitest';
import type { Listing } from '@nearpaw/domain';
import type { Person, TestServer } from './testServer';

export const BERLIN = { lat: 52.52, lng: 13.405 };

/** A valid body for `PUT /me/caregiver`: boarding in Berlin at €30, for dogs and cats to 40 kg. */
export const listingBody = (changes: object = {}) => ({
  bio: 'A sample listing.',
  experienceYears: 3,
  photoUrls: [],
  ...BERLIN,
  areaLabel: 'Berlin',
  serviceRadiusKm: 20,
  petTypes: ['dog', 'cat'],
  maxWeightKg: 40,
  published: true,
  offers: [{ kind: 'boarding', priceCents: 3000, currency: 'EUR' }],
  ...changes,
});

/** A new caregiver who can be found and booked. */
export async function listedCaregiver(
  server: TestServer,
  changes: object = {},
): Promise<Person & { listing: Listing }> {
  const caregiver = await server.person('Sample caregiver');
  await caregiver.post('/stand-in/payouts/ready');
  const saved = await caregiver.put('/me/caregiver', listingBody(changes));
  expect(saved).toMatchObject({ status: 200 });
  return { ...caregiver, listing: saved.body };
}
