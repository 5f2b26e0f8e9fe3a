import type { SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, runProgram } from './processes';

const APP_DIR = join(ROOT, 'mobile');

/** Expo's command line, in the app's folder, with none of its hosted services. */
export function runExpo(args: string[], options: SpawnOptions): ReturnType<typeof runProgram> {
  const cli = createRequire(join(APP_DIR, 'package.json')).resolve('expo/bin/cli');
  return runProgram(process.execPath, [cli, ...args], {
    ...options,
    cwd: APP_DIR,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
