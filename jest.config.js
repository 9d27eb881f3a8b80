// Far from UTC, so that any code that leans on the server's time zone fails.
process.env.TZ = 'Europe/Warsaw';

module.exports = {
  roots: ['domain', 'server/src', 'editorial', 'mobile/src', 'test'],
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(.*/)?(jose|cookie|get-port)/)'],
  setupFiles: ['./test/support/seed.ts'],
  globalSetup: './test/support/jest-setup.ts',
  globalTeardown: './test/support/jest-teardown.ts',
  testTimeout: 120_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
};
