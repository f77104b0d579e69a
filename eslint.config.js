const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const SOURCE_ROOTS = ['app', 'components', 'hooks', 'constants', 'lib', 'domain', 'functions', 'dev', 'e2e', 'bench'];

/** Maps each production root to the other roots that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'constants', 'lib', 'domain'],
  components: ['hooks', 'constants', 'lib', 'domain'],
  hooks: ['constants', 'lib', 'domain'],
  constants: ['domain'],
  lib: ['domain'],
  domain: [],
  functions: ['domain'],
};

function createBoundaryConfig(files, allowedRoots) {
  const forbiddenRoots = SOURCE_ROOTS.filter((root) => !allowedRoots.includes(root));
  const patterns = [
    { regex: `^@/(${forbiddenRoots.join('|')})/`, message: `Allowed roots: ${allowedRoots.join(', ')}.` },
    { regex: '^date-fns$', message: 'Import "date-fns/<function>": the index loads every function at launch.' },
    { regex: '^\\.\\./', message: 'Import from another directory with the "@/" alias.' },
  ];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.dev-data/', 'ios/', 'android/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      // The compiler reports these faster and more precisely.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([root, allowedRoots]) =>
    createBoundaryConfig([`${root}/**`], [root, ...allowedRoots]),
  ),
  createBoundaryConfig(['index.ts'], ['app', 'lib', 'domain']),
]);
