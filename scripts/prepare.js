// npm runs `prepare` after every install in a clone, and also when another project installs this
// one from git. Only the second needs a build: it is the one chance to put dist/ in the package.
import { resolve } from 'node:path';
import { ROOT, runProgram } from './processes.js';

const installingProject = process.env.npm_config_local_prefix ?? ROOT;
if (resolve(installingProject) !== resolve(ROOT)) {
  const build = await runProgram(process.execPath, ['scripts/run.js', 'scripts/build/main.ts']);
  process.exitCode = build.status;
}
