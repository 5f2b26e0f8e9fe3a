import { expect } from 'vitest';
import type { Listing } from '@nearpaw/domain';
import { listingBody } from './listingBody';
import type { Person, TestServer } from './testServer';

export { BERLIN, listingBody } from './listingBody';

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
