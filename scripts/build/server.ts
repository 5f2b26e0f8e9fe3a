import { renameSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../../package.json';

const draft = `${manifest.bin.nearpaw}.draft`;

await build({
  entryPoints: ['server/src/cli.ts'],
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
renameSync(draft, manifest.bin.nearpaw);
