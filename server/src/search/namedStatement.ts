import { onlyRow, type Database } from '../db/database';

/** A prepared statement that gives one row, with parameters written as `$name`. */
export function namedStatement<Row extends object>(
  name: string,
  source: string,
): (database: Database, values: Record<string, unknown>) => Promise<Row> {
  const keys: string[] = [];
  const text = source.replace(/\$(\w+)/g, (_, key: string) => {
    if (!keys.includes(key)) keys.push(key);
    return `$${keys.indexOf(key) + 1}`;
  });
  return async (database, values) => {
    const ordered = keys.map((key) => values[key] ?? null);
    return onlyRow(await database.run<Row>({ name, text }, ordered));
  };
}
