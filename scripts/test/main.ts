import { join } from 'node:path';
import { buildStale } from '../build/buildStale';
import { chosenFrom } from '../chosen';
import { ROOT, runProgram } from '../processes';
import { SUITES, type Suite } from './suites';

interface Outcome {
  verdict: 'passed' | 'skipped' | 'FAILED';
  detail: string;
}

const skipsFail = process.env.CI === 'true';

async function runSuite({ folder, args, needs, obstacle }: Suite): Promise<Outcome> {
  if (obstacle) {
    console.log(obstacle);
    return skipsFail
      ? { verdict: 'FAILED', detail: `CI may skip nothing. ${obstacle}` }
      : { verdict: 'skipped', detail: obstacle };
  }
  try {
    await buildStale(needs);
  } catch (error) {
    console.error((error as Error).message);
    return { verdict: 'FAILED', detail: 'Its build failed.' };
  }
  const began = performance.now();
  const { status } = await runProgram(process.execPath, args, { cwd: join(ROOT, folder) });
  const detail = `${Math.round((performance.now() - began) / 1000)} s`;
  return { verdict: status === 0 ? 'passed' : 'FAILED', detail };
}

const summary: string[] = [];
for (const name of chosenFrom(Object.keys(SUITES) as (keyof typeof SUITES)[])) {
  console.log(`\n── ${name} ──`);
  const { verdict, detail } = await runSuite(SUITES[name]);
  summary.push(`${name.padEnd(10)}${verdict.padEnd(9)}${detail}`);
  if (verdict === 'FAILED') process.exitCode = 1;
}
console.log(`\n── Summary ──\n${summary.join('\n')}`);
