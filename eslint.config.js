const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** Each layer may import only from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'atoms', 'services', 'domain', 'constants'];

const LODASH_RESTRICTION = { name: 'lodash', message: 'Import lodash per function.' };
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './benchmarks'] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: ['navigation', ...LAYERS.slice(0, index + 1)].map((name) => `./src/${name}`),
            })),
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: [LODASH_RESTRICTION] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'crypto', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'Hermes builds a collator on every call.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Production code has no web branch.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [LODASH_RESTRICTION],
          patterns: [
            { regex: '^(@/|@?react|@?expo|jotai)', message: 'domain/ must load in plain Node.' },
          ],
        },
      ],
    },
  },
]);
