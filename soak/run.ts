import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPostgres } from '../server/src/db/postgres';
import { Dice } from '../server/src/stand-in/dice';
import { startPostgres, type LocalPostgres } from '../server/src/testing/localPostgres';
import { Fleet } from './fleet';
import { wreakHavoc } from './havoc';
import { emptyJournal, type Journal } from './journal';
import type { Network } from './phone';
import { letSettle, readRemains } from './remains';
import { driveTraffic } from './traffic';
import { faultsIn } from './verdict';

export interface Result {
  counts: Map<string, number>;
  faults: string[];
}

/** Traffic for as long as the havoc lasts. The first failure ends both, and is thrown. */
async function storm(
  { abandon, ...rest }: Network,
  postgres: LocalPostgres,
  journal: Journal,
  seed: string,
): ReturnType<typeof wreakHavoc> {
  const [failure, enough] = [new AbortController(), new AbortController()];
  const network = { ...rest, abandon: AbortSignal.any([abandon, failure.signal]) };
  // No request then waits out its time-out.
  network.abandon.addEventListener('abort', () => void network.fleet.stop('SIGKILL'));
  const havoc = wreakHavoc(network, postgres, new Dice(seed)).finally(() => enough.abort());
  const parts = [havoc, ...driveTraffic(network, journal, seed, enough.signal)];
  await Promise.all(parts.map((part) => part.catch((error: unknown) => failure.abort(error))));
  network.abandon.throwIfAborted();
  return havoc;
}

async function soakOn(
  postgres: LocalPostgres,
  TMPDIR: string,
  seed: string,
  abandon: AbortSignal,
): Promise<Result> {
  const DATABASE_URL = `${postgres.baseUrl}postgres`;
  const fleet = new Fleet({ DATABASE_URL, TMPDIR, RATE_LIMIT_PER_MINUTE: '100000000' });
  const counts = new Map<string, number>();
  const count = (what: string, more = 1): void =>
    void counts.set(what, (counts.get(what) ?? 0) + more);
  const journal = emptyJournal();
  const database = await openPostgres(DATABASE_URL);
  try {
    await fleet.add();
    await fleet.add();
    const outage = await storm({ fleet, abandon, count }, postgres, journal, seed);
    await letSettle(database.db, abandon);
    const statuses = await fleet.stop('SIGTERM');

    for (const { event, outcome } of journal.attempts) {
      if (outcome === 'acknowledged') count(`bookings: ${event.replace('_', ' ')}`);
    }
    count('messages', journal.messages.length);
    count('photos', journal.photos.length);
    count('accounts deleted', journal.deletedUserIds.length);
    const faults = [
      ...faultsIn(journal, await readRemains(database)),
      ...statuses.flatMap((status) => (status === 0 ? [] : `a server ended with ${status}`)),
      ...fleet
        .errors()
        .filter(({ time }) => time < outage.from || time > outage.to)
        .map(({ line }) => `logged while the database was up: ${line}`),
    ];
    return { counts, faults };
  } catch (error) {
    if (!abandon.aborted) for (const { line } of fleet.errors().slice(-3)) console.error(line);
    throw error;
  } finally {
    await fleet.stop('SIGKILL');
    await database.close();
  }
}

/** One whole run. However it ends, no process or file of it is left. */
export async function soak(seed: string, abandon: AbortSignal): Promise<Result> {
  const postgres = await startPostgres();
  const scratch = await mkdtemp(join(tmpdir(), 'nearpaw-soak-'));
  try {
    return await soakOn(postgres, scratch, seed, abandon);
  } finally {
    await postgres.stop();
    await rm(scratch, { recursive: true });
  }
}
