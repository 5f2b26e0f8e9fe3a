import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/testServer';
import { loggedError } from './loggedError';

const server = serverForSuite();
const MARKER = 'marker\n    at marker';

test('a database error keeps its statement and code, and loses its values', async () => {
  const error = await server.context.database.db
    .execute(sql`select ${MARKER}::uuid`)
    .catch((thrown: unknown) => thrown);
  expect(String(error)).toContain('marker');
  const logged = loggedError(new AggregateError([error], 'Some failed.'));
  expect(logged).toMatchObject({
    message: 'Some failed.',
    stack: expect.stringContaining('loggedError.test.ts'),
    causes: [{ query: 'select $1::uuid', causes: [{ code: '22P02' }] }],
  });
  expect(JSON.stringify(logged)).not.toContain('marker');
});

test.each([
  () => JSON.parse(MARKER),
  () => BigInt(MARKER),
  () => new URL(MARKER),
  () => new Intl.DateTimeFormat('en', { timeZone: MARKER }),
  () => Buffer.alloc(MARKER as never),
  () => ((MARKER as never as { field: number }).field = 1),
  () => Promise.reject(MARKER),
])('other errors lose the input that they quote: %#', async (fail) => {
  const error = await (async () => fail())().catch((thrown: unknown) => thrown);
  expect(String(error) + JSON.stringify(error)).toContain('marker');
  expect(JSON.stringify(loggedError(error))).not.toContain('marker');
});
