import { PET_TYPES, SERVICE_KINDS, type SearchQuery, type SearchResults } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { changeCaregiver } from '../caregivers/changeCaregiver';
import { bookings, unavailability } from '../db/schema';
import { Dice } from '../stand-in/dice';
import { listedCaregiver, listingBody } from '../testing/listings';
import { TEST_NOW, serverForSuite, type Person } from '../testing/testServer';
import { countsFor, hitFor, readCaregivers, type Caregiver } from './testing/bruteForce';
import { checkSearch, roughly, search } from './testing/checkSearch';
import { DOWNTOWN, bookingRow, randomDays, randomQuery } from './testing/randomWorld';
import { randomStay, randomTerms } from './testing/randomWorld';

const server = serverForSuite();
const dice = new Dice('concurrency');

/** One write each to a caregiver's listing, blocks and bookings, all at once. */
async function writeAtOnce(person: Person): Promise<void> {
  const terms = randomTerms(dice, DOWNTOWN);
  const listing = listingBody({ ...terms, published: terms.published && terms.offers.length > 0 });
  const [days, stay] = [randomDays(dice), randomStay(dice)];
  const [saved] = await Promise.all([
    person.put('/me/caregiver', listing),
    changeCaregiver(server.context, person.id, async (tx) => {
      await tx.delete(unavailability).where(eq(unavailability.caregiverId, person.id));
      await tx.insert(unavailability).values({ caregiverId: person.id, ...days });
    }),
    changeCaregiver(server.context, person.id, async (tx) => {
      await tx.delete(bookings).where(eq(bookings.caregiverId, person.id));
      await tx.insert(bookings).values(bookingRow(person.id, stay));
    }),
  ]);
  expect(saved).toMatchObject({ status: 200 });
}

/** Every state that a caregiver can pass through while those three writes land. */
const statesBetween = (...ends: Caregiver[]): Caregiver[] =>
  ends.flatMap((listing) =>
    ends.flatMap(({ blocks }) =>
      ends.map((end) => ({ ...listing, blocks, bookings: end.bookings })),
    ),
  );

/** A reply must show each caregiver in one of their states, and count what it shows. */
function checkMidWrite(reply: SearchResults, query: SearchQuery, people: Caregiver[][]): void {
  const fitting = people.map((states) => {
    const shown = reply.items.find(({ id }) => id === states[0]?.user.id);
    const hits = states.map((state) => hitFor(state, query, TEST_NOW));
    expect(hits.map((hit) => hit && roughly(hit))).toContainEqual(shown);
    return states
      .filter((_, index) => !hits[index] === !shown)
      .map((state) => countsFor([state], query, TEST_NOW))
      .map(({ petTypes, services }) => ({ ...petTypes, ...services }));
  });
  expect(reply.total).toBe(reply.items.length);
  const counts = { ...reply.counts.petTypes, ...reply.counts.services };
  for (const tile of [...PET_TYPES, ...SERVICE_KINDS]) {
    const surely = fitting.filter((states) => states.every((state) => state[tile]));
    const possibly = fitting.filter((states) => states.some((state) => state[tile]));
    expect(counts[tile]).toBeGreaterThanOrEqual(surely.length);
    expect(counts[tile]).toBeLessThanOrEqual(possibly.length);
  }
}

test('search is right during and after concurrent writes to the same caregivers', async () => {
  const { db } = server.context.database;
  const owner = await server.person();
  const people = await Promise.all([1, 2, 3, 4].map(() => listedCaregiver(server)));
  const someQueries = (): SearchQuery[] =>
    [1, 2, 3, 4, 5].map(() => {
      const query = randomQuery(dice, DOWNTOWN);
      return { ...query, pet: query.pet.slice(0, 1), radiusKm: 10, limit: 100 };
    });

  for (let round = 0; round < 12; round++) {
    const before = await readCaregivers(db);
    const writing = Promise.all(people.map(writeAtOnce));
    const searching = (async () => {
      const seen: [SearchResults, SearchQuery][] = [];
      for (const query of someQueries()) seen.push([await search(owner, query), query]);
      return seen;
    })();
    const [seen] = await Promise.all([searching, writing]);

    const after = await readCaregivers(db);
    const states = people.map(({ id }) =>
      statesBetween(...[...before, ...after].filter(({ user }) => user.id === id)),
    );
    for (const [reply, query] of seen) checkMidWrite(reply, query, states);

    // Searching exactly each new busy time shows any write that a search row missed.
    const busyTimes = after.flatMap((caregiver) => [
      ...caregiver.blocks.map(({ startDate }) => ({
        startAt: `${startDate}T10:00:00Z`,
        endAt: `${startDate}T11:00:00Z`,
      })),
      ...caregiver.bookings.map(({ startAt, endAt }) => ({
        startAt: startAt.toISOString(),
        endAt: endAt.toISOString(),
      })),
    ]);
    const { lat, lng } = DOWNTOWN;
    for (const times of busyTimes) {
      const query: SearchQuery = { lat, lng, radiusKm: 10, pet: [], sort: 'distance', limit: 100 };
      await checkSearch(owner, after, { ...query, ...times }, TEST_NOW);
    }
  }
});
