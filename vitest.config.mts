import { defineConfig } from 'vitest/config';

const emulatorOptions = {
  globalSetup: 'test/support/globalSetup.ts',
  setupFiles: 'test/support/workerSetup.ts',
  testTimeout: 90_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 45_000, interval: 100 } },
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    teardownTimeout: 45_000,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,src,backend,dev,scripts,bench,test/model,test/fixtures}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['test/rules/**/*.test.ts'], ...emulatorOptions } },
      {
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          ...emulatorOptions,
        },
      },
      {
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
