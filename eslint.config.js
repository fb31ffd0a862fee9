const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'desktop/test/**'];
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', '**/expo-env.d.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // tsc checks imported names. These rules parse every dependency to repeat that check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'This bundles every icon set. Use Icon.' },
        { name: 'date-fns', message: 'This bundles every function. Import date-fns/<name>.' },
        { name: 'date-fns/locale', message: 'This bundles every locale. Import one by name.' },
      ],
    },
  },
  // Phone work does not install the desktop app's packages.
  { files: ['desktop/**'], settings: { 'import/core-modules': ['electron', 'electron-builder'] } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
