import { defineConfig } from 'vitest/config';

/** Every server test runs on both engines. Choose one with `--project`. */
export default defineConfig({
  test: {
    projects: ['pglite', 'postgres'].map((name) => ({
      test: {
        name,
        include: ['src/**/*.test.ts'],
        globalSetup: ['src/testing/globalSetup.ts'],
        testTimeout: 120_000,
        hookTimeout: 120_000,
      },
    })),
  },
});
