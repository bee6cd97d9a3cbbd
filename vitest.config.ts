import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/globalSetup.ts',
    setupFiles: 'dev/testing/propertySeed.ts',
    // Each file has a database of its own, so workers can keep their loaded modules.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
