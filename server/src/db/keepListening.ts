import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Listener } from './database';

const RETRY_MS = 500;

/** A connection that only listens would never learn that the network has dropped it. */
const PROBE_MS = 5_000;

/** Listens on a connection of its own, and makes a new one whenever that is lost. */
export async function keepListening(
  connection: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  const stop = new AbortController();

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...connection, query_timeout: PROBE_MS });
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) => listener.hear(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function holdUntilLost(client: pg.Client): Promise<void> {
    const over = new AbortController();
    const giveUp = (): void => over.abort();
    client.once('end', giveUp);
    stop.signal.addEventListener('abort', giveUp);
    while (!over.signal.aborted && !stop.signal.aborted) {
      await sleep(PROBE_MS, undefined, { signal: over.signal })
        .then(() => client.query('select'))
        .catch(giveUp);
    }
    stop.signal.removeEventListener('abort', giveUp);
    await client.end();
  }

  async function run(first: pg.Client): Promise<void> {
    await holdUntilLost(first);
    while (!stop.signal.aborted) {
      const client = await sleep(RETRY_MS, undefined, { signal: stop.signal })
        .then(connect)
        .catch(() => undefined);
      if (!client) continue;
      listener.resumed();
      await holdUntilLost(client);
    }
  }

  const running = run(await connect());
  return () => {
    stop.abort();
    return running;
  };
}
