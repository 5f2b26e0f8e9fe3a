import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { Dice } from '../stand-in/dice';
import { TEST_NOW, serverForSuite } from '../testing/testServer';
import { readCaregivers } from './testing/bruteForce';
import { checkSearch } from './testing/checkSearch';
import { CLUSTERS, loadRandomWorld, randomQuery } from './testing/randomWorld';

const server = serverForSuite();

test('rows keyed as release 0.1.0 stored them are found among rebuilt ones', async () => {
  const { db } = server.context.database;
  const dice = new Dice('released keys');
  await loadRandomWorld(db, dice, 600, TEST_NOW);
  await db.execute(sql`
    update search_rows set band = floor(p.lat / 0.05::float8), lng = p.lng
    from caregiver_profiles p where p.user_id = id and id < '80000000-0000-0000-0000-000000000000'`);
  const caregivers = await readCaregivers(db);
  const owner = await server.person();
  let found = 0;
  for (let run = 0; run < 100; run++) {
    const query = randomQuery(dice, dice.pick(CLUSTERS));
    found += (await checkSearch(owner, caregivers, query, TEST_NOW)).total;
  }
  expect(found).toBeGreaterThan(100);
});
