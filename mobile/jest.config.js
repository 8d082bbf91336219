const { createProject } = require('./tests/support/jestProject');

module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject('ios', { testMatch: ['<rootDir>/tests/{unit,screens,device}/**/*.test.js'] }),
    createProject('android', { testMatch: ['<rootDir>/tests/device/**/*.test.js'] }),
  ],
};
