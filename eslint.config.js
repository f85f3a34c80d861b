const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativePlugin = require('eslint-plugin-react-native');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const PRODUCTION_FILES = ['index.ts', '{src,core,functions,login-page}/**/*.{ts,tsx}'];

/** Inside src/, a layer imports only the layers after it. */
const APP_LAYERS = [['app'], ['screens'], ['components', 'hooks'], ['store'], ['services']];

const IMPORT_ZONES = [
  {
    target: ['index.ts', 'src', 'core', 'functions', 'login-page'],
    from: ['dev', 'e2e', 'benchmarks'],
  },
  { target: 'core', from: ['src', 'functions'] },
  { target: 'src', from: 'functions' },
  { target: 'functions', from: 'src' },
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((name) => `src/${name}`),
    from: APP_LAYERS.slice(0, index + 1)
      .flat()
      .map((name) => `src/${name}`),
  })),
];

const ADAPTER_ONLY_IMPORTS = {
  message: 'Only an adapter in src/services imports Firebase or a device API.',
  group: [
    'firebase/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-router',
    '!expo-splash-screen',
    '!expo-status-bar',
    '@/services/*/firebase-*',
    '@/services/*/firestore-*',
    '@/services/**/native-*',
    '@/services/*/notifee-*',
  ],
};

const IMPURE_IMPORTS = {
  message: 'core/ has no React, Firebase or I/O.',
  regex: '^(react|expo|firebase|node:)',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.local', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc checks this, faster and without false reports.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,core}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['functions/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  // NativeWind's preset has no typings to import.
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, '**/testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['{src,core}/**/*.{ts,tsx}'],
    plugins: { 'react-native': reactNativePlugin },
    rules: {
      // Each of these crashes on a phone and passes in a browser.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
      ],
    },
  },
  {
    files: ['src/{app,screens,components,hooks,store}/**'],
    ignores: [...TEST_FILES, '**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [ADAPTER_ONLY_IMPORTS] }] },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [IMPURE_IMPORTS] }] },
  },
]);
