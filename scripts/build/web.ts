import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { WEB_DIR } from '../../server/src/paths';
import { expoExport } from '../expoExport';
import { addServiceWorker } from './serviceWorker';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;

/** Brotli's top two levels take ten times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

const draft = `${WEB_DIR}.draft`;
await rm(draft, { recursive: true, force: true });
await expoExport(['web'], draft);
await addServiceWorker(draft);

const files = (await readdir(draft, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
await Promise.all(files.map((name) => compress(join(draft, name))));

await rm(WEB_DIR, { recursive: true, force: true });
await rename(draft, WEB_DIR);
