import { defineConfig } from 'vitest/config';

const REGION_TESTS = '**/*.regions.test.ts';
const DEPENDENCIES = '**/node_modules/**';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'node',
          include: ['{packages,server,watcher,dev,bench}/**/*.test.ts'],
          exclude: [REGION_TESTS, DEPENDENCIES],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'regions',
          include: [REGION_TESTS],
          exclude: [DEPENDENCIES],
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
