const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const oldestBrowsers = require('./scripts/oldest-browsers');

/** Each layer may import only those after it. */
const LAYERS = ['app', 'src/components', 'src/providers', 'src/services', 'src/utils'];
const SIDE_EFFECTS = ['@react-native-async-storage/*', 'expo-audio', 'expo-haptics'];
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@reduxjs/*'];
const TESTS = ['**/*.test.*', 'tests/**'];

const forbid = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

module.exports = defineConfig([
  globalIgnores(['dist', 'build', '.expo', 'assets/*Files.ts', '**/node_modules']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**', 'src/providers/**'],
    rules: forbid(SIDE_EFFECTS, 'Only src/services touches storage, audio and haptics.'),
  },
  { files: ['src/utils/**'], rules: forbid([...FRAMEWORKS, ...SIDE_EFFECTS], 'src/utils holds pure rules.') },
  { files: ['app/**', 'src/**', 'scripts/web/*.js'], ignores: TESTS, ...oldestBrowsers },
  { files: ['*.js', 'scripts/**', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  // Each has a package file of its own, which the app does not install.
  { files: ['scripts/voice/**'], rules: { 'import/no-unresolved': 'off' } },
]);
