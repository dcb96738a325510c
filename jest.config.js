const androidPreset = require('jest-expo/android/jest-preset');

const ESM_PACKAGES = '@shopify|@noble|@scure|ofetch|destr|ufo|tinybase|d3-|internmap|fast-check|pure-rand';
const TEST_DIRECTORIES = '<rootDir>/{src,dev,test,plugins}';

const sharedOptions = {
  rootDir: __dirname,
  // These suites have their own commands and configurations.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(browser|android-build)/', '\\.hub\\.test\\.tsx?$'],
  modulePathIgnorePatterns: ['<rootDir>/(android|\\.cache|dev/dist)/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-cleanup.ts'],
};

/** `*.test.ts`: code without React, in plain Node. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: [`${TEST_DIRECTORIES}/**/*.test.ts`],
  transform: { '\\.(ts|m?js)$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
};

const babelTransform = androidPreset.transform['\\.[jt]sx?$'];

/** `*.test.tsx`: code that needs React Native. */
const screensProject = {
  ...sharedOptions,
  displayName: 'screens',
  preset: 'jest-expo/android',
  testEnvironment: '<rootDir>/test/support/screens-environment.js',
  testMatch: [`${TEST_DIRECTORIES}/**/*.test.tsx`],
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/setup-screens.js'],
};

module.exports = { projects: [logicProject, screensProject], testTimeout: 60_000 };
