import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { inject } from 'vitest';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { runOnce } from './localPostgres';

const template = inject('template');

export const onPostgres = template.engine === 'postgres';

/** A fresh database on this project's engine. On PostgreSQL, `url` lets other servers share it. */
export async function freshDatabase(): Promise<Database & { url?: string }> {
  if (template.engine === 'pglite') {
    return openEmbedded({ loadDataDir: await openAsBlob(template.file) });
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(`${template.baseUrl}postgres`, `create database ${name} template migrated`);
  const url = template.baseUrl + name;
  return { ...(await openPostgres(url)), url };
}
