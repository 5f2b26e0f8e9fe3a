import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freshDatabase, onPostgres } from '../testing/testDatabase';
import { isOutage } from './outage';

test.runIf(onPostgres)(
  'connections that die as a transaction begins do not drain the pool',
  async () => {
    const { db, close } = await freshDatabase();
    onTestFinished(close);
    const { query } = pg.Client.prototype;
    const dying = vi.spyOn(pg.Client.prototype, 'query');
    dying.mockImplementation(function (this: pg.Client) {
      return Reflect.apply(query, this, ['select pg_terminate_backend(pg_backend_pid())']);
    });
    for (let n = 0; n < 25; n += 1) {
      await expect(db.transaction(async () => undefined)).rejects.toSatisfy(isOutage);
    }
    dying.mockRestore();
    await vi.waitFor(() => db.transaction((tx) => tx.execute(sql`select 1`)), 30_000);
  },
);

test.runIf(onPostgres)('a transaction that is left open has a time limit', async () => {
  const { run, close } = await freshDatabase();
  onTestFinished(close);
  const text = `select current_setting('idle_in_transaction_session_timeout') as "limit"`;
  expect(await run({ name: 'idle_limit', text }, [])).toEqual([{ limit: '30s' }]);
});
