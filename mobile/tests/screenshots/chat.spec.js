const { test } = require('../browser/fixtures');

test('chats', async ({ app, server, context }) => {
  await app.openApp(await server.signIn('karin'));
  await app.pressControl('Chats', 'tab');
  await app.captureScreen('chat-list');
  await app.pressControl('Hot water runs out');
  await app.expectText('About 15 minutes');
  await app.captureScreen('chat-thread');
  await app.pressControl('Add a photo or file');
  await app.captureScreen('chat-attach');
  await context.setOffline(true);
  await app.pressControl('Choose photos');
  await app.fillField('Message', 'The gate code has changed, it is in the access notes.');
  await app.pressControl(/^Send$/);
  await app.expectText('Waiting to send');
  await app.captureScreen('chat-waiting');
  await context.setOffline(false);
  await app.pressControl('Back');
  await app.pressControl('Closed', 'radio');
  await app.pressControl('Insurance papers');
  await app.captureScreen('chat-closed');
});

test('first chat', async ({ app, server }) => {
  await app.openApp(await server.createOwner());
  await app.pressControl('Chats', 'tab');
  await app.captureScreen('chat-list-empty');
  await app.pressControl('Message support');
  await app.fillField('Subject', 'Spare keys');
  await app.captureScreen('chat-new');
  await app.pressControl('Start the chat');
  await app.expectText('Write the first one');
  await app.captureScreen('chat-thread-empty');
});

test('notifications', async ({ app, server }) => {
  await app.openApp(await server.signIn('karin'));
  await app.pressControl('Notifications');
  await app.captureScreen('notifications');
  await app.pressControl('Notification settings');
  await app.captureScreen('notification-settings');
});

test('tracking', async ({ app, server }) => {
  const { owner, crew, request, visit } = await server.createJob('scheduled');
  await app.openApp(crew, `visits/${visit.id}`);
  await app.pressControl('On my way');
  await app.expectText('The owner will see where you are');
  await app.captureScreen('tracking-consent', { isLoading: true });
  await app.pressControl('Share during jobs');
  await app.expectText('Sharing your position');
  await app.captureScreen('tracking-crew');
  await app.openApp(owner, `requests/${request.id}`);
  await app.expectText("Waiting for the crew's position");
  await crew.put(`/visits/${visit.id}/position`, { lat: 36.593, lng: -4.633 });
  await app.expectText('Live');
  await app.captureScreen('tracking-owner');
});
