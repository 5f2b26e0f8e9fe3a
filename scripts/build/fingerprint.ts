import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../processes';

/** Tests, tools' caches and native projects go into no build. */
const NOT_SOURCE = /^(\.(?!env)|(node_modules|dist|testing|ios|android)$)|\.test\.tsx?$/;

function sourcesIn(path: string): string[] {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourcesIn(join(path, name)));
}

/** A hash of the names and contents of the source files at or under these paths. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(sourcesIn)) {
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}
