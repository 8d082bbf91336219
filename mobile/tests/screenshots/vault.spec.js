const path = require('node:path');

const { expect, test } = require('../browser/fixtures');

async function openSeededVault({ app, server }) {
  const owner = await server.signIn('karin');
  const { items } = await owner.get('/properties');
  await app.openApp(owner, `properties/${items[0].id}`);
}

test('the vault', async ({ app, server }) => {
  await openSeededVault({ app, server });
  await app.expectText('Home insurance policy');
  await app.captureScreen('vault-timeline');
  await app.pressControl(/Cloudy pool water/);
  await app.captureScreen('vault-visit-entry');
  await app.pressControl('Close');
  await app.captureScreen('vault-timeline-scrolled');
  await app.pressControl(/Home insurance policy/);
  await app.captureScreen('vault-document');
  await app.pressControl('Rename');
  await app.captureScreen('vault-document-rename');
  await app.pressControl('Close');
  await app.pressControl(/Damp patch/);
  await app.captureScreen('vault-manual-entry');
  await app.pressControl('Close');
  await app.pressControl('Details', 'radio');
  await app.captureScreen('vault-details');
});

test('the logbook', async ({ app, server }) => {
  await openSeededVault({ app, server });
  await app.pressControl('Logbook', 'radio');
  await app.captureScreen('vault-logbook');
  await app.pressControl('Green', 'checkbox');
  await app.pressControl('All dates');
  await app.pressControl(/^From:/);
  await app.fillField('YYYY-MM-DD', '2026-01-01');
  await app.captureScreen('vault-logbook-dates');
  await app.pressControl('Show entries');
  await app.captureScreen('vault-logbook-filtered');
  await app.fillField('Search the logbook', 'chimney');
  await app.expectText('Nothing matches');
  await app.captureScreen('vault-logbook-no-match');
});

test('the printed logbook', async ({ app, server, page }, testInfo) => {
  await openSeededVault({ app, server });
  await app.pressControl('Logbook', 'radio');
  const [printout] = await Promise.all([
    page.waitForEvent('popup'),
    app.pressControl('PDF export'),
  ]);
  await expect(printout.getByText('Válvula del baño replaced')).toBeVisible();
  await printout.pdf({
    path: path.join(testInfo.config.rootDir, '../screenshots/logbook.pdf'),
    preferCSSPageSize: true,
  });
});

test('adding to an empty vault', async ({ app, server, page }) => {
  const owner = await server.createOwner();
  await app.openApp(owner, `properties/${(await server.createProperty(owner)).id}`);
  await app.expectText('Nothing here yet');
  await app.captureScreen('vault-empty');
  await app.pressControl('Add to vault');
  await app.captureScreen('vault-add');
  await app.pressControl('Write a logbook entry');
  await app.captureScreen('vault-entry-form');
  await app.pressControl('Close');
  await app.pressControl('Cover photo');
  await app.pressControl('Add to vault');
  await app.pressControl('Choose a photo');
  await app.fillField('Title', 'Pool before the summer');
  await app.captureScreen('vault-document-upload');
  await page.context().setOffline(true);
  await app.pressControl('Save');
  await app.expectText('Waiting to send');
  await app.captureScreen('vault-upload-waiting');
});
