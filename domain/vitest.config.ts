import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { setupFiles: ['./testing/seed.ts'], testTimeout: 60_000, maxWorkers: 2 },
});
