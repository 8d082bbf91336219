const { execSync } = require('node:child_process');
const path = require('node:path');

const DEV_DIRECTORY = path.join(__dirname, '../../dev');

/** Builds the browser preview into dev/dist. */
module.exports = () => {
  execSync('npx expo export --platform web --no-minify', {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
};
