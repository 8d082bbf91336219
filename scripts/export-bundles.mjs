// Exports the production iOS and Android bundles, and checks their size and their sources.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /^\/mobile\/(dev|tests)\//;
// The Linux build of the Hermes compiler is x86-64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const { flag, extension, formatName } = hasHermesCompiler
  ? { flag: '', extension: '.hbc', formatName: 'Hermes bytecode' }
  : { flag: '--no-bytecode', extension: '.js', formatName: 'JavaScript' };

execSync(`npx expo export --platform ios --platform android --source-maps ${flag}`, {
  cwd: 'mobile',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(extension)),
  );
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/mobile/App.js'))
    throw new Error(`${bundlePath}.map lacks /mobile/App.js`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`platform=${platform} bundles ${devSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`platform=${platform} has size=${size}, over ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB of ${formatName}, with nothing from dev/`,
  );
}
