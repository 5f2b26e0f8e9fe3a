import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, runProgram } from './processes';

const APP_DIR = join(ROOT, 'mobile');

/** Hermes ships none for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the app's release bundles, which needs no native SDK and no network. */
export async function expoExport(
  platforms: ('web' | 'ios' | 'android')[],
  outputDir: string,
): Promise<void> {
  const cli = createRequire(join(APP_DIR, 'package.json')).resolve('expo/bin/cli');
  const args = [cli, 'export', '--output-dir', outputDir];
  args.push(...platforms.flatMap((platform) => ['--platform', platform]));
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  const { status } = await runProgram(process.execPath, args, {
    cwd: APP_DIR,
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) process.exit(status);
}
