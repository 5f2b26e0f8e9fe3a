import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['./harness/globalSetup.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    maxWorkers: 2,
  },
});
