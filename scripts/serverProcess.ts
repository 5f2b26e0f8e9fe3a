import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { ROOT } from './processes';

export interface ServerProcess {
  /** Such as `http://127.0.0.1:41234`. */
  url: string;
  pid: number | undefined;
  /** All that it has printed so far. */
  output(): string;
  /** Gives the exit status, or null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The built `nearpaw` command on a free port. Rejects with its output if it ends at boot. */
export async function startNearpaw(
  command: 'demo' | 'start',
  settings: Record<string, string | undefined> = {},
  program = 'dist/server/cli.js',
): Promise<ServerProcess> {
  // Nothing is inherited, so that a developer's own DATABASE_URL can't reach a test.
  const child = spawn(process.execPath, [resolve(ROOT, program), command], {
    env: { PORT: '0', LOG_LEVEL: 'warn', ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const abandon = (): void => void child.kill();
  process.once('exit', abandon);
  const ended = once(child, 'close').finally(() => process.off('exit', abandon));

  let output = '';
  const url = await new Promise<string>((ready, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const address = /ready at (\S+)\n/.exec(output)?.[1];
        if (address) ready(address);
      });
    }
    ended.then(() => failed(new Error(output.trim())), failed);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}
