import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { HASHED_NAME } from '../../server/src/web/hashedName';
import { ROOT } from '../processes';

const APP_FILE = /\.(html|js|css|png|svg|ttf|ico)$/;

/** The worker lists each file with a hash of its content, so every release changes the worker. */
export async function addServiceWorker(webDir: string): Promise<void> {
  const names = (await readdir(webDir, { recursive: true })).filter((name) => APP_FILE.test(name));
  const files = await Promise.all(
    names.sort().map(async (name) => {
      const hash = createHash('sha256').update(await readFile(join(webDir, name)));
      return {
        url: name.split(sep).join('/'),
        // Without a revision, a file that the page has already loaded is not downloaded again.
        revision: HASHED_NAME.test(name) ? null : hash.digest('hex'),
      };
    }),
  );
  await build({
    entryPoints: [join(ROOT, 'scripts/serviceWorker/worker.ts')],
    outfile: join(webDir, 'worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
