import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const ROOT = fileURLToPath(new URL('.', import.meta.url));
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The app's folders, top first. Each imports only from itself and those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'lib', 'constants'];

const zone = (target, from, message) => ({ target, from, message });
const inApp = (folders) => folders.map((folder) => `mobile/${folder}`);

const LAYERING = [
  zone('domain', ['server', 'mobile', 'scripts', 'e2e'], 'The domain imports nothing of ours.'),
  zone('server', ['mobile', 'scripts', 'e2e'], 'The server shares code only through the domain.'),
  zone('mobile', ['server', 'scripts', 'e2e'], 'The app shares code only through the domain.'),
  ...APP_LAYERS.slice(1).map((layer, index) =>
    zone(
      `mobile/${layer}`,
      inApp(APP_LAYERS.slice(0, index + 1)),
      `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
    ),
  ),
  zone('mobile/redux', inApp(APP_LAYERS.slice(0, 4)), 'Redux sits below the services.'),
  zone(inApp(['app', 'components']), 'mobile/services', 'Reach a service through a hook.'),
  zone(['mobile', 'server'], ['mobile/testing', 'server/src/testing'], 'This is only for tests.'),
];

const NO_STAND_INS = zone('server', 'server/src/stand-in', 'Start-up passes the stand-ins in.');

const forbid = (zones) => ({ 'import/no-restricted-paths': ['error', { basePath: ROOT, zones }] });

const COLOUR = String.raw`/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|#[\da-f]{6}\b|\b(rgb|hsl)a?\(/i`;
const NAMED = '/^(white|black|gr[ae]y|red|green|blue|yellow|orange|purple|pink)$/';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `Property[key.name=/[cC]olor$/] > Literal[value=${NAMED}]`,
].map((selector) => ({ selector, message: 'Take colours from the tokens in constants/.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'mobile/{ios,android}/']),
  { files: ['mobile/**'], extends: [expo] },
  tseslint.configs.strict,
  {
    plugins: imports.flatConfigs.recommended.plugins,
    settings: {
      'import/extensions': ['.ts', '.tsx', '.js'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: join(ROOT, 'mobile/tsconfig.json') } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...forbid([...LAYERING, NO_STAND_INS]),
      // tsc checks these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['mobile/scripts/**'], languageOptions: { globals: { Buffer: 'readonly' } } },
  { files: ['server/src/{stand-in,startup}/**'], rules: forbid(LAYERING) },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/constants/**', 'mobile/app.config.ts', ...TESTS],
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
  },
  { files: [...TESTS, '**/*.config.{js,ts}'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
