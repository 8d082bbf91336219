const { test } = require('../browser/fixtures');

test('properties', async ({ app, server }) => {
  await app.openApp(await server.signIn('karin'));
  await app.pressControl('Properties', 'tab');
  await app.captureScreen('properties-list');
});
