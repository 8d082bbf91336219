// Notifications and position sharing against mocks of their libraries, under both presets.
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { locationUpdates, POSITION_TASK_NAME } from '../../src/device/locationUpdates';
import { NOTIFICATION_TASK_NAME, pushService } from '../../src/device/pushService';
import { defineBackgroundTasks } from '../../src/device/realtime';
import { runNotificationTask, runPositionTask } from '../../src/services/backgroundTasks';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  BackgroundTaskStatus: { Available: 'available' },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../src/services/backgroundTasks');

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

function defineTask(taskName) {
  defineBackgroundTasks({});
  return TaskManager.defineTask.mock.calls.find(([name]) => name === taskName)[1];
}

describe('notifications', () => {
  it.each([
    ['a new iOS installation', { status: 'undetermined', canAskAgain: true }, 1],
    ['a new Android 13 installation', { status: 'denied', canAskAgain: true }, 1],
    ['a final refusal', { status: 'denied', canAskAgain: false }, 0],
  ])('decides whether to ask for permission after %s', async (_, permission, promptCount) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, ...permission });

    await pushService.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  });

  it.each([
    ['available', 1],
    ['restricted', 0],
  ])('decides whether to schedule the fetch when tasks are %s', async (status, callCount) => {
    BackgroundTask.getStatusAsync.mockResolvedValue(status);

    await pushService.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(callCount);
  });

  it('keeps one token for the installation', async () => {
    expect(await pushService.register()).toBe(await pushService.register());
  });

  it('reports the press that launched the app', async () => {
    const notification = { id: 'a', title: 'T', body: 'B', resource: 'visits', resourceId: 'b' };
    await pushService.showNotification(notification);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const listener = jest.fn();

    pushService.onNotificationPress(listener);

    expect(listener).toHaveBeenCalledWith(notification);
  });

  it('tells the system that a background fetch failed', async () => {
    runNotificationTask.mockRejectedValue(new Error('offline'));

    expect(await defineTask(NOTIFICATION_TASK_NAME)()).toBe('failed');
  });
});

describe('position sharing', () => {
  const buildEvent = (...latitudes) => ({
    data: { locations: latitudes.map((latitude) => ({ coords: { latitude, longitude: -4.6 } })) },
  });

  it('starts as a foreground service, which needs no background permission', async () => {
    await locationUpdates.startUpdates({ title: 'T', body: 'B' });

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toMatchObject({
      notificationTitle: 'T',
      notificationBody: 'B',
    });
  });

  it('does not stop a task that never started, which would throw', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await locationUpdates.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('sends only the newest position of a batch', async () => {
    await defineTask(POSITION_TASK_NAME)(buildEvent(36.4, 36.5));

    expect(runPositionTask.mock.calls).toEqual([[{}, { lat: 36.5, lng: -4.6 }]]);
  });

  it('skips a position that follows the last one at once', async () => {
    const runTask = defineTask(POSITION_TASK_NAME);

    await Promise.all([runTask(buildEvent(36.4)), runTask(buildEvent(36.5))]);

    expect(runPositionTask).toHaveBeenCalledTimes(1);
  });

  it('sends nothing for an error event', async () => {
    await defineTask(POSITION_TASK_NAME)({ data: null, error: { code: 0 } });

    expect(runPositionTask).not.toHaveBeenCalled();
  });
});
