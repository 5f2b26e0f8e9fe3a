import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const jsonCell = (value: unknown): unknown => (typeof value === 'bigint' ? String(value) : value);

/** Sends rows, all with the same keys, as one JSON value: far quicker than a parameter a cell. */
export async function insertAll(tx: Db, table: PgTable, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  const columns = sql.join(
    keys.map(([, column]) => sql.identifier(column)),
    sql`, `,
  );
  const records = rows.map((row) =>
    Object.fromEntries(keys.map(([key, column]) => [column, jsonCell(Reflect.get(row, key))])),
  );
  await tx.execute(sql`
    insert into ${table} (${columns})
    select ${columns}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`);
}
