// Exporting for the phones catches imports that only the web accepts.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoExport } from '../expoExport';

const PHONES = ['ios', 'android'] as const;

const dir = mkdtempSync(join(tmpdir(), 'nearpaw-bundles-'));
process.once('exit', () => rmSync(dir, { recursive: true, force: true }));
await expoExport([...PHONES], dir);

const { fileMetadata } = JSON.parse(readFileSync(join(dir, 'metadata.json'), 'utf8'));
for (const phone of PHONES) {
  const { size } = statSync(join(dir, fileMetadata[phone].bundle));
  console.log(`${phone}: exported a bundle of ${(size / 1e6).toFixed(2)} MB`);
}
