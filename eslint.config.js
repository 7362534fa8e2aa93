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

/** The backend's folders, lowest first. Each may import only those before it. */
const LAYERS = [
  'platform',
  ...'notification audit school account ledger auth merchant wristband limits support topup'
    .split(' ')
    .map((name) => `domain/${name}`),
  'flows',
  'reports',
  'modes',
];
const ONE_WAY = LAYERS.map((layer, index) => ({
  target: `backend/src/${layer}`,
  from: 'backend/src',
  except: LAYERS.slice(0, index + 1),
  message: 'Imports run one way. See docs/architecture.md.',
}));

const restrict = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));
const EVERY_COLUMN = restrict(
  'Name the columns. A prepared statement that takes them all fails once a migration adds one.',
  'MemberExpression[property.name=/^(selectAll|returningAll)$/]',
  String.raw`TemplateElement[value.raw=/(select|returning)\s+\*|\w\.\*(,|\s)/i]`,
);
const ANOTHER_CLOCK = restrict(
  'Ask the injected clock.',
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "[object.name='Date'][property.name='now']",
  String.raw`TemplateElement[value.raw=/\b(now\(|clock_timestamp|current_(date|timestamp))/i]`,
);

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
    files: ['backend/src/**/*.{ts,js}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['backend/src/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ONE_WAY }] },
  },
  forbid(
    ['backend/src/{domain,flows,reports}/**/!(routes).ts'],
    ['fastify', '**/platform/http/*'],
    'Only routes know HTTP.',
  ),
  { files: ['backend/src/**'], rules: { 'no-restricted-syntax': ['error', ...EVERY_COLUMN] } },
  {
    files: ['backend/src/{domain,flows,reports}/**', 'contract/src/**'],
    rules: { 'no-restricted-syntax': ['error', ...EVERY_COLUMN, ...ANOTHER_CLOCK] },
  },
  forbid(['mobile/app/**', 'mobile/src/components/**'], ['axios', '**/api/client'], 'Screens call hooks.'),
  forbid(
    ['mobile/src/{api,device,services,store}/**'],
    ['@/hooks/*', '@/components/*'],
    'Imports run one way.',
  ),
  {
    files: ['**/*.cjs', 'mobile/**/*.js', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
);
