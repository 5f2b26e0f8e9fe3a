import { runExpo } from './runExpo';

/** Hermes ships none for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** A browser asks its own origin, and the phone bundles made here are only measured. */
const NO_SERVER = 'https://nearpaw.invalid';

/** Exports the app's release bundles, which needs no native SDK and no network. */
export async function expoExport(
  platforms: ('web' | 'ios' | 'android')[],
  outputDir: string,
): Promise<void> {
  const args = ['export', '--output-dir', outputDir];
  args.push(...platforms.flatMap((platform) => ['--platform', platform]));
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  const NEARPAW_API_URL = platforms.includes('web') ? '' : NO_SERVER;
  const { status } = await runExpo(args, { env: { NODE_ENV: 'production', NEARPAW_API_URL } });
  if (status !== 0) process.exit(status);
}
