const { test } = require('../browser/fixtures');

async function openRequest(app, owner, isMatch) {
  const { items } = await owner.get('/requests?limit=100');
  const details = await Promise.all(items.map(({ id }) => owner.get(`/requests/${id}`)));
  await app.openApp(owner, `requests/${details.find(isMatch).id}`);
}

test('home and lists', async ({ app, server }) => {
  await app.openApp(await server.signIn('karin'));
  await app.expectText('Report a problem');
  await app.captureScreen('home');
  await app.scrollDown(900);
  await app.captureScreen('home-services');
  await app.pressControl('Requests', 'tab');
  await app.captureScreen('requests-list');
  await app.pressControl('Properties', 'tab');
  await app.captureScreen('properties-list');
});

test('a new owner', async ({ app, server }) => {
  await app.openApp(await server.createOwner());
  await app.expectText('Add your first property');
  await app.captureScreen('home-empty');
  await app.pressControl('Requests', 'tab');
  await app.captureScreen('requests-empty');
  await app.pressControl('Properties', 'tab');
  await app.captureScreen('properties-empty');
  await app.pressControl('Add a property');
  await app.fillField('Name', 'Casa Almendra');
  await app.fillField('Address', 'Calle Larga 3, 29650 Mijas');
  await app.captureScreen('property-form');
  await app.pressControl('I am at the property now');
  await app.pressControl('Add an appliance');
  await app.fillField('What is it?', 'Water heater');
  await app.captureScreen('property-form-appliance');
  await app.pressControl('Done');
  await app.captureScreen('property-form-location');
  await app.pressControl('Close');
  await app.captureScreen('property-form-discard');
});

test('the wizard', async ({ app, server }) => {
  await app.openApp(await server.signIn('karin'));
  await app.pressControl('Report a problem');
  await app.captureScreen('wizard-1-property');
  await app.pressControl('Villa Azahar', 'radio');
  await app.setFake('camera', { isPermitted: false });
  await app.pressControl('Camera');
  await app.captureScreen('permission-camera');
  await app.pressControl('Open settings');
  await app.setFake('camera', { isPermitted: true });
  await app.pressControl('Camera');
  await app.captureScreen('camera');
  await app.pressControl('Take the photo');
  await app.fillField('Description', 'The pool pump hums and the water has turned green');
  await app.captureScreen('wizard-2-problem');
  await app.pressControl('Continue');
  await app.expectText('Suggested from your description');
  await app.captureScreen('wizard-3-details');
  await app.pressControl('Emergency', 'radio');
  await app.scrollDown();
  await app.captureScreen('wizard-3-emergency');
  await app.pressControl('High', 'radio');
  await app.pressControl('Continue');
  await app.captureScreen('wizard-4-review');
  await app.pressControl('Any professional');
  await app.captureScreen('wizard-4-professional');
});

const REQUEST_STATES = {
  submitted: ({ status }) => status === 'submitted',
  quoted: ({ quote }) => quote?.status === 'sent',
  expired: ({ status, quote }) => status === 'quoted' && quote.status === 'expired',
  accepted: ({ status }) => status === 'accepted',
  scheduled: ({ visits }) => visits.at(-1)?.status === 'scheduled',
  'en-route': ({ visits }) => visits.at(-1)?.status === 'en_route',
  working: ({ status }) => status === 'in_progress',
  approval: ({ status }) => status === 'awaiting_approval',
  revision: ({ visits }) => visits.at(-1)?.status === 'revision_requested',
  completed: ({ status }) => status === 'completed',
  declined: ({ status }) => status === 'declined',
};

test('a request in each state', async ({ app, server }) => {
  const agent = await server.signIn('ines');
  const { items } = await agent.get('/requests?limit=100');
  const requests = await Promise.all(items.map(({ id }) => agent.get(`/requests/${id}`)));
  for (const [stateName, isInState] of Object.entries(REQUEST_STATES)) {
    const { id, ownerName } = requests.findLast(isInState);
    await app.openApp(await server.signIn(ownerName.split(' ')[0].toLowerCase()), `requests/${id}`);
    await app.expectText('History');
    await app.captureScreen(`request-${stateName}`);
  }
});

test('approval', async ({ app, server }) => {
  await openRequest(app, await server.signIn('karin'), REQUEST_STATES.approval);
  await app.pressControl('After');
  await app.captureScreen('photo-viewer');
  await app.pressControl('Close');
  await app.scrollDown();
  await app.captureScreen('request-approval-rating');
  await app.scrollDown(3000);
  await app.captureScreen('request-history');
  await app.pressControl('Ask for a revision');
  await app.captureScreen('request-revision-sheet');
});

test('a plan visit', async ({ app, server }) => {
  const owner = await server.signIn('karin');
  const { items } = await owner.get('/visits?limit=100');
  await app.openApp(owner, `visits/${items.findLast(({ planId }) => planId).id}`);
  await app.expectText('Part of your plan');
  await app.captureScreen('visit-plan');
});
