const { test } = require('../browser/fixtures');

async function openAccount(app, actor) {
  await app.openApp(actor);
  await app.pressControl('Account', 'tab');
}

async function captureLinkedScreen(app, linkName, screenName, closeName = 'Back') {
  await app.pressControl(linkName);
  await app.captureScreen(screenName);
  await app.pressControl(closeName);
}

test("the owner's account", async ({ app, server }) => {
  await openAccount(app, await server.signIn('karin'));
  await app.captureScreen('account-owner');
  await captureLinkedScreen(app, /karin@example.com/, 'account-profile');
  await captureLinkedScreen(app, 'Billing details', 'account-billing-details');
  await captureLinkedScreen(app, 'Language', 'account-language', 'Close');
  await captureLinkedScreen(app, 'Appearance', 'account-theme', 'Close');
  await captureLinkedScreen(app, 'Change email', 'account-email');
  await captureLinkedScreen(app, 'Change password', 'account-password');
  await app.scrollDown(2000);
  await app.captureScreen('account-owner-scrolled');
});

test('confirming an address, exporting and deleting', async ({ app, server }) => {
  await openAccount(app, await server.createOwner());
  await app.captureScreen('account-unconfirmed');
  await captureLinkedScreen(app, /^Confirm /, 'account-email-confirmation');
  await app.pressControl('Export your data');
  await app.captureScreen('account-export');
  await app.pressControl('Prepare my export');
  await app.expectText('Ready to download');
  await app.captureScreen('account-export-ready');
  await app.pressControl('Back');
  await app.pressControl('Delete account');
  await app.captureScreen('account-deletion');
  await app.pressControl('Continue');
  await app.captureScreen('account-deletion-confirmation');
});

test("the staff's accounts", async ({ app, server }) => {
  await openAccount(app, await server.signIn('mateo'));
  await app.captureScreen('account-crew');
  await openAccount(app, await server.signIn('ines'));
  await app.captureScreen('account-support');
});

test('the professionals', async ({ app, server }) => {
  await openAccount(app, await server.signIn('karin'));
  await app.pressControl('Our professionals');
  await app.captureScreen('professionals');
  await app.pressControl(/Mateo Ruiz/);
  await app.captureScreen('professional-detail');
  await app.scrollDown();
  await app.captureScreen('professional-reviews');
});
