import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.*', 'e2e/**'];
const forbid = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'mobile/android', 'mobile/ios']),
  { files: ['mobile/**/*.{ts,tsx}', 'console/**/*.{ts,tsx}'], extends: [expo] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    languageOptions: { globals: globals.node },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: ['*/tsconfig.json'], noWarnOnMultipleProjects: true } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      eqeqeq: 'error',
    },
  },
  {
    // A promise nobody waits for is how a write escapes its transaction.
    files: ['backend/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['backend/src/domain/**', 'contract/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], [object.name='Date'][property.name='now']",
          message: 'Ask the injected clock.',
        },
      ],
    },
  },
  forbid(
    ['backend/src/{domain,common,infrastructure}/**'],
    ['**/demo/**'],
    'Only start-up code knows of demo mode.',
  ),
  forbid(['mobile/app/**', 'mobile/src/components/**'], ['axios', '**/api/client'], 'Screens call hooks.'),
  {
    files: ['**/*.cjs', 'mobile/**/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
);
