import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { GAZETTEER_FILE } from '../places/file';
import { runOnce, startPostgres } from './localPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated, empty database that each test file copies. */
    template: { engine: 'pglite'; file: string } | { engine: 'postgres'; baseUrl: string };
  }
}

export default async function prepareTemplate(project: TestProject): Promise<() => Promise<void>> {
  if (!existsSync(GAZETTEER_FILE)) await import('../places/build/main');
  if (project.name === 'postgres') {
    const { baseUrl, stop } = await startPostgres({ fsync: 'off', max_connections: '300' });
    await runOnce(`${baseUrl}postgres`, 'create database migrated');
    await (await openPostgres(`${baseUrl}migrated`)).close();
    project.provide('template', { engine: 'postgres', baseUrl });
    return stop;
  }
  const dir = await mkdtemp(join(tmpdir(), 'nearpaw-template-'));
  const file = join(dir, 'template.tar');
  const database = await openEmbedded();
  await writeFile(file, Buffer.from(await (await database.dump()).arrayBuffer()));
  await database.close();
  project.provide('template', { engine: 'pglite', file });
  return () => rm(dir, { recursive: true });
}
