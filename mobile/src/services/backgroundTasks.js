// These run without React, so each one loads the session and builds its own API client.
import { createApiClient } from './apiClient';
import { showMissedNotifications } from './notifications';
import { loadSession } from './sessionStorage';
import { sendPosition, stopSharingPosition } from './tracking';

function createSessionApi({ apiUrl, httpOptions }, { token }) {
  return createApiClient({ apiUrl, httpOptions, getToken: () => token });
}

export async function runNotificationTask(dependencies) {
  const session = await loadSession(dependencies);
  if (!session) return;
  const api = createSessionApi(dependencies, session);
  await showMissedNotifications(dependencies, api, session.user.id);
}

export async function runPositionTask(dependencies, position) {
  const session = await loadSession(dependencies);
  if (!session) return stopSharingPosition(dependencies);
  await sendPosition(dependencies, createSessionApi(dependencies, session), position);
}
