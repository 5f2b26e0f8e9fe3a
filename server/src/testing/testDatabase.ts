import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import pg from 'pg';
import { inject } from 'vitest';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { allRows, type Tables } from './allRows';
import { runOnce } from './localPostgres';

const template = inject('template');

export const onPostgres = template.engine === 'postgres';

async function createDatabase(baseUrl: string, copyOf: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(`${baseUrl}postgres`, `create database ${name} template ${copyOf}`);
  return baseUrl + name;
}

/** A fresh database on this project's engine. On PostgreSQL, `url` lets other servers share it. */
export async function freshDatabase(): Promise<Database & { url?: string }> {
  if (template.engine === 'pglite') {
    return openEmbedded({ loadDataDir: await openAsBlob(template.file) });
  }
  const url = await createDatabase(template.baseUrl, 'migrated');
  return { ...(await openPostgres(url)), url };
}

/** Loads a dump into an empty database, then opens it as the server does, which migrates it. */
export async function restoredDatabase(
  dump: string,
): Promise<{ database: Database; rowsBefore: Tables }> {
  const script = `${dump}; set timezone = 'UTC'`;
  if (template.engine === 'pglite') {
    const old = await PGlite.create({ extensions: { btree_gist } });
    await old.exec(script);
    const rowsBefore = await allRows(async (text) => (await old.query<never>(text)).rows);
    const loadDataDir = await old.dumpDataDir('none').finally(() => old.close());
    return { database: await openEmbedded({ loadDataDir }), rowsBefore };
  }
  const url = await createDatabase(template.baseUrl, 'template0');
  const old = new pg.Client(url);
  await old.connect();
  await old.query(script);
  const rowsBefore = await allRows(async (text) => (await old.query(text)).rows);
  await old.end();
  return { database: await openPostgres(url), rowsBefore };
}
