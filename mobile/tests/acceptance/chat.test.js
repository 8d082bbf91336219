import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/interactions';
import { renderApp, restartApp, server } from '../support/renderApp';

const POLICY_FILE = {
  uri: `data:application/pdf;base64,${btoa('%PDF-1.7 policy')}`,
  name: 'Försäkring nº 2.v1.pdf',
  mime: 'application/pdf',
  size: 15,
};

async function createThread() {
  const [owner, agent] = [await server.createOwner(), await server.signIn('ines')];
  const { id } = await owner.post('/threads', { subject: 'Insurance papers' });
  await agent.post(`/threads/${id}/messages`, { text: 'How can we help?' });
  return { owner, agent, id, path: `/threads/${id}` };
}

function waitUntilConnected({ sockets }) {
  return waitFor(() => expect(sockets.at(-1)?.readyState).toBe(WebSocket.OPEN));
}

async function openThread() {
  await pressControl(/^Chats/, 'tab');
  await pressControl(/Insurance papers/);
  await screen.findByText('How can we help?');
}

describe('Notifications and tracking', () => {
  it('acceptance check 5: a quote of 2 x 4000 and 3500 reaches the owner as a push and 11500', async () => {
    const { owner, agent, request } = await server.createJob('submitted');
    const fakes = await renderApp(owner);
    const { pushService } = fakes;
    await waitUntilConnected(fakes);

    await agent.post(`/requests/${request.id}/quotes`, { lines: [{ code: 'POOL-PUMP', qty: 2 }] });

    const push = { title: 'Your quote is ready: €115.00', resourceId: request.id };
    await waitFor(() => expect(pushService.notifications).toMatchObject([push]));
    expect(await server.anonymous.get('/dev/pushes')).toContainEqual(
      expect.objectContaining({ ...push, userId: owner.user.id }),
    );
    pushService.pressNotification(pushService.notifications[0]);
    expect(await screen.findByRole('button', { name: /^Accept.*€115\.00/ })).toBeOnTheScreen();
    expect(screen.getByText('2 × €40.00')).toBeOnTheScreen();
    expect(screen.getByText('€35.00')).toBeOnTheScreen();
  });

  it("moves the crew on the owner's request without a refresh", async () => {
    const { owner, crew, request, visit } = await server.createJob('started', {
      crew: await server.createCrew(),
    });
    const fakes = await renderApp(owner);
    fakes.pushService.pressNotification({ resource: 'requests', resourceId: request.id });
    await screen.findByText("Waiting for the crew's position");
    await waitUntilConnected(fakes);

    await crew.put(`/visits/${visit.id}/position`, { lat: 36.5993, lng: -4.6373 });

    expect(await screen.findByText('400 m from the property')).toBeOnTheScreen();
  });
});

describe('Chat', () => {
  it('acceptance check 11: a closed thread is reopened and shows a sent file', async () => {
    const { owner, agent, path } = await createThread();
    await agent.post(`${path}/close`);
    const fakes = await renderApp(owner);
    fakes.documents.selection = POLICY_FILE;
    await openThread();

    await pressControl('Reopen');
    await pressControl('Add a photo or file');
    await pressControl(/Choose a file/);

    await screen.findByText(/· Sent$/);
    expect(screen.getByText(POLICY_FILE.name)).toBeOnTheScreen();
    expect(await agent.get(path)).toMatchObject({
      status: 'open',
      lastMessage: { fileName: POLICY_FILE.name },
    });
  });

  it('shows an answer and a read receipt without a refresh', async () => {
    const { owner, agent, path } = await createThread();
    await owner.post(`${path}/messages`, { text: 'Is the policy enough?' });
    await renderApp(owner);
    await openThread();

    await agent.put(`${path}/read-marker`, { sequence: 2 });
    await agent.post(`${path}/messages`, { text: 'Yes, it is' });

    expect(await screen.findByText('Yes, it is')).toBeOnTheScreen();
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  it('sends a message written offline once, after a restart, and fetches what it missed', async () => {
    const { owner, agent, id, path } = await createThread();
    const fakes = await renderApp(owner);
    await openThread();
    await waitFor(() =>
      expect([...fakes.storage.entries.values()].join()).toContain(`["messages","${id}"]`),
    );
    fakes.network.setConnected(false);
    await fillField('Message', 'Written in the pump room');
    await pressControl('Send');
    await screen.findByText('Waiting to send');
    await agent.post(`${path}/messages`, { text: 'Sent meanwhile' });
    await restartApp(fakes);
    await openThread();

    fakes.network.setConnected(true);

    await screen.findByText(/· Sent$/);
    expect(screen.getByText('Sent meanwhile')).toBeOnTheScreen();
    expect(screen.getAllByText('Written in the pump room')).toHaveLength(1);
    expect((await agent.get(path)).lastSequence).toBe(3);
  });

  it('opens the thread of the notification that launched the app', async () => {
    const { owner, id } = await createThread();
    const fakes = await renderApp(owner);
    screen.unmount();
    fakes.pushService.pressNotification({ resource: 'threads', resourceId: id });

    await renderApp(null, fakes);

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });
});
