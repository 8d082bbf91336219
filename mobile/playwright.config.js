const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

module.exports = defineConfig({
  globalSetup: './tests/browser/exportPreview.js',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath, args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'browser', testMatch: 'tests/browser/*.spec.js' },
    { name: 'screenshots', testMatch: 'tests/screenshots/*.spec.js' },
  ],
});
