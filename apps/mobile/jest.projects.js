const path = require('node:path');

const repository = path.join(__dirname, '../..');

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'nativewind',
  'temporal-',
];

// These need none of the app's Babel plugins under Jest, and SWC compiles them many times faster.
const SWC_PACKAGES = [
  'react-native-(reanimated|worklets|gesture-handler|screens|svg)',
  '@react-navigation',
  '@shopify',
  'temporal-',
];
const SWC_OPTIONS = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };

module.exports = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src', path.join(repository, 'test/native')],
  testMatch: ['**/*.test.tsx'],
  transform: {
    [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.[jt]sx?$`]: ['@swc/jest', SWC_OPTIONS],
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        plugins: ['dynamic-import-node'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: [path.join(repository, 'test/support/seed-properties.ts')],
  setupFilesAfterEnv: [path.join(repository, 'test/native/setup.ts')],
}));
