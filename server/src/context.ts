import type { ServerInfo } from '@nearpaw/domain';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { CardProcessor } from './payments/processor';
import type { Gazetteer } from './places/gazetteer';
import type { Matcher } from './search/matcher';
import type { Settings } from './settings';

/** Everything that the server is given from outside. */
export interface Context {
  settings: Settings;
  database: Database;
  clock: Clock;
  gazetteer: Gazetteer;
  processor: CardProcessor;
  /** Replaces search's own statement, so that a benchmark can run another in the same server. */
  matcher?: Matcher;
  /** Set in the demo only. */
  demo: (() => Promise<NonNullable<ServerInfo['demo']>>) | null;
}
