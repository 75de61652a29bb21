const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

const modes = ['technician', 'dispatcher', 'manager'];

/** Imports run one way: dev, test and bench, then apps, then packages. */
const layers = [
  { target: './packages', from: ['./apps', './dev', './test', './bench'] },
  { target: './packages/domain', from: ['./packages/contract', './packages/planner'] },
  { target: './packages/planner', from: ['./packages/contract', './packages/domain'] },
  { target: './apps', from: ['./dev', './test', './bench'] },
  { target: './apps/api', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/api' },
  { target: './apps/api/src/platform', from: './apps/api/src/features' },
  ...modes.map((mode) => ({
    target: `./apps/mobile/src/modes/${mode}`,
    from: './apps/mobile/src/modes',
    except: [`./${mode}`],
  })),
];

const BROWSER_ONLY = ['document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'crypto'];
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/dist-native', '**/.expo', '**/.cache', 'test/results'] },
  expo,
  prettier,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // The compiler makes these checks, and much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: layers }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='pluck'] > Literal[value=/[A-Z]/]",
          message: 'Knex plucks before it renames columns: write this one in snake_case.',
        },
        {
          selector: "Property[key.name='fr'] > Literal[value=/ [:;?!»]|« /]",
          message: 'French punctuation takes a no-break space (\\u00a0), or it wraps onto its own line.',
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{apps/mobile,packages/domain,packages/contract}/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '**/*.web.*', '**/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY.map((name) => ({ name, message: 'A phone has none: use it in a .web file.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((use) => ({ ...use, message: 'Hermes, which runs this on a phone, lacks it.' })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
