import type { ServerInfo } from '@nearpaw/domain';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Gazetteer } from './places/gazetteer';
import type { Settings } from './settings';

/** Everything that the server is given from outside. */
export interface Context {
  settings: Settings;
  database: Database;
  clock: Clock;
  gazetteer: Gazetteer;
  /** Set in the demo only. */
  demo: ServerInfo['demo'];
}
