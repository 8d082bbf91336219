import { randomUUID } from 'node:crypto';

import { createFakeDependencies } from '../../dev/fakes';
import { createFakeApi, failWith, NETWORK_FAILURE } from '../../dev/fakes/api';
import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { runNotificationTask, runPositionTask } from '../../src/services/backgroundTasks';
import { deleteSession, saveSession } from '../../src/services/sessionStorage';
import { createSocketClient, HEARTBEAT_INTERVAL_MS } from '../../src/services/socketClient';
import { startSharingPosition } from '../../src/services/tracking';
import { buildPage } from '../support/records';

describe('socket client', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function connectClient() {
    const server = createFakeSocketServer();
    const client = createSocketClient({ ...server, apiUrl: 'http://api.test', token: 'token' });
    const handlers = { onFrame: jest.fn(), onResume: jest.fn(), onUnauthorized: jest.fn() };
    const disconnect = client.connect(handlers);
    await jest.advanceTimersByTimeAsync(0);
    return { server, client, handlers, disconnect };
  }

  it('backs off while the server is unreachable', async () => {
    const { server } = await connectClient();
    server.isReachable = false;

    server.closeConnections();
    await jest.advanceTimersByTimeAsync(60_000);

    // Delays of 0.5, 1, 2, 4, 8, 16 and 30 s, each shortened by up to a half.
    expect([7, 8, 9]).toContain(server.attemptCount);
  });

  it('rejoins only the threads that are still open on screen', async () => {
    const { server, client } = await connectClient();
    client.joinThread('kept');
    client.joinThread('left')();
    server.receivedFrames.length = 0;

    server.closeConnections();
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.receivedFrames).toEqual([{ type: 'join', threadId: 'kept' }]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isSilent=%s, resumes %i times after two heartbeats', async (isSilent, resumeCount) => {
    const { server, handlers } = await connectClient();
    server.isSilent = isSilent;

    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS + 1000);

    expect(handlers.onResume).toHaveBeenCalledTimes(resumeCount);
  });

  it('reports a revoked token', async () => {
    const { server, handlers } = await connectClient();

    server.closeConnections(4401);

    expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect after it is disconnected', async () => {
    const { server, disconnect } = await connectClient();
    server.closeConnections();

    disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.attemptCount).toBe(1);
  });
});

describe('background tasks', () => {
  const position = { lat: 36.59, lng: -4.63 };

  async function createPhone(responses) {
    const api = createFakeApi(responses);
    const httpOptions = { adapter: api.adapter };
    const fakes = createFakeDependencies({ apiUrl: 'http://api.test', httpOptions });
    await saveSession(fakes, { token: 'token', user: { id: randomUUID() } });
    await startSharingPosition(fakes, randomUUID(), {});
    return { api, fakes };
  }

  it('shows each unread, unmuted notification once', async () => {
    const page = buildPage('NotificationResponse', [
      { title: 'new' },
      { title: 'muted', isMuted: true },
      { title: 'read', readAt: '2027-01-11T09:00:00Z' },
    ]);
    const { fakes } = await createPhone({ list_notifications: page });

    await runNotificationTask(fakes);
    await runNotificationTask(fakes);

    expect(fakes.pushService.notifications).toMatchObject([{ title: 'new' }]);
  });

  it.each([
    ['is accepted', [null], true],
    ['meets no network', [NETWORK_FAILURE], true],
    ['precedes the queued departure', [failWith(409, 'tracking_not_started')], true],
    ['follows a rescheduling', [null, failWith(409, 'tracking_not_started')], false],
    ['follows a cancellation', [failWith(409, 'tracking_ended')], false],
    ['follows a reassignment', [failWith(404, 'not_found')], false],
  ])('decides whether to go on sharing when a position %s', async (_, results, isStarted) => {
    const { api, fakes } = await createPhone({});

    for (const result of results) {
      api.responses.record_position = result;
      await runPositionTask(fakes, position);
    }

    expect(api.listCalls('record_position').at(-1).body).toEqual(position);
    expect(fakes.locationUpdates.isStarted).toBe(isStarted);
  });

  it('stops sharing and sends nothing after sign-out', async () => {
    const { api, fakes } = await createPhone({});
    await deleteSession(fakes);

    await runPositionTask(fakes, position);

    expect([fakes.locationUpdates.isStarted, api.listCalls('record_position')]).toEqual([
      false,
      [],
    ]);
  });
});
