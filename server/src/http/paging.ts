import { idField, instantField, type Page } from '@nearpaw/domain';
import { z } from 'zod';
import { Refusal } from './refusal';

/** In UTC, since ISO 8601 allows offsets and fractions that PostgreSQL refuses. */
export const instantAndId = z.tuple([
  instantField.transform((text) => new Date(text).toISOString()),
  idField,
]);

export const writeCursor = (key: unknown): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** The sort key that a cursor holds, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('badInput', 'That cursor is not valid. Start again from the first page.');
  }
}

/** Makes a page of up to `limit + 1` rows, the extra one showing that there are more. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : writeCursor(keyOf(last)) };
}
