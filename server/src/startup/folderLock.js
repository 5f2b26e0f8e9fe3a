// Plain JavaScript, because the bootstrap locks with it before anything is installed.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const TRIES = 5;

/** @typedef {() => Promise<void>} Unlock */

/** @param {string} claim */
async function isHeld(claim) {
  const probe = connect(claim);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    const { code } = /** @type {NodeJS.ErrnoException} */ (error);
    return code !== 'ECONNREFUSED' && code !== 'ENOENT';
  } finally {
    probe.destroy();
  }
}

/**
 * Claims first and looks afterwards, so of two rivals at least one sees the other.
 * @param {string} dir
 * @param {string} alias The same folder, by a path short enough for a socket's address.
 * @returns {Promise<Unlock | undefined>}
 */
async function claimFolder(dir, alias) {
  const ours = randomBytes(6).toString('hex');
  const holder = createServer((visitor) => visitor.destroy()).unref();
  await once(holder.listen(join(alias, ours)), 'listening');
  const unlock = async () => {
    holder.close();
    await rm(join(dir, ours), { force: true });
  };
  for (const theirs of await readdir(dir)) {
    if (theirs === ours) continue;
    if (await isHeld(join(alias, theirs))) {
      await unlock();
      return undefined;
    }
    await rm(join(dir, theirs), { force: true });
  }
  return unlock;
}

/**
 * Takes the lock kept in `dir`, or gives undefined when another process has it.
 *
 * A claim is a listening Unix socket, so the kernel knows whether its holder lives. A lock that
 * goes stale with time would be stolen from a suspended process, and outlast a killed one.
 * @param {string} dir A folder that holds nothing else.
 * @returns {Promise<Unlock | undefined>}
 */
export async function lockFolder(dir) {
  await mkdir(dir, { recursive: true });
  const scratch = await mkdtemp(join(tmpdir(), 'nearpaw-'));
  try {
    const alias = join(scratch, 'lock');
    await symlink(resolve(dir), alias);
    for (let tries = 0; tries < TRIES; tries += 1) {
      const unlock = await claimFolder(dir, alias);
      if (unlock) return unlock;
      // Rivals that arrive together both step back. Chance lets one of them through.
      await sleep(Math.random() * 100);
    }
    return undefined;
  } finally {
    await rm(scratch, { recursive: true });
  }
}
