import { join } from 'node:path';
import { findPostgres } from '../../server/src/testing/localPostgres';
import type { StepName } from '../build/steps';
import { findChromium, NO_CHROMIUM } from '../chromium';
import { ROOT, WITH_TSX } from '../processes';

export interface Suite {
  folder: string;
  /** The arguments for Node. */
  args: string[];
  /** The build steps that it uses. */
  needs: StepName[];
  /** Why it can't run on this machine. */
  obstacle?: string;
}

const VITEST = [join(ROOT, 'node_modules/vitest/vitest.mjs'), 'run'];
const JEST = [join(ROOT, 'node_modules/jest/bin/jest.js')];
const SERVER: StepName[] = ['gazetteer', 'server', 'template'];

const NO_POSTGRES = 'PostgreSQL was not found. Install it, or put initdb on PATH.';

export const SUITES = {
  domain: { folder: 'domain', args: VITEST, needs: [] },
  pglite: { folder: 'server', args: [...VITEST, '--project=pglite'], needs: ['gazetteer'] },
  postgres: {
    folder: 'server',
    args: [...VITEST, '--project=postgres'],
    needs: ['gazetteer'],
    obstacle: findPostgres() ? undefined : NO_POSTGRES,
  },
  command: { folder: 'scripts', args: VITEST, needs: [...SERVER, 'web'] },
  ios: { folder: 'mobile', args: [...JEST, '--selectProjects=ios'], needs: SERVER },
  android: { folder: 'mobile', args: [...JEST, '--selectProjects=android'], needs: SERVER },
  browser: {
    folder: 'e2e',
    args: VITEST,
    needs: [...SERVER, 'web'],
    obstacle: findChromium() ? undefined : NO_CHROMIUM,
  },
  bench: { folder: 'bench', args: VITEST, needs: [] },
  soak: { folder: 'soak', args: VITEST, needs: [] },
  bundles: { folder: '.', args: [...WITH_TSX, 'scripts/test/phoneBundles.ts'], needs: [] },
} satisfies Record<string, Suite>;
