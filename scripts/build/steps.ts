export interface Step {
  /** The script that does the work, in a process of its own. */
  script: string;
  /** Files and folders that it reads, beside the script and the lockfile. */
  inputs: string[];
  output: string;
}

export const STEPS = {
  gazetteer: {
    script: 'server/src/places/build/main.ts',
    inputs: ['server/src/places', 'domain/src/geo.ts'],
    output: 'dist/gazetteer.bin',
  },
  server: {
    script: 'scripts/build/server.ts',
    inputs: ['server/src', 'domain/src', 'package.json', 'scripts/build/bundleServer.ts'],
    output: 'dist/server/cli.js',
  },
  template: {
    script: 'scripts/build/template.ts',
    inputs: ['server/migrations', 'server/src/db/embedded.ts'],
    output: 'dist/template.tar',
  },
  web: {
    script: 'scripts/build/web.ts',
    inputs: [
      'mobile',
      'domain/src',
      'scripts/expoExport.ts',
      'scripts/runExpo.ts',
      'scripts/build/serviceWorker.ts',
      'scripts/serviceWorker',
      'server/src/web/hashedName.ts',
    ],
    output: 'dist/web/index.html',
  },
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;

export const STEP_NAMES = Object.keys(STEPS) as StepName[];
