import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listedCaregiver } from '../testing/listings';
import { serverForSuite } from '../testing/testServer';
import { writeCursor } from './paging';

const server = serverForSuite();

test.each(['2027-06-10T00:00:00-23:59', `2027-06-10T00:00:00.${'1'.repeat(150)}Z`])(
  'a cursor may hold a time that PostgreSQL can’t read: %#',
  async (instant) => {
    const caregiver = await listedCaregiver(server);
    const cursor = writeCursor([instant, randomUUID()]);
    for (const list of ['/bookings', `/caregivers/${caregiver.id}/reviews`]) {
      expect(await caregiver.get(`${list}?cursor=${cursor}`)).toMatchObject({ status: 200 });
    }
  },
);
