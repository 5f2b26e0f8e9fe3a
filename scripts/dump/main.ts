// Fills a throwaway marketplace through its API and keeps it as a fixture: npm run dump -- NAME
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DUMPS_DIR } from '../../server/src/testing/dumps';
import { findPostgres, freePort, startPostgres } from '../../server/src/testing/localPostgres';
import { buildStale } from '../build/buildStale';
import { record } from './record';
import { playSampleMarket } from './sampleMarket';
import { Stage } from './stage';

/** As plain statements without psql's own commands, so that PGlite can load it too. */
function dumpOf(url: string): string {
  const program = join(findPostgres() ?? '', 'pg_dump');
  const args = ['--inserts', '--no-owner', '--no-privileges', url];
  return execFileSync(program, args, { encoding: 'utf8' })
    .replace(/^(\\(un)?restrict .*|--( .*)?)\n/gm, '')
    .replace(/;\n{2,}/g, ';\n')
    .trim();
}

const [name] = process.argv.slice(2);
if (!name) {
  console.error('Name the dump after its release: npm run dump -- 0.2.0');
  process.exit(1);
}

await buildStale(['gazetteer', 'server']);
const postgres = await startPostgres({ fsync: 'off' });
const DATABASE_URL = `${postgres.baseUrl}postgres`;
const stage = new Stage({ DATABASE_URL, PORT: String(await freePort()) });
try {
  const recording = await record(stage, await playSampleMarket(stage));
  await stage.stop();
  const file = join(DUMPS_DIR, name);
  await writeFile(`${file}.sql`, `-- Sample data.\n${dumpOf(DATABASE_URL)}\n`);
  await writeFile(`${file}.json`, `${JSON.stringify(recording)}\n`);
  console.log(`Wrote ${file}.sql and ${name}.json.`);
} finally {
  await stage.stop();
  await postgres.stop();
}
