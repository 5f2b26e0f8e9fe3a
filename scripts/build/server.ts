import manifest from '../../package.json';
import { bundleServer } from './bundleServer';

await bundleServer('server/src/cli.ts', manifest.bin.nearpaw);
