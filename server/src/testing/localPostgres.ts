import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs: on PATH, or where Debian keeps them. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((dir) => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'postgres')));
  // Those on PATH may be links to a few of the programs.
  return found && dirname(realpathSync(join(found, 'initdb')));
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs one statement on a connection of its own. */
export async function runOnce(url: string, text: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** PostgreSQL refuses to run as root. */
function serverUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export interface LocalPostgres {
  /** The address of the cluster, to which a database's name is added. */
  baseUrl: string;
  /** Stops the server abruptly, runs `meanwhile`, and starts it again on the same data. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** A throwaway cluster on loopback, for tests and benchmarks. */
export async function startPostgres(config: Record<string, string> = {}): Promise<LocalPostgres> {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL was not found. Install it, or put initdb on PATH.');
  const dir = mkdtempSync(join(tmpdir(), 'nearpaw-pg-'));
  const user = serverUser();
  if (user) chownSync(dir, user.uid, user.gid);
  const options = { ...user, cwd: dir, stdio: 'ignore' } as const;
  const initArgs = ['-D', dir, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N'];
  execFileSync(join(bin, 'initdb'), initArgs, options);

  const port = await freePort();
  const baseUrl = `postgres://postgres@127.0.0.1:${port}/`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...config,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  const boot = async (): Promise<ChildProcess> => {
    const child = spawn(join(bin, 'postgres'), ['-D', dir, ...flags], options);
    while (child.exitCode === null) {
      try {
        await runOnce(`${baseUrl}postgres`, 'select 1');
        return child;
      } catch {
        await sleep(100);
      }
    }
    throw new Error('PostgreSQL did not start.');
  };
  let server = await boot();
  const halt = async (): Promise<void> => {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  };
  return {
    baseUrl,
    restart: async (meanwhile) => {
      await halt();
      await meanwhile?.();
      server = await boot();
    },
    stop: async () => {
      await halt();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
