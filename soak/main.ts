// npm run soak -- [--seed TEXT]
import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { hardware } from '../bench/kit/report';
import { buildStale } from '../scripts/build/buildStale';
import { soak } from './run';

const MAX_MINUTES = 10;

/** Keeps listening after the first signal: under npm, one Ctrl-C arrives twice. */
function abandonment(): AbortSignal {
  const abandon = new AbortController();
  const because = (reason: string) => (): void => abandon.abort(new Error(reason));
  process.on('SIGINT', because('Interrupted.')).on('SIGTERM', because('Interrupted.'));
  setTimeout(because(`Not over after ${MAX_MINUTES} minutes.`), MAX_MINUTES * 60_000).unref();
  return abandon.signal;
}

async function main(): Promise<void> {
  const { seed } = parseArgs({
    options: { seed: { type: 'string', default: randomBytes(4).toString('hex') } },
  }).values;
  await buildStale(['gazetteer', 'server']);
  console.log(`Hardware: ${hardware()}\nSeed: ${seed}`);
  const began = performance.now();
  const { counts, faults } = await soak(seed, abandonment());
  for (const what of [...counts.keys()].sort()) {
    console.log(`${String(counts.get(what)).padStart(7)}  ${what}`);
  }
  for (const fault of faults) console.log(`FAULT ${fault}`);
  const seconds = Math.round((performance.now() - began) / 1000);
  console.log(`${faults.length} faults in ${seconds} s, with seed ${seed}.`);
  if (faults.length > 0) process.exitCode = 1;
}

await main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
