import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    exclude: ['**/*.regions.test.ts'],
    globalSetup: './harness/globalSetup.ts',
    // Each worker keeps one server and one browser for all its files.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
