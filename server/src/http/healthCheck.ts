import { setTimeout as sleep } from 'node:timers/promises';
import type { Database, Statement } from '../db/database';

const PATIENCE_MS = 5_000;
const PING: Statement = { name: 'ping', text: 'select 1' };

/** Whether the database answers in time. Callers that ask together share one question. */
export function healthCheck(database: Database): () => Promise<boolean> {
  let asking: Promise<boolean> | undefined;
  async function ask(): Promise<boolean> {
    const answered = database.run(PING, []).then(
      () => true,
      () => false,
    );
    return Promise.race([answered, sleep(PATIENCE_MS, false, { ref: false })]);
  }
  return () => (asking ??= ask().finally(() => (asking = undefined)));
}
