const { test } = require('../browser/fixtures');
const { PROPERTY_POSITION } = require('../support/serverClient');

async function findInspections(actor, status) {
  const { items } = await actor.get(`/visits?status=${status}&limit=100`);
  return items.filter(({ category }) => category === 'inspection');
}

test("an owner's home care", async ({ app, server }) => {
  const karin = await server.signIn('karin');
  await app.openApp(karin);
  await app.pressControl('Check my home');
  await app.captureScreen('care-home-check');
  await app.pressControl('Back');
  await app.captureScreen('care-home-section');
  await app.pressControl(/Villa Azahar Checked.*days left/);
  await app.captureScreen('care-overview');
  for (const [control, name] of [
    ['Inspection interval', 'interval'],
    ['Proof of visits', 'record'],
    ['Water allowance', 'allowance'],
  ]) {
    await app.pressControl(control);
    await app.captureScreen(`care-${name}`);
    await app.pressControl('Back');
  }
  await app.pressControl('Readings');
  await app.captureScreen('care-readings-meter');
  await app.pressControl('pH', 'radio');
  await app.captureScreen('care-readings-ph');
  await app.pressControl('Back');
  await app.pressControl('Stays');
  await app.captureScreen('care-stays');
  await app.pressControl('Add a stay');
  await app.pressControl('Save');
  await app.captureScreen('care-stay-form-errors');

  const visit = (await findInspections(karin, 'approved')).at(-1);
  await app.openApp(karin, `visits/${visit.id}`);
  await app.expectText('Visit report');
  await app.scrollDown(620);
  await app.captureScreen('care-visit-report');
  await app.scrollDown(700);
  await app.captureScreen('care-visit-checklist');
});

test('home care with nothing entered', async ({ app, server }) => {
  const owner = await server.createOwner();
  await server.createProperty(owner);
  await app.openApp(owner);
  await app.pressControl(/Casa Almendra Not checked yet$/);
  await app.captureScreen('care-overview-empty');
  await app.pressControl('Stays');
  await app.captureScreen('care-stays-empty');
  await app.pressControl('Back');
  await app.pressControl('Readings');
  await app.captureScreen('care-readings-empty');
});

test('a leak alert', async ({ app, page, server }) => {
  await app.openApp(await server.signIn('oliver'));
  await app.expectText('Possible leak');
  await app.captureScreen('care-home-leak');
  await page.getByText('Possible leak').click();
  await app.captureScreen('care-leak-owner');
  await app.openApp(await server.signIn('ines'));
  await app.pressControl(/leak.*El Olivar/i);
  await app.captureScreen('care-leak-support');
});

test("a crew's report", async ({ app, server }) => {
  const [karin, mateo, ines] = await Promise.all(['karin', 'mateo', 'ines'].map(server.signIn));
  const [property] = (await karin.get('/properties')).items;
  const order = { propertyId: property.id, confirmedTotalCents: 6500 };
  const request = await karin.post('/home-checks', order);
  const at = await server.advanceClock();
  const assignment = { crewId: mateo.user.id, scheduledAt: at };
  const visit = await ines.post(`/requests/${request.id}/visits`, assignment);
  await mateo.post(`/visits/${visit.id}/check-ins`, { ...PROPERTY_POSITION, at });
  await app.openApp(mateo, `visits/${visit.id}`);
  await app.pressControl('Checklist');
  await app.pressControl('Problem', 'radio');
  await app.captureScreen('care-checklist');
  await app.pressControl('Show the owner a photo');
  await app.pressControl('Add a photo');
  await app.pressControl('Take the photo');
  await app.fillField('What is wrong, and where?', 'The kitchen window does not close.');
  await app.captureScreen('care-finding-form');
  await app.pressControl('Tell the owner');
  await app.pressControl('Done');
  await app.scrollDown(250);
  await app.captureScreen('care-job-run');
  await app.pressControl('Water meter');
  await app.fillField('Reading in m³', '41,9');
  await app.pressControl('Save');
  await app.captureScreen('care-meter-lower');
});
