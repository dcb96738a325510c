module.exports = {
  rootDir: __dirname,
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
  globalSetup: '<rootDir>/global-setup.ts',
  globalTeardown: '<rootDir>/global-teardown.ts',
  // Test files share one prebuild per variant, so they run in sequence.
  maxWorkers: 1,
  testTimeout: 600_000,
};
