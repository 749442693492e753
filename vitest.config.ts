import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: 'apps/server/src/testing/build-first.ts',
    projects: [
      {
        test: {
          ...patient,
          name: 'server',
          include: ['packages/shared/**/*.test.ts', 'apps/server/**/*.test.ts'],
          // Loading the server once for each worker, not for each file, halves the run.
          isolate: false,
        },
      },
      // These need programs beyond Node (MySQL, Mailpit, SeaweedFS), which .ci/run installs.
      { test: { ...patient, name: 'services', include: ['e2e/services/**/*.test.ts'] } },
      { test: { ...patient, name: 'browser', include: ['e2e/browser/**/*.test.ts'], testTimeout: 300_000 } },
    ],
  },
});
