import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// A feature imports only from its own layer and the layers before it.
const featureLayers = [
  ['health', 'units', 'activity', 'tasks', 'files'],
  ['auth', 'people', 'users', 'settings'],
  ['classes', 'finance', 'messaging'],
  ['attendance', 'grades', 'inventory', 'documents', 'checkout'],
  ['enrolments', 'orders', 'reminders', 'crm'],
  ['imports', 'terms', 'privacy'],
  ['dashboard', 'reports', 'portal'],
];
const toDirectory = (feature) => `./src/modules/${feature}`;
const layerZones = featureLayers.slice(0, -1).map((features, index) => ({
  target: features.map(toDirectory),
  from: featureLayers
    .slice(index + 1)
    .flat()
    .map(toDirectory),
}));

export default defineConfig(
  { ignores: ['dist', '**/*.generated.ts'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['src/**', 'dev/**/*.ts', 'bench/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A query builder's type is derived from the query and cannot usefully be written by hand.
    files: ['src/**/queries.ts', 'src/**/*Queries.ts', 'src/**/schemas.ts', 'src/**/*Schemas.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/**'],
    extends: [importPlugin.flatConfigs.typescript],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            { target: './src/modules/*/*ueries.ts', from: './src/modules/*/*ervice.ts' },
            { target: './src/modules/**', from: './src/modules/*/*outes.ts' },
            ...layerZones,
          ],
        },
      ],
    },
  },
);
