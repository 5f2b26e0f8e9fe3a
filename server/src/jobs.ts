import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { discardOldDrafts } from './bookings/draft';
import { runDueBookings } from './bookings/due';
import type { Context } from './context';
import { finishErasures } from './deletion/erase';
import { discardUnusedPhotos } from './photos/sweep';

/** Work that nobody asks for. Each job finds what is due in the database, so any process may run it. */
export type Job = (context: Context, stop?: AbortSignal) => Promise<void>;

export const JOBS: Job[] = [runDueBookings, discardOldDrafts, finishErasures, discardUnusedPhotos];

const PAUSE_MS = 1_000;

export async function runAllDue(context: Context): Promise<void> {
  for (const job of JOBS) await job(context);
}

/** Runs each job again and again, apart from the others, and settles once `stop` has ended them. */
export async function keepRunning(
  jobs: Job[],
  context: Context,
  stop: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> {
  const loops = jobs.map(async (job) => {
    while (!stop.aborted) {
      await job(context, stop).catch((err: unknown) => log.error({ err }, `${job.name} failed`));
      await sleep(PAUSE_MS, undefined, { signal: stop }).catch(() => undefined);
    }
  });
  await Promise.all(loops);
}
