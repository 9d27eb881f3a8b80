import { availableParallelism } from 'node:os';
import process from 'node:process';

// Far from UTC, so that any code that leans on the server's time zone fails.
process.env.TZ = 'Europe/Warsaw';

export default {
  roots: ['domain', 'server/src', 'editorial', 'mobile/src', 'test'],
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(.*/)?(jose|cookie)/)'],
  setupFiles: ['./test/support/seed.ts'],
  globalSetup: './test/support/jest-setup.ts',
  globalTeardown: './test/support/jest-teardown.ts',
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
};
