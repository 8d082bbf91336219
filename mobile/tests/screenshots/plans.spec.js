const { test } = require('../browser/fixtures');

async function openAccountRow(app, actor, name) {
  await app.openApp(actor);
  await app.pressControl('Account', 'tab');
  await app.pressControl(name);
}

test('plans', async ({ app, server }) => {
  await openAccountRow(app, await server.signIn('karin'), 'Maintenance plans');
  await app.captureScreen('plans-list');
  await app.pressControl(/Pool care.*Every week/);
  await app.captureScreen('plans-detail');
  await app.scrollDown(1200);
  await app.captureScreen('plans-detail-history');
  await app.pressControl('Pause plan');
  await app.captureScreen('plans-pause');
});

test('first plan and key-holding', async ({ app, server }) => {
  const owner = await server.createOwner();
  await server.createProperty(owner);
  await openAccountRow(app, owner, 'Maintenance plans');
  await app.captureScreen('plans-empty');
  await app.pressControl('New plan');
  await app.captureScreen('plans-form');
  await app.scrollDown(1200);
  await app.captureScreen('plans-form-price');

  await openAccountRow(app, owner, 'Key-holding');
  await app.captureScreen('keys-empty');
  await app.pressControl('Sign up for key-holding');
  await app.captureScreen('keys-form');
  await app.pressControl('a year');
  await app.expectText('We are waiting for your keys');
  await app.captureScreen('keys-pending');
});

test("an owner's codes and keys", async ({ app, server }) => {
  await openAccountRow(app, await server.signIn('karin'), 'Key-holding');
  await app.captureScreen('keys-list');
  await app.pressControl(/Villa Azahar.*3 keys/);
  await app.captureScreen('keys-detail');
  await app.pressControl('Codes and keys');
  await app.captureScreen('keys-access');
  await app.pressControl('Edit codes');
  await app.captureScreen('keys-notes-form');
});

test("support's keys", async ({ app, server }) => {
  await app.openApp(await server.signIn('ines'));
  await app.pressControl('Manage', 'tab');
  await app.pressControl('Who has which keys');
  await app.captureScreen('keys-staff-list');
  await app.pressControl(/Casa Lucía.*Awaiting keys/);
  await app.pressControl('Confirm receipt');
  await app.captureScreen('keys-staff-receipt');
  await app.pressControl('Activate and invoice');
  await app.expectText('The keys are in the office');
  await app.captureScreen('keys-staff-detail');
  await app.pressControl('Hand to a crew member');
  await app.pressControl('Mateo Ruiz', 'radio');
  await app.captureScreen('keys-staff-sign-out');
});

test("the crew's codes and keys", async ({ app, server }) => {
  const owner = await server.signIn('karin');
  const [property] = (await owner.get('/properties')).items;
  const { crew, visit } = await server.createJob('scheduled', { owner, property });
  await app.openApp(crew, `visits/${visit.id}`);
  await app.pressControl('Show');
  await app.captureScreen('keys-getting-in');
  await app.pressControl('Sign out K-');
  await app.expectText('Sign in K-');
  await openAccountRow(app, crew, 'Keys you carry');
  await app.captureScreen('keys-carried');
});
