import type { Database } from '../db/database';

export type Query = (text: string) => Promise<Record<string, unknown>[]>;
export type Tables = Record<string, object[]>;

/** Every row of every table, in an order that a new column does not change. */
export async function allRows(query: Query): Promise<Tables> {
  const tables: Tables = {};
  for (const { name } of await query(
    `select tablename::text as name from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await query(`select to_jsonb(t) as row from public."${name}" t order by t::text`);
    tables[name as string] = rows.map(({ row }) => row as object);
  }
  return tables;
}

export const rowsOf = (database: Database): Promise<Tables> =>
  allRows((text) => database.run({ name: '', text }, []));

export const tablesHolding = (tables: Tables, value: string): string[] =>
  Object.keys(tables)
    .filter((name) => JSON.stringify(tables[name]).includes(value))
    .sort();
