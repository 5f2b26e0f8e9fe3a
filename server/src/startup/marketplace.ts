import { resolve } from 'node:path';
import { systemClock } from '../clock';
import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { loadGazetteer } from '../places/gazetteer';
import { isProduction, StartupProblem, type Settings } from '../settings';
import { payoutPageRoutes } from '../stand-in/processor/payoutPage';
import { standInProcessor } from '../stand-in/processor/processor';
import type { Setup } from './serve';
import { openTrial } from './trialDatabase';

/** Drizzle wraps the driver's error, and a refused connection may have only a code. */
function rootCause(error: unknown): string {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause ? rootCause(cause) : message || String(code);
}

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  try {
    return await (DATABASE_URL ? openPostgres(DATABASE_URL) : openTrial(resolve(DATA_DIR)));
  } catch (error) {
    if (error instanceof StartupProblem) throw error;
    // Named, never shown: the URL may hold a password.
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new StartupProblem(`Cannot open the database at ${setting}: ${rootCause(error)}`);
  }
}

function requireFitForProduction({ DATABASE_URL, CARD_PROCESSOR }: Settings): void {
  const problems = [
    !DATABASE_URL && 'DATABASE_URL: production needs PostgreSQL, since a trial can lose data.',
    !CARD_PROCESSOR &&
      'CARD_PROCESSOR: production needs it named. The only one is stand-in, which moves no money.',
  ].filter(Boolean);
  if (problems.length > 0) throw new StartupProblem(problems.join('\n'));
}

/** A marketplace with real sign-in, whose data lasts. */
export async function setUpMarketplace(settings: Settings): Promise<Setup> {
  if (isProduction(settings)) requireFitForProduction(settings);
  const database = await openDatabase(settings);
  return {
    context: {
      settings,
      database,
      clock: systemClock,
      gazetteer: loadGazetteer(),
      processor: standInProcessor(database.db),
      demo: null,
    },
    extraRoutes: [payoutPageRoutes],
    extraJobs: [],
    notice: settings.DATABASE_URL
      ? 'Data is kept in PostgreSQL.'
      : `This is a trial, kept in ${resolve(settings.DATA_DIR)}. For real use, set DATABASE_URL.`,
  };
}
