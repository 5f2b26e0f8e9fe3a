import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { DIST_DIR } from '../paths';
import { runOnce, startPostgres } from './localPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated, empty database that each test file copies. */
    template: { engine: 'pglite'; file: string } | { engine: 'postgres'; baseUrl: string };
  }
}

export default async function prepareTemplate(project: TestProject): Promise<() => Promise<void>> {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build/main.ts', 'gazetteer'], {
    cwd: join(DIST_DIR, '..'),
    stdio: 'inherit',
  });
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
