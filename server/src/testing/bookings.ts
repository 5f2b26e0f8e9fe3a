import { expect } from 'vitest';
import { listedCaregiver } from './listings';
import type { Person, TestServer } from './testServer';

/** Three nights in Berlin, well after `TEST_NOW`. */
export const JUNE_STAY = { startAt: '2027-06-10T08:00:00.000Z', endAt: '2027-06-13T08:00:00.000Z' };

/** A new owner with this many 12 kg dogs. */
export async function petOwner(
  server: TestServer,
  petCount = 1,
): Promise<Person & { petIds: string[] }> {
  const owner = await server.person('Sample owner');
  const petIds: string[] = [];
  for (let n = 1; n <= petCount; n += 1) {
    const pet = { name: `Dog ${n}`, type: 'dog', weightKg: 12, careNotes: 'Feed at six.' };
    petIds.push((await owner.post('/pets', pet)).body.id);
  }
  return { ...owner, petIds };
}

/** An owner and a caregiver, with shorthands that take a booking of theirs to each state. */
export async function bookingPair(server: TestServer, listing: object = {}, petCount = 1) {
  const caregiver = await listedCaregiver(server, listing);
  const owner = await petOwner(server, petCount);
  const serviceOfferId = caregiver.listing.offers[0]?.id;
  const draft = (changes: object = {}) =>
    owner.post('/bookings', { serviceOfferId, petIds: owner.petIds, ...JUNE_STAY, ...changes });

  async function request(changes: object = {}, paymentMethod = 'test_ok'): Promise<string> {
    const path = `/bookings/${(await draft(changes)).body.id}`;
    const paid = await owner.post(`${path}/payment`, { paymentMethod });
    expect(paid).toMatchObject({ status: 200, body: { status: 'requested' } });
    return path;
  }

  async function accepted(changes: object = {}): Promise<string> {
    const path = await request(changes);
    expect(await caregiver.post(`${path}/accept`, {})).toMatchObject({ status: 200 });
    return path;
  }

  /** The processor's own books for the booking at this path. */
  const books = async (path: string) =>
    (await server.context.processor.books([path.replace('/bookings/', '')]))[0];

  return { owner, caregiver, draft, request, accepted, books };
}
