const { once } = require('node:events');
const { existsSync, readFileSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const { test: baseTest, expect } = require('@playwright/test');

const { createAppDriver } = require('./appDriver');
const { startDevServer } = require('../support/devServer');
const { createServerClient } = require('../support/serverClient');

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

function servePreviewFile(request, response) {
  const { pathname } = new URL(request.url, 'http://localhost');
  const filePath = path.join(PREVIEW_DIRECTORY, pathname);
  const isAsset = path.extname(pathname) && existsSync(filePath);
  response.end(readFileSync(isAsset ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html')));
}

async function provideServer({ browserName: _ }, provideValue) {
  const { apiUrl, port, stopServer } = await startDevServer();
  const preview = createServer(servePreviewFile).listen(0, '127.0.0.1');
  await once(preview, 'listening');
  const previewUrl = `http://127.0.0.1:${preview.address().port}`;
  await provideValue({ ...createServerClient(apiUrl), port, previewUrl });
  preview.close();
  await stopServer();
}

async function provideApp({ page, server }, provideValue) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  await provideValue(createAppDriver(page, server));
  expect(errors).toEqual([]);
}

const test = baseTest.extend({
  server: [provideServer, { scope: 'worker', timeout: 180_000 }],
  app: provideApp,
});

module.exports = { test, expect };
