import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import { tableOwnershipRule } from './lint/tableOwnershipRule.js';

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
    plugins: { local: { rules: { 'table-ownership': tableOwnershipRule } } },
    rules: { 'local/table-ownership': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/access/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[right.type='Literal']:matches([left.property.name='role'], [left.name='role'])",
          message: 'Do not compare roles. Ask src/access for a permission or a row scope.',
        },
      ],
    },
  },
);
