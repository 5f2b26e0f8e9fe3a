import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inTurn, ROOT, runProgram, WITH_TSX } from '../processes';
import { fingerprint } from './fingerprint';
import { STEP_NAMES, STEPS, type StepName } from './steps';

const STAMPS_DIR = join(ROOT, 'dist', '.stamps');
const PROGRESS_EVERY_MS = 15_000;

async function runStep(name: StepName): Promise<void> {
  const began = performance.now();
  const report = (state: string): void =>
    console.error(`${name}: ${state} (${Math.round((performance.now() - began) / 1000)} s)`);
  console.error(`${name}: building…`);
  const progress = setInterval(report, PROGRESS_EVERY_MS, 'still building');
  const { status, output } = await runProgram(process.execPath, [...WITH_TSX, STEPS[name].script], {
    stdio: 'pipe',
  }).finally(() => clearInterval(progress));
  if (status !== 0) throw new Error(`${name}: the build failed.\n${output}`);
  report('done');
}

async function buildStep(name: StepName): Promise<void> {
  const { script, inputs, output } = STEPS[name];
  const stamp = join(STAMPS_DIR, name);
  const wanted = (): string => fingerprint([script, 'package-lock.json', ...inputs]);
  const isFresh = (): boolean =>
    [stamp, join(ROOT, output)].every(existsSync) && readFileSync(stamp, 'utf8') === wanted();

  if (isFresh()) return;
  await inTurn(name, async () => {
    if (isFresh()) return;
    // Taken first, so that an edit made during the build leaves the step stale.
    const built = wanted();
    mkdirSync(STAMPS_DIR, { recursive: true });
    rmSync(stamp, { force: true });
    await runStep(name);
    writeFileSync(stamp, built);
  });
}

/** Builds, side by side, the steps whose sources changed. One failure doesn't stop the others. */
export async function buildStale(names: StepName[] = STEP_NAMES): Promise<void> {
  const results = await Promise.allSettled(names.map(buildStep));
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) throw new Error(failures.map(({ reason }) => reason.message).join('\n'));
}
