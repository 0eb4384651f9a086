const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const USER_INTERFACE_LAYERS = ['screens', 'components', 'navigation'];

// Node and Chromium have these, so no test would notice their absence from Hermes.
const GLOBALS_MISSING_ON_DEVICE = ['Buffer', 'crypto', 'document', 'localStorage', 'window'];
const MEMBERS_MISSING_ON_DEVICE = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

/** Forbids `files` from importing dev/, the given layers of src/ and the given packages. */
function restrictImports(files, layers, packages = []) {
  const patterns = [
    { regex: '(^|/)dev/', message: 'Production code must not import dev/.' },
    ...layers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
      message: `This layer must not import src/${layer}.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: packages, patterns }] },
  };
}

module.exports = defineConfig(
  { ignores: ['**/build/', 'android/', 'ios/', '**/.expo/', 'server/', 'src/api/generated/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.eslintRecommended],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_DEVICE],
      'no-restricted-properties': ['error', ...MEMBERS_MISSING_ON_DEVICE],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which can be empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/sync/**'], USER_INTERFACE_LAYERS),
  restrictImports(['src/api/**', 'src/platform/**'], [...USER_INTERFACE_LAYERS, 'sync']),
  restrictImports(
    ['src/domain/**'],
    [...USER_INTERFACE_LAYERS, 'sync', 'platform', 'hooks'],
    ['react', 'react-native', 'axios'],
  ),
  prettierConfig,
);
