import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { locationUpdates, POSITION_INTERVAL_MS, POSITION_TASK_NAME } from './locationUpdates';
import { NOTIFICATION_TASK_NAME, pushService } from './pushService';
import { runNotificationTask, runPositionTask } from '../services/backgroundTasks';

export const realtimeDependencies = {
  openWebSocket: (url) => new WebSocket(url),
  pushService,
  locationUpdates,
};

/** Call it at module scope: the system can launch the app for a task alone, with no screen. */
export function defineBackgroundTasks(dependencies) {
  let lastPositionTime = 0;

  TaskManager.defineTask(NOTIFICATION_TASK_NAME, () =>
    runNotificationTask(dependencies).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

  TaskManager.defineTask(POSITION_TASK_NAME, async ({ data }) => {
    const location = data?.locations?.at(-1);
    // iOS ignores `timeInterval`, and reports about once a second.
    if (!location || Math.abs(Date.now() - lastPositionTime) < POSITION_INTERVAL_MS / 2) return;
    lastPositionTime = Date.now();
    const { latitude, longitude } = location.coords;
    await runPositionTask(dependencies, { lat: latitude, lng: longitude });
  });
}
