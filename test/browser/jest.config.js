const {
  projects: [logicProject],
} = require('../../jest.config');

module.exports = {
  ...logicProject,
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  globalSetup: '<rootDir>/test/browser/global-setup.ts',
  globalTeardown: '<rootDir>/test/browser/global-teardown.ts',
  testTimeout: 180_000,
  // Each test file runs a Chromium with a software renderer.
  maxWorkers: 2,
};
