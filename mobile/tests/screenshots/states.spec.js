const { test } = require('../browser/fixtures');

// Every screen gets these states from the same components. These are each role's first screen.
const FIRST_SCREENS = {
  home: ['karin', '/home'],
  jobs: ['mateo', '/visits'],
  queue: ['ines', '/staff-queue'],
};

for (const [screenName, [firstName, apiPath]] of Object.entries(FIRST_SCREENS)) {
  test(`the states of ${screenName}`, async ({ app, server, page, context }) => {
    const user = await server.signIn(firstName);
    const isScreenCall = (url) => url.origin === server.apiUrl && url.pathname === apiPath;
    await page.route(isScreenCall, () => {});
    await app.openApp(user);
    await page.getByLabel('Loading').first().waitFor();
    await app.captureScreen(`state-${screenName}-loading`, { isLoading: true });

    const json = { code: 'unavailable', detail: 'the database is unavailable' };
    await page.route(isScreenCall, (route) => route.fulfill({ status: 503, json }));
    await app.openApp(user);
    await app.expectText('That did not load');
    await app.captureScreen(`state-${screenName}-error`);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await app.pressControl('Retry');
    await page.waitForLoadState('networkidle');
    await app.waitUntilSettled();
    await context.setOffline(true);
    await app.expectText('No connection');
    await app.captureScreen(`state-${screenName}-offline`);
  });
}

test('a request that waits, and is then refused', async ({ app, server, context }) => {
  const owner = await server.createOwner();
  const property = await server.createProperty(owner);
  await app.openApp(owner);
  await app.pressControl('Report a problem');
  await app.pressControl('Library');
  await context.setOffline(true);
  await app.fillField('Description', 'The pool pump hums and the water has turned green');
  await app.pressControl('Continue');
  await app.expectText('We have no suggestion');
  await app.pressControl('Continue');
  await app.pressControl('Send request');
  await app.expectText('Saved on your phone');
  await app.captureScreen('request-queued');
  await owner.delete(`/properties/${property.id}`);
  await context.setOffline(false);
  await app.expectText('We could not take this request');
  await app.captureScreen('request-refused');
});
