import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { importZones } from './dev/eslint/importDirection.mjs';
import {
  barrelImports,
  colorLiterals,
  impureExpressions,
  impureGlobals,
  impureImports,
  primitiveImports,
} from './dev/eslint/restrictions.mjs';

const JEST_FILES = ['**/*.test.{ts,tsx}'];
const TEST_FILES = [...JEST_FILES, '**/__tests__/**', 'frontend/src/testing/**'];

export default defineConfig(
  globalIgnores(['backend', '.local', '**/.expo', '**/dist', '**/generated']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {
          allowAny: false,
          allowBoolean: false,
          allowNullish: false,
          allowNumber: true,
          allowRegExp: false,
        },
      ],
    },
  },
  {
    files: ['{frontend,dev/app}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'product code',
    files: ['frontend/index.ts', 'frontend/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    name: 'consumers of the design system',
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/src/{components,design}/**'],
    rules: {
      'no-restricted-syntax': ['error', ...colorLiterals],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...barrelImports, ...primitiveImports] },
      ],
    },
  },
  {
    name: 'domain rules',
    files: ['frontend/src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...impureGlobals],
      'no-restricted-syntax': ['error', ...colorLiterals, ...impureExpressions],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: impureImports }],
    },
  },
  {
    name: 'Playwright fixtures',
    files: ['e2e/**/*.ts'],
    // Playwright requires a destructuring pattern even in a fixture without dependencies.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'Jest tests',
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      // This variant permits `expect(object.method)`.
      '@typescript-eslint/unbound-method': 'off',
      'jest/unbound-method': 'error',
    },
  },
);
