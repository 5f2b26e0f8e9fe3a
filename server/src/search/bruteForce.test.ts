import type { SearchResults } from '@nearpaw/domain';
import { expect, test } from 'vitest';
import { Dice } from '../stand-in/dice';
import { TEST_NOW, serverForSuite } from '../testing/testServer';
import { readCaregivers } from './testing/bruteForce';
import { checkSearch } from './testing/checkSearch';
import { CLUSTERS, loadRandomWorld, randomQuery } from './testing/randomWorld';

const server = serverForSuite();

/** The rows are built at the first. A demo's clock may then go back as well as on. */
const CLOCKS = [TEST_NOW, new Date('2027-02-01T00:00:00Z'), new Date('2027-03-10T16:10:00Z')];

test('search agrees with brute force, wherever the clock stands', async () => {
  const { db } = server.context.database;
  const dice = new Dice('brute force');
  await loadRandomWorld(db, dice, 600, TEST_NOW);
  const caregivers = await readCaregivers(db);
  const owner = await server.person();
  const replies: SearchResults[] = [];
  for (let run = 0; run < 400; run++) {
    const now = dice.pick(CLOCKS);
    server.clock.set(now);
    replies.push(await checkSearch(owner, caregivers, randomQuery(dice, dice.pick(CLUSTERS)), now));
  }

  // Agreement means little unless the searches reached every part of a reply.
  const fixes = replies.flatMap(({ suggestions }) =>
    suggestions.map(({ change }) => change.filter),
  );
  expect(new Set(fixes)).toEqual(new Set(['radius', 'service', 'dates', 'pet']));
  expect(replies.filter(({ nextCursor }) => nextCursor).length).toBeGreaterThan(20);
  expect(replies.filter(({ items }) => items[0]?.quote).length).toBeGreaterThan(20);
});
