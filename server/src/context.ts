import type { ServerInfo } from '@nearpaw/domain';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** Everything that the server is given from outside. */
export interface Context {
  settings: Settings;
  database: Database;
  clock: Clock;
  /** Set in the demo only. */
  demo: ServerInfo['demo'];
}
