// The way in for the npm scripts. It needs only Node, so it works on a fresh clone.
//   run.js COMMAND           builds what is stale, then becomes the `nearpaw` command
//   run.js FILE.ts [ARG...]  runs a TypeScript script
import { installIfStale } from './install.js';
import { runProgram, WITH_TSX } from './processes.js';

/** @param {string[]} args */
async function runScript(args) {
  const { status } = await runProgram(process.execPath, [...WITH_TSX, ...args]);
  if (status !== 0) process.exit(status);
}

const args = process.argv.slice(2);
await installIfStale();
if (args[0]?.endsWith('.ts')) {
  await runScript(args);
} else {
  await runScript(['scripts/build/main.ts']);
  await import(new URL('../dist/server/cli.js', import.meta.url).href);
}
