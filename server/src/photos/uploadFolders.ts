import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@nearpaw/domain';

const PREFIX = 'nearpaw-upload-';

/** Longer than the fullest queue can take, since the folder may be another live process's. */
const ABANDONED_AFTER_MS = 4 * HOUR_MS;

async function discardIfAbandoned(folder: string): Promise<void> {
  const { mtimeMs } = await lstat(folder);
  if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await rm(folder, { recursive: true });
}

/**
 * A folder for one upload. A killed server leaves its own behind, with the original and its
 * geotag, so those are cleared first. One that is gone, or another user's, is passed over.
 */
export async function newUploadFolder(): Promise<string> {
  const others = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  await Promise.allSettled(others.map((name) => discardIfAbandoned(join(tmpdir(), name))));
  return mkdtemp(join(tmpdir(), PREFIX));
}
