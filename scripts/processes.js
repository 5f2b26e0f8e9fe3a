import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { lockFolder } from '../server/src/startup/folderLock.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The arguments that make Node run TypeScript. */
export const WITH_TSX = ['--import', 'tsx'];

const PROGRESS_EVERY_MS = 15_000;
const STOP_SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM']);

/**
 * Runs a program to its end. A stop signal is passed on to it, and then ends this process too.
 * With `stdio: 'pipe'`, what it printed is given back.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<{ status: number, output: string }>}
 */
export async function runProgram(program, args, options = {}) {
  const env = { ...process.env, ...options.env };
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => {
    child.once('exit', () => process.exit(128 + constants.signals[signal])).kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    const [status] = await once(child, 'close');
    return { status: status ?? 1, output };
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }
}

/**
 * Tells stderr when slow work begins, that it goes on, and when it is done.
 * @param {string} name
 * @param {() => Promise<void>} work
 */
export async function withProgress(name, work) {
  const began = performance.now();
  /** @param {string} state */
  const report = (state) =>
    console.error(`${name}: ${state} (${Math.round((performance.now() - began) / 1000)} s)`);
  console.error(`${name}: started`);
  const timer = setInterval(report, PROGRESS_EVERY_MS, 'still working');
  await work().finally(() => clearInterval(timer));
  report('done');
}

/**
 * Does `work` once no other command in this clone is doing the work of that name.
 * @param {string} name
 * @param {() => Promise<void>} work
 */
export async function inTurn(name, work) {
  const dir = join(ROOT, '.cache', 'locks', name);
  let unlock = await lockFolder(dir);
  if (!unlock) console.error(`${name}: waiting for another command to finish it…`);
  while (!unlock) unlock = await lockFolder(dir);
  await work().finally(unlock);
}
