const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const IMPORT_ZONES = [
  { target: './src', from: ['./dev', './test'] },
  { target: './src/components', from: ['./src/screens', './src/actions'] },
  { target: './src/actions', from: ['./src/screens', './src/components'] },
  { target: './src/utils', from: ['./src/screens', './src/components', './src/actions'] },
  {
    target: ['./src/*.tsx', './src/!(utils)/**', './src/utils/*.ts', './src/utils/!(adapters)/**'],
    from: './src/utils/adapters',
    message: 'Only the entry points import adapters.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.reassure', 'coverage', 'screenshots', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error', curly: ['error', 'multi-line'] },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/components/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', 'react-redux'] },
  },
  {
    // Actions and rules run in plain Node. Only adapters touch the platform.
    files: ['src/{actions,utils}/**/*.ts'],
    ignores: ['src/utils/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react-native*', 'expo*'] }] },
  },
]);
