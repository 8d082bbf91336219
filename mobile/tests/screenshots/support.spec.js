const { test } = require('../browser/fixtures');
const { PROPERTY_POSITION } = require('../support/serverClient');

async function openAsSupport({ app, server }, linkPath) {
  await app.openApp(await server.signIn('ines'), linkPath);
}

async function findRequestPath(server, query) {
  const { requests } = await (await server.signIn('ines')).get(`/search?query=${query}`);
  return `requests/${requests[0].id}`;
}

test('queue and quote', async ({ app, server }) => {
  await openAsSupport({ app, server });
  await app.captureScreen('support-queue');
  await app.pressControl(/^Payments/, 'radio');
  await app.captureScreen('support-queue-payments');
  await app.pressControl(/^Quote/, 'radio');
  await app.pressControl('Water all over the bathroom');
  await app.pressControl('PLU-HOUR');
  await app.pressControl(/^More:/);
  await app.captureScreen('support-quote-editor');
  await app.pressControl('Water all over the bathroom');
  await app.captureScreen('support-request-submitted');
  await app.pressControl('Correct category or urgency');
  await app.captureScreen('support-triage');
});

test('empty queue of a new operator', async ({ app, server, page }) => {
  const missingSettings = ['taxId', 'calloutCents', 'iban'];
  const json = { items: [], nextCursor: null, counts: [], totalCount: 0, missingSettings };
  await page.route(/\/staff-queue/, (route) => route.fulfill({ json }));
  await openAsSupport({ app, server });
  await app.captureScreen('support-queue-empty');
});

test('assignment and check-in review', async ({ app, server }) => {
  await openAsSupport({ app, server });
  await app.pressControl(/^Schedule/, 'radio');
  await app.captureScreen('support-queue-schedule');
  await app.pressControl('The kitchen shutter sags');
  await app.captureScreen('support-assignment');
  await app.scrollDown();
  await app.captureScreen('support-assignment-crews');
  await app.pressControl('Change the time');
  await app.captureScreen('support-assignment-time');

  await openAsSupport({ app, server });
  await app.pressControl(/^Review/, 'radio');
  await app.pressControl(/Check-in \d+ m away/);
  await app.captureScreen('support-check-in-review');
});

test('request with a visit', async ({ app, server }) => {
  await openAsSupport({ app, server }, await findRequestPath(server, 'kitchen shutter sags'));
  await app.captureScreen('support-request-revision');
  await app.scrollDown();
  await app.captureScreen('support-request-visit');
});

test('schedule', async ({ app, server }) => {
  await openAsSupport({ app, server });
  await app.pressControl('Schedule', 'tab');
  await app.captureScreen('support-schedule-day');
  await app.pressControl('Week', 'radio');
  await app.captureScreen('support-schedule-week');
  await app.pressControl('Day', 'radio');
  await app.pressControl('Options for Mateo Ruiz');
  await app.captureScreen('support-schedule-options');
  await app.pressControl('Move the whole day');
  await app.pressControl('Carmen Ortega', 'radio');
  await app.captureScreen('support-move-day');
  await app.pressControl('Close');
  await app.pressControl('Sand is coming back');
  await app.captureScreen('support-visit');
  await app.pressControl('Back');
  await app.pressControl('Options for Carmen Ortega');
  await app.pressControl('Days off');
  await app.captureScreen('support-days-off');
  await app.pressControl('Add days off');
  await app.captureScreen('support-days-off-add');
});

test('search and owner', async ({ app, server }) => {
  await openAsSupport({ app, server });
  await app.pressControl(/^Search$/);
  await app.captureScreen('support-search-empty');
  await app.fillField('Name, address or invoice', 'oliv');
  await app.expectText('Oliver Bennett');
  await app.captureScreen('support-search');
  await app.pressControl('oliver@example.com');
  await app.captureScreen('support-owner');
  await app.scrollDown();
  await app.captureScreen('support-owner-records');
});

test('adopting a position and closing a request', async ({ app, server }) => {
  const owner = await server.createOwner();
  const property = await server.createProperty(owner, { lat: null, lng: null });
  const description = 'The pool pump hums and loses pressure';
  const job = await server.createJob('finished', { owner, property, description });
  const { agent, crew, request } = job;
  await openAsSupport({ app, server }, `visits/${job.visit.id}`);
  await app.pressControl('The property has no location');
  await app.captureScreen('support-check-in-adoption');

  const revision = { reason: 'It still hums' };
  await owner.post(`/visits/${job.visit.id}/request-revision`, revision);
  const at = await server.advanceClock();
  const assignment = { crewId: crew.user.id, scheduledAt: at };
  const { id } = await agent.post(`/visits/${job.visit.id}/follow-up`, assignment);
  await crew.post(`/visits/${id}/check-ins`, { ...PROPERTY_POSITION, at });
  for (const type of ['start', 'finish']) {
    await crew.post(`/visits/${id}/events`, { type, at, photoKey: await crew.uploadPhoto() });
  }
  await owner.post(`/visits/${id}/request-revision`, revision);
  await openAsSupport({ app, server }, `requests/${request.id}`);
  await app.pressControl('Close the request instead');
  await app.captureScreen('support-close-request');
});
