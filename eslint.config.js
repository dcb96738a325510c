const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of src/ that each directory may import, besides common. docs/architecture.md explains the order. */
const ALLOWED_IMPORTS = {
  platform: [],
  common: ['platform'],
  entities: [],
  ui: ['entities'],
  hub: ['platform'],
  storage: ['platform'],
  connection: ['entities', 'hub', 'storage', 'platform'],
  actions: ['connection', 'entities', 'hub', 'storage', 'platform'],
  features: ['runtime', 'ui', 'actions', 'connection', 'entities', 'hub', 'storage', 'platform'],
  runtime: ['features', 'actions', 'connection', 'entities', 'hub', 'storage', 'platform'],
  app: ['features'],
  android: ['platform'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [...new Set([directory, 'common', ...allowedDirectories])].map((name) => `./${name}`),
  message: `src/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
}));

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));
const publicModules = featureNames.flatMap((name) => [`./${name}/index.ts`, `./${name}/service.ts`]);
const featureZones = featureNames.map((name) => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`, ...publicModules],
  message: 'Import another feature through its index.ts or service.ts.',
}));

const DEVICE_PACKAGES = {
  group: [
    'expo',
    'expo-*',
    '!expo-router',
    '!expo-status-bar',
    '@react-native-community/*',
    'react-native-nfc-manager',
    'react-native-notify-kit',
    'react-native-webview',
    'react-native-zeroconf',
  ],
  message: 'Only src/android imports device APIs. Add a Platform interface.',
};
const UI_PACKAGES = {
  group: ['react', 'react-native', 'react-native-*', 'expo-*'],
  message: 'This code runs without UI.',
};
const NODE_MODULES = { group: ['node:*'], message: 'Hermes has no Node modules.' };

const MISSING_IN_HERMES = [
  ...['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...['crypto', 'Buffer', 'process', '__dirname', 'global', 'Worker', 'BroadcastChannel', 'FinalizationRegistry'],
].map((name) => ({ name, message: 'Hermes lacks this global.' }));
const INJECTED_GLOBALS = ['setTimeout', 'setInterval', 'fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
  name,
  message: 'Use the Platform: timers stop in the background, and tests replace the network.',
}));
const MISSING_PROPERTIES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes lacks this API.' }));

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo', '.cache', 'dev/public']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      'no-empty': 'error',
      // TypeScript checks these, and the plugin would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-module-boundary-types': ['error', { allowedNames: ['run'] }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src', from: ['./dev', './test', './bench'], message: 'The release works without these.' },
            { target: './src/app-root.tsx', from: './src/android', message: 'Only index.ts imports src/android.' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, NODE_MODULES] }],
      'no-restricted-globals': ['error', ...MISSING_IN_HERMES, ...INJECTED_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
    },
  },
  {
    files: ['src/{platform,common,entities,hub,storage,connection,actions}/**', 'src/features/*/service.ts'],
    ignores: [...TEST_FILES, 'src/platform/**/*views.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, UI_PACKAGES, NODE_MODULES] }] },
  },
  {
    files: ['src/android/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NODE_MODULES] }],
      'no-restricted-globals': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'waitUntil', 'screen.findBy*'] }],
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Without await, the test passes whatever the property does.',
        },
      ],
    },
  },
]);
