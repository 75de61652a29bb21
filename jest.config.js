// Far from the test companies' Paris, so that a use of the server's own zone shows.
process.env.TZ = 'Pacific/Auckland';

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/bench'],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!temporal-)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  setupFiles: ['<rootDir>/test/support/seed-properties.ts'],
};

module.exports = { projects: [node, ...require('./apps/mobile/jest.projects')], testTimeout: 60_000 };
