import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport } from './expoExport';

/** Exports the release bundles for both phones, and keeps only their sizes. */
export async function phoneBundleBytes(): Promise<{ ios: number; android: number }> {
  const dir = mkdtempSync(join(tmpdir(), 'nearpaw-bundles-'));
  process.once('exit', () => rmSync(dir, { recursive: true, force: true }));
  await expoExport(['ios', 'android'], dir);

  const { fileMetadata } = JSON.parse(readFileSync(join(dir, 'metadata.json'), 'utf8'));
  const bytesOf = (phone: string): number => statSync(join(dir, fileMetadata[phone].bundle)).size;
  return { ios: bytesOf('ios'), android: bytesOf('android') };
}
