const { createProject } = require('./tests/support/jestProject');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  globalSetup: './tests/support/startWorkerServers.js',
  globalTeardown: './tests/support/stopWorkerServers.js',
  projects: ['ios', 'android'].map((platform) =>
    createProject(platform, { testMatch: ['<rootDir>/tests/acceptance/**/*.test.js'] }),
  ),
};
