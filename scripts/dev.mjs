// Starts the dev server, waits until it is ready, then starts Expo in this terminal.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const API_PORT = process.env.PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const POLL_INTERVAL_MS = 300;

const children = [];

/** When either process ends, so does the other. */
function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('error', (error) => {
    console.error(`Cannot run ${command}: ${error.message}. The README lists the prerequisites.`);
    process.exit(1);
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

process.on('exit', () => children.forEach((child) => child.kill()));
process.on('SIGTERM', () => process.exit());

startProcess('poetry', ['run', 'python', '-m', 'dev', ...process.argv.slice(2)], {
  cwd: 'backend',
  env: { ...process.env, PORT: API_PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
});
while (!(await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null))?.ok) {
  await sleep(POLL_INTERVAL_MS);
}

console.log(`
Jacaranda's server is ready on port ${API_PORT}.

  Phone    Join this computer's network, and scan the QR code below with Expo Go.
  Browser  http://localhost:${EXPO_PORT}
  Sign in  Choose "Test logins" on the sign-in screen, or create an account.
  Email    Codes appear in this terminal.
`);
startProcess('expo', ['start', 'dev', '--port', EXPO_PORT], {
  cwd: 'mobile',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
  stdio: 'inherit',
});
