const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/** Starts the dev server on a seeded database of its own, which it drops when it stops. */
async function startDevServer() {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'jacaranda-'));
  const python = execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: BACKEND_DIRECTORY,
    encoding: 'utf8',
  }).trim();
  const child = spawn(python, ['-m', 'dev.disposable_server'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: port, DATA_DIRECTORY: dataDirectory },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stderr.on('data', (chunk) => {
    log += chunk;
  });

  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null)
      throw new Error(`the dev server exited with code=${child.exitCode}:\n${log}`);
    await sleep(POLL_INTERVAL_MS);
  }

  async function stopServer() {
    child.kill('SIGINT');
    await exit;
    rmSync(dataDirectory, { recursive: true });
    if (log.includes('Exception in ASGI application')) console.error(log);
  }
  return { port, apiUrl, stopServer };
}

module.exports = { startDevServer };
