const { expect, test } = require('./fixtures');
const { PASSWORD } = require('../support/serverClient');

const DESCRIPTION = 'The pool pump hums and the water has turned green';
const OWNER_EMAIL = 'astrid@example.com';

async function signInWithPassword(app, email) {
  await app.openApp();
  await app.pressControl('Sign in');
  await app.fillField('Email', email);
  await app.fillField('Password', PASSWORD);
  await app.pressControl('Sign in');
}

async function signInAsSupport(app) {
  await app.openApp();
  await app.pressControl('Sign in');
  await app.pressControl('Test logins');
  await app.pressControl('Inés Navarro');
}

test('the main job runs from sign-up to the invoice, in all three roles', async ({
  app,
  page,
  server,
}) => {
  const { user: crew } = await server.createCrew();

  await test.step('the owner signs up and reports a problem', async () => {
    await app.openApp();
    await app.pressControl('Create account');
    await app.fillField('Full name', 'Astrid Berg');
    await app.fillField('Email', OWNER_EMAIL);
    await app.fillField('Password', PASSWORD);
    await app.pressControl('Create account');
    await app.pressControl('Add a property');
    await app.fillField('Name', 'Casa Almendra');
    await app.fillField('Address', 'Calle Larga 3, Mijas');
    await app.fillField('Coordinates or map link', '36.5957, -4.6373');
    await app.pressControl('Save property');
    await app.pressControl('Report a problem');
    await app.pressControl('Camera');
    await app.pressControl('Take the photo');
    await app.fillField('Description', DESCRIPTION);
    await app.pressControl('Continue');
    await app.expectText('Suggested from your description');
    await app.pressControl('Continue');
    await app.pressControl('Send request');
    await app.expectText('We have your request');
  });

  await test.step('support sends a quote', async () => {
    await signInAsSupport(app);
    await app.pressControl(/^Quote/, 'radio');
    await app.pressControl(DESCRIPTION);
    await app.pressControl('Pump repair');
    await app.pressControl(/^More:/);
    await app.pressControl('Send quote');
    await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
  });

  await test.step('the owner accepts it', async () => {
    await signInWithPassword(app, OWNER_EMAIL);
    await app.pressControl('Quote ready');
    await app.pressControl('Accept, €115.00 to pay');
    await app.expectText('We are booking your visit');
  });

  await test.step('support books a crew', async () => {
    await signInAsSupport(app);
    await app.pressControl(/^Schedule/, 'radio');
    await app.pressControl(DESCRIPTION);
    await app.pressControl(crew.name, 'radio');
    await app.pressControl(/^Book/);
    await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
  });

  await test.step('the crew does the work', async () => {
    await signInWithPassword(app, crew.email);
    await app.pressControl(DESCRIPTION);
    await app.pressControl('On my way');
    await app.pressControl('Share during jobs');
    await app.expectText('On your way');
    await app.pressControl('Check in');
    await app.pressControl('Start with a photo');
    await app.pressControl('Take the photo');
    await app.pressControl('Finish with a photo');
    const finishResponse = page.waitForResponse((response) =>
      /"finish"/.test(response.request().postData()),
    );
    await app.pressControl('Take the photo');
    await finishResponse;
  });

  await test.step('the owner approves it', async () => {
    await signInWithPassword(app, OWNER_EMAIL);
    await app.pressControl('Work to approve');
    await app.pressControl('Approve and pay €115.00');
  });

  await expect(page.getByRole('button', { name: /Invoice S\d{4}-\d{5}/ })).toContainText('€115.00');
});
