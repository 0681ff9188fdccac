const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const sourceFiles = ['index.tsx', 'AppRoot.tsx', '{app,common,modules,i18n}/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

// Jest and Chromium have these APIs, so only a phone would show the failure.
const missingInHermes = [
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

module.exports = defineConfig(
  { ignores: ['server', 'output', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  {
    // TypeScript already checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: testFiles, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: sourceFiles,
    ignores: testFiles,
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: Metro would load all 300 modules at start-up.',
        },
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour role of the theme.',
        },
        { selector: 'Property[key.name="fontSize"] > Literal', message: 'Use a text variant of the theme.' },
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS lacks this option.',
        },
      ],
    },
  },
  { files: ['common/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
);
