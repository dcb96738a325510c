const baseConfig = require('../../jest.config');

const EXTENSIONS = { logic: 'ts', screens: 'tsx' };

/** Keeps a project's transform options, and selects the tests that can run against a real hub. */
function selectHubTests(project) {
  const extension = EXTENSIONS[project.displayName];
  return {
    ...project,
    testMatch: [
      `<rootDir>/test/{contract,acceptance,real-hub}/**/*.test.${extension}`,
      `<rootDir>/{src,dev,test}/**/*.hub.test.${extension}`,
    ],
    testPathIgnorePatterns: ['/node_modules/'],
  };
}

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  projects: baseConfig.projects.map(selectHubTests),
  // A test may restart the hub.
  testTimeout: 120_000,
};
