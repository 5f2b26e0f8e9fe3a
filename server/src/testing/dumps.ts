import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DIST_DIR } from '../paths';

export const DUMPS_DIR = join(DIST_DIR, '../fixtures/databases');

/** What a release's API showed of the data in its dump. */
export interface Recording {
  note: string;
  now: string;
  /** `replies` holds the body of each GET, by its path. */
  people: { deviceKey: string; token: string; replies: Record<string, unknown> }[];
  /** The SHA-256 of each photo, by its address. */
  photos: Record<string, string>;
}

export const photoHash = (bytes: Buffer): string =>
  createHash('sha256').update(bytes).digest('hex');

export const dumpNames = (): string[] =>
  readdirSync(DUMPS_DIR).flatMap((file) => (file.endsWith('.sql') ? basename(file, '.sql') : []));

export function readDump(name: string): { script: string; recording: Recording } {
  const read = (kind: string): string => readFileSync(join(DUMPS_DIR, `${name}.${kind}`), 'utf8');
  return { script: read('sql'), recording: JSON.parse(read('json')) };
}
