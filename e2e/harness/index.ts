/*
 * Browser tests against the real built demo: `npx vitest run --root e2e [file]`.
 *
 *   const demo = demoForSuite();                     // or ({ samples: true }); one per file
 *   test('…', async () => {
 *     await demo.setClock('2027-03-01T09:00:00Z');   // the server and every phone
 *     await demo.caregiver({ maxWeightKg: 10 });     // listed: boarding in Berlin
 *     const owner = await demo.person();             // also owner.get, .post, .put, …
 *     await owner.addPet({ name: 'Rex', weightKg: 12 });
 *     const page = await demo.open({ as: owner, path: 'pets', position: BERLIN });
 *     await expect(page.getByText('Rex')).toBeVisible();
 *   });
 *
 * A page error, or a request outside our server, fails the test. A failed test leaves screenshots
 * in .cache/screenshots. A script (`npx tsx shots.mts`) imports from ./demo instead:
 *
 *   const demo = await startDemo({ samples: true });
 *   await screenshot(await demo.open(), 'search').finally(demo.stop);
 */
import { afterAll, afterEach, beforeAll } from 'vitest';
import { screenshot, startDemo, type Demo, type DemoOptions } from './demo';

export { test } from 'vitest';
export { BERLIN, expect, type Demo } from './demo';
/** @public For looking at a screen while working on it. */
export { screenshot };
export type { Person } from './api';

/** One demo for the tests of a file or `describe` block. Phones are closed after each test. */
export function demoForSuite(options?: DemoOptions): Demo {
  const demo = {} as Demo;
  beforeAll(async () => void Object.assign(demo, await startDemo(options)));
  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const name = `failed/${task.name.replace(/\W+/g, '-')}`;
      await Promise.allSettled(demo.pages().map((page, n) => screenshot(page, `${name}-${n}`)));
    }
    await demo.closePhones();
  });
  afterAll(() => demo.stop?.());
  return demo;
}
