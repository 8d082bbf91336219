const { test } = require('../browser/fixtures');

const VALID_FILE = [
  'Código;Concepto;Categoría;Precio;Proveedor',
  'PLU-HOUR;Plumber, per hour;Fontanería;42,00 €;',
  'POOL-SAND;Filter glass change;Piscina;135,00 €;Astral',
  'POOL-LIGHT;Pool light replacement;Piscina;89,50 €;Astral',
  'GAR-HOUR;Gardener, per hour;Jardín;25,00 €;',
].join('\n');
const INVALID_FILE = 'code,label,category,price\nP1,Pump,pool,1.234\nP2,Roof,roofing,90';

async function openManageLink(app, server, linkName) {
  await app.openApp(await server.signIn('ines'));
  await app.pressControl('Manage', 'tab');
  if (linkName) await app.pressControl(linkName);
}

async function chooseFile(app, page, buttonName, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.pressControl(buttonName);
  const file = { name: 'tarifas-2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooserPromise).setFiles(file);
}

test('manage, settings and change log', async ({ app, server }) => {
  await openManageLink(app, server);
  await app.expectText('Your settings are complete');
  await app.captureScreen('manage');
  await app.pressControl('Change log');
  await app.captureScreen('manage-change-log');
  await app.pressControl('Back');
  await app.pressControl('Tax, bank and service area');
  await app.captureScreen('manage-settings');
  await app.fillField('SEPA creditor identifier', 'ES00000B12345674');
  await app.pressControl('Save');
  await app.expectText('This identifier is not valid');
  await app.scrollDown();
  await app.captureScreen('manage-settings-error');
});

test('a business that is not set up yet', async ({ app, server, page }) => {
  const missingFields = ['companyName', 'taxId', 'calloutCents', 'iban', 'creditorId'];
  const emptyValues = Object.fromEntries(missingFields.map((name) => [name, null]));
  const emptyPage = { items: [], nextCursor: null };
  const overrideResponse = (url, values) =>
    page.route(url, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...values } });
    });
  await overrideResponse(/\/operator-settings$/, { ...emptyValues, missingFields });
  await overrideResponse(/\/(price-items|audit-entries)(\?|$)/, emptyPage);
  await openManageLink(app, server);
  await app.expectText('Set up your business');
  await app.captureScreen('manage-incomplete');
  await app.pressControl('Items, plans and call-out');
  await app.captureScreen('prices-empty');
  await app.pressControl('Add an item');
  await app.pressControl('Save');
  await app.captureScreen('prices-item-errors');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.pressControl('Change log');
  await app.captureScreen('manage-change-log-empty');
});

test('team', async ({ app, server }) => {
  await openManageLink(app, server, 'Crew and support');
  await app.captureScreen('team-list');
  await app.pressControl('Invite someone');
  await app.captureScreen('team-invitation');
  await app.pressControl('Back');
  await app.pressControl('Lucía Herrera');
  await app.captureScreen('team-member-invited');
  await app.pressControl('Back');
  await app.pressControl('Mateo Ruiz');
  await app.captureScreen('team-member');
  await app.pressControl('Edit profile');
  await app.captureScreen('team-member-form');
  await app.pressControl('Back');
  await app.pressControl(/^Deactivate$/);
  await app.captureScreen('team-deactivation');
});

test('price list', async ({ app, server, page }) => {
  await openManageLink(app, server, 'Items, plans and call-out');
  await app.captureScreen('prices-list');
  await app.fillField('Search the price list', 'roof');
  await app.expectText('No item matches');
  await app.captureScreen('prices-no-match');
  await app.pressControl('Fixed prices');
  await app.captureScreen('prices-fixed');
  await app.pressControl('Added to every visit');
  await app.captureScreen('prices-callout');
  await app.pressControl('Back');
  await app.pressControl('Pool plan');
  await app.captureScreen('prices-item-form');
  await app.fillField('Price, VAT included', '30,0');
  await app.pressControl('Save');
  await app.expectText('Per visit, plus call-out');
  await app.pressControl('Back');
  await app.pressControl('Import CSV');
  await app.captureScreen('prices-import');
  await chooseFile(app, page, 'Choose a file', INVALID_FILE);
  await app.expectText('The file needs a fix');
  await app.captureScreen('prices-import-problems');
  await chooseFile(app, page, 'Choose another file', VALID_FILE);
  await app.expectText('Check the changes');
  await app.captureScreen('prices-import-preview');
});
