const { availableParallelism } = require('node:os');

// Far from the test companies' Paris, so that a use of the server's own zone shows.
process.env.TZ = 'Pacific/Auckland';
// Throw-away databases need not survive a PostgreSQL crash, so commits do not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/bench'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!temporal-)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  // A global lookup is slow inside Jest's sandbox, and the planner's inner loops make millions.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
};

module.exports = {
  projects: [node, ...require('./apps/mobile/jest.projects')],
  testTimeout: 60_000,
  // The default leaves a core idle, which is half of a two-core machine. The cap limits database connections.
  maxWorkers: Math.min(6, availableParallelism()),
  // A worker retains memory from each file that it runs, and would otherwise grow past 2 GB.
  workerIdleMemoryLimit: '512MB',
};
