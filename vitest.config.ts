import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,e2e}/**/*.test.ts'],
    globalSetup: 'dev/testing/globalSetup.ts',
    setupFiles: 'dev/testing/propertySeed.ts',
    // Each file has a database of its own, so workers can keep their loaded modules.
    isolate: false,
    maxWorkers: 3,
    // These only detect a hang. They allow for a shared machine that runs several times slower.
    testTimeout: 240_000,
    hookTimeout: 240_000,
  },
});
