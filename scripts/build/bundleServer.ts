import { renameSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../../package.json';

/** One file that Node runs as it is. */
export async function bundleServer(entryPoint: string, outfile: string): Promise<void> {
  const draft = `${outfile}.draft`;
  await build({
    entryPoints: [entryPoint],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies hold native code or WebAssembly, which can't be bundled.
    external: Object.keys(manifest.dependencies),
    // The CommonJS libraries in the bundle still call `require` for Node's own modules.
    banner: {
      js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
  });
  renameSync(draft, outfile);
}
