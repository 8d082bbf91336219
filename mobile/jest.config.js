const { createProject } = require('./tests/support/jestProject');

// Far from Spain, so that a date which passes through the phone's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 30_000,
  maxWorkers: '100%',
  projects: [
    createProject('ios', { testMatch: ['<rootDir>/tests/{unit,screens,device}/**/*.test.js'] }),
    createProject('android', { testMatch: ['<rootDir>/tests/device/**/*.test.js'] }),
  ],
};
