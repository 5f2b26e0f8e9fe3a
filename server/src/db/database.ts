import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The query builder, or a transaction of it. Inside a transaction, use only the transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Hand-written SQL for a hot path. PostgreSQL prepares it once per connection, by name. */
export interface Statement {
  name: string;
  text: string;
}

export interface Listener {
  hear(payload: string): void;
  /** The connection was lost and is back. What was sent meanwhile is gone. */
  resumed(): void;
}

export interface Database {
  db: Db;
  /** Raw `int8` and `numeric` differ between the drivers: cast to `int4` or `float8`. */
  run<Row extends object>(statement: Statement, values: unknown[]): Promise<Row[]>;
  /** Settles once the channel's NOTIFYs are being heard, with the function that stops that. */
  listen(channel: string, listener: Listener): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

/** The row of a statement that always gives exactly one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
