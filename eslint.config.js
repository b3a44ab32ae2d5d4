const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const ENTRY_ONLY_IMPORTS = ['@/adapters/*', '@/dev/*'];

function forbidImports(directory, patterns) {
  const message = 'Imports run one way: app, components, hooks, lib. See docs/architecture.md.';
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
  };
}

const HERMES_GAPS = [
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|DurationFormat|supportedValuesOf)$/]',
  'MemberExpression[property.name=/^(formatToParts|formatRange|formatRangeToParts)$/]',
  'Property[key.name=/^(signDisplay|notation)$/]',
  'Literal[value=/^(longOffset|shortOffset|narrowSymbol)$/]',
].map((selector) => ({ selector, message: 'Hermes lacks this part of Intl on a phone.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.venv', 'drizzle', 'lib/api/schema.ts'] },
  expoConfig,
  {
    files: ['**/*.config.js', 'plugins/**/*.js', 'dev/testing/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type checker covers these, and they dominate ESLint's run time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{adapters,app,components,hooks,lib,widgets}/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS] },
  },
  forbidImports('adapters', ['@/dev/*', '@/app/*']),
  forbidImports('app', ENTRY_ONLY_IMPORTS),
  forbidImports('components', [...ENTRY_ONLY_IMPORTS, '@/app/*']),
  forbidImports('hooks', [...ENTRY_ONLY_IMPORTS, '@/app/*', '@/components/*']),
  forbidImports('lib', [
    ...ENTRY_ONLY_IMPORTS,
    '@/app/*',
    '@/components/*',
    '@/hooks/*',
    '/react',
    '/react-*',
    '/expo',
    '/expo-*',
  ]),
]);
