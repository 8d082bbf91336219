import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWith } from '../../dev/fakes/api';
import * as messageListModule from '../../src/components/chat/MessageList';
import { ChatsScreen } from '../../src/screens/shared/ChatsScreen';
import { NotificationSettingsScreen } from '../../src/screens/shared/NotificationSettingsScreen';
import { NotificationsScreen } from '../../src/screens/shared/NotificationsScreen';
import { OutboxScreen } from '../../src/screens/shared/OutboxScreen';
import { ThreadScreen } from '../../src/screens/shared/ThreadScreen';
import { fillField, pressControl } from '../support/interactions';
import { buildPage, buildRecord } from '../support/records';
import { renderLiveScreen } from '../support/renderLiveScreen';
import { renderScreen } from '../support/renderScreen';

const threadId = randomUUID();
const senderId = randomUUID();

function buildMessage(sequence, overrides) {
  const fields = { threadId, sequence, senderId, senderName: 'Inés', senderRole: 'support' };
  return buildRecord('MessageResponse', { ...fields, text: `Text ${sequence}`, ...overrides });
}

/** The fake API serves `messages`, oldest first, which a test can extend. */
async function renderThread({ messages = [buildMessage(1)], responses, phone } = {}) {
  function listMessages({ params: { after, limit } }) {
    const items =
      after === undefined ? messages.slice(-limit) : messages.slice(after, after + limit);
    return { items, nextCursor: null };
  }
  const rendering = await renderLiveScreen(ThreadScreen, {
    phone,
    params: { threadId },
    responses: {
      get_thread: buildRecord('ThreadResponse', { id: threadId }),
      list_messages: listMessages,
      mark_thread_read: null,
      ...responses,
    },
  });
  await screen.findByText(messages.at(-1).text);
  return { ...rendering, messages };
}

function listShownTexts() {
  return screen.getAllByText(/^Text \d+$/).map(({ props }) => props.children);
}

