import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inTurn, ROOT, runProgram, WITH_TSX, withProgress } from '../processes';
import { fingerprint } from './fingerprint';
import { STEP_NAMES, STEPS, type StepName } from './steps';

const STAMPS_DIR = join(ROOT, 'dist', '.stamps');

async function runStep(name: StepName): Promise<void> {
  const args = [...WITH_TSX, STEPS[name].script];
  const { status, output } = await runProgram(process.execPath, args, { stdio: 'pipe' });
  if (status !== 0) throw new Error(`${name}: the build failed.\n${output}`);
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
    await withProgress(name, () => runStep(name));
    writeFileSync(stamp, built);
  });
}

/** Builds, side by side, the steps whose sources changed. One failure doesn't stop the others. */
export async function buildStale(names: StepName[] = STEP_NAMES): Promise<void> {
  const results = await Promise.allSettled(names.map(buildStep));
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) throw new Error(failures.map(({ reason }) => reason.message).join('\n'));
}