describe('Thread', () => {
  it('shows a repeated frame once and fetches the gap before an early one', async () => {
    const { socketServer, messages } = await renderThread();
    messages.push(buildMessage(2), buildMessage(3), buildMessage(4));

    for (const index of [1, 1, 3]) socketServer.emitFrame({ type: 'message', ...messages[index] });

    await screen.findByText('Text 4');
    expect(listShownTexts()).toEqual(['Text 4', 'Text 3', 'Text 2', 'Text 1']);
  });

  it('fetches only what it missed after the server restarts', async () => {
    const { api, socketServer, messages } = await renderThread();
    const callCount = api.listCalls('list_messages').length;
    socketServer.closeConnections();

    messages.push(buildMessage(2));

    expect(await screen.findByText('Text 2')).toBeOnTheScreen();
    expect(api.listCalls('list_messages')[callCount].params.after).toBe(1);
  });

  it('loads the messages before the oldest one shown', async () => {
    const messages = Array.from({ length: 33 }, (_, index) => buildMessage(index + 1));
    const { api } = await renderThread({ messages });

    await pressControl('Show earlier messages');

    await waitFor(() => expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());
    expect(api.listCalls('list_messages').map(({ params }) => params)).toContainEqual({
      after: 0,
      limit: 3,
    });
  });

  it('shows one separator for each day in Spain', async () => {
    const times = ['2024-08-01T09:00:00Z', '2024-08-01T15:00:00Z', '2024-08-01T22:30:00Z'];

    await renderThread({
      messages: times.map((createdAt, index) => buildMessage(index + 1, { createdAt })),
    });

    const separators = screen.getAllByText(/Aug 2024$/).map(({ props }) => props.children);
    expect(separators).toEqual(['2 Aug 2024', '1 Aug 2024']);
  });

  it('marks the newest message as read', async () => {
    const { api } = await renderThread({ messages: [buildMessage(1), buildMessage(2)] });

    await waitFor(() => expect(api.listCalls('mark_thread_read')[0].body).toEqual({ sequence: 2 }));
  });

  it('does not render the list while the user types', async () => {
    const listSpy = jest.spyOn(messageListModule, 'MessageList');
    await renderThread();
    await screen.findByLabelText('Close this chat');
    const renderCount = listSpy.mock.calls.length;

    for (const text of ['H', 'He', 'Hej'])
      fireEvent.changeText(screen.getByLabelText('Message'), text);

    expect(screen.getByDisplayValue('Hej')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(listSpy).toHaveBeenCalledTimes(renderCount);
    listSpy.mockRestore();
  });

  it('keeps the draft over a restart', async () => {
    const phone = await renderThread();
    await fillField('Message', 'Half a thought');
    screen.unmount();

    await renderThread({ phone });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('keeps the draft and names the cause when the storage is full', async () => {
    const { fakes } = await renderThread();
    await fillField('Message', 'Keep me');
    fakes.storage.isFull = true;

    await pressControl('Send');

    expect(await screen.findByText(/no room to save this/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keep me')).toBeOnTheScreen();
  });

  it('gives the reason for a refused message', async () => {
    await renderThread({ responses: { send_message: failWith(409, 'thread_closed') } });
    await fillField('Message', 'Too late');
    await pressControl('Send');
    await screen.findByText(/^Not sent/);

    await pressControl('Too late');

    expect(await screen.findByText(/The chat was closed/)).toBeOnTheScreen();
  });

  it('returns a refused message to the composer, after the draft', async () => {
    await renderThread({ responses: { send_message: failWith(409, 'thread_closed') } });
    await fillField('Message', 'Too late');
    await pressControl('Send');
    await screen.findByText(/^Not sent/);
    await fillField('Message', 'Draft');
    await pressControl('Too late');

    await pressControl('Edit');

    await waitFor(() => expect(screen.queryByText(/^Not sent/)).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Message').props.value).toBe('Draft\nToo late');
  });

  it('edits a refused message from the outbox, also in a closed thread', async () => {
    const phone = await renderThread({
      responses: { send_message: failWith(409, 'thread_closed') },
    });
    await fillField('Message', 'Too late');
    await pressControl('Send');
    await screen.findByText(/^Not sent/);
    screen.unmount();
    phone.api.responses.get_thread = buildRecord('ThreadResponse', {
      id: threadId,
      status: 'closed',
    });
    const { navigations } = await renderScreen(OutboxScreen, { phone });

    await pressControl('Edit');
    screen.unmount();
    await renderLiveScreen(ThreadScreen, { phone, params: navigations[0].params });

    await screen.findByRole('button', { name: /^Reopen/ });
    expect(navigations).toMatchObject([{ name: 'Thread' }]);
    expect(await screen.findByDisplayValue('Too late')).toBeOnTheScreen();
  });

  it('refuses a file above 10 MB without uploading it', async () => {
    const { api, fakes } = await renderThread();
    fakes.documents.selection = { uri: 'file:///a', name: 'a.zip', size: 10 * 1024 * 1024 + 1 };
    await pressControl('Add a photo or file');

    await pressControl(/Choose a file/);

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
    expect(api.listCalls('upload_file')).toEqual([]);
  });

  it('hides the history when a reassignment ends access', async () => {
    const { api, socketServer } = await renderThread();
    api.responses.get_thread = failWith(404, 'not_found');

    socketServer.emitFrame({ type: 'invalidate', resource: 'visits', id: randomUUID() });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
    expect(screen.queryByText('Text 1')).toBeNull();
  });

  it('shows system notifications, except for the thread on screen', async () => {
    const { fakes, socketServer } = await renderThread();

    for (const [title, resourceId] of Object.entries({ here: threadId, other: randomUUID() })) {
      socketServer.emitFrame({ type: 'notification', id: title, title, resourceId });
    }

    expect(fakes.pushService.notifications).toMatchObject([{ title: 'other' }]);
  });
});

describe('Chats', () => {
  it('refreshes on an invalidate frame', async () => {
    const { api, socketServer } = await renderLiveScreen(ChatsScreen, {
      responses: { list_threads: buildPage('ThreadResponse') },
    });
    await screen.findByText('No chats yet');
    api.responses.list_threads = buildPage('ThreadResponse', [
      { unreadCount: 2, lastMessage: buildMessage(2) },
    ]);

    socketServer.emitFrame({ type: 'invalidate', resource: 'threads', id: threadId });

    expect(await screen.findByText('Inés: Text 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 unread messages')).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  const page = buildPage('NotificationResponse', [{ title: 'Job at Casa', resource: 'visits' }]);
  const responses = { list_notifications: page, mark_notifications_read: null };

  it("opens the record on the role's own screen", async () => {
    const { navigations } = await renderScreen(NotificationsScreen, {
      user: { role: 'crew' },
      responses,
    });

    await pressControl(/Job at Casa/);

    expect(navigations).toMatchObject([
      { name: 'JobRun', params: { visitId: page.items[0].resourceId } },
    ]);
  });

  it('marks the feed as read, and still labels what was new', async () => {
    const { api } = await renderScreen(NotificationsScreen, { responses });

    await waitFor(() => expect(api.listCalls('mark_notifications_read')).toHaveLength(1));

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('mutes one topic and keeps the others', async () => {
    const { api } = await renderScreen(NotificationSettingsScreen, {
      user: { pushEnabled: true, mutedTopics: ['billing'] },
      responses: { update_profile: failWith(503, 'unavailable') },
    });

    fireEvent(await screen.findByLabelText('Quotes'), 'valueChange', false);

    await screen.findByText(/briefly unavailable/);
    expect(api.listCalls('update_profile')[0].body.mutedTopics).toEqual(['billing', 'quotes']);
  });
});
