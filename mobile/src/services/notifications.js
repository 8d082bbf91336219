/** @typedef {import('./generated/api').components['schemas']['NotificationResponse']} Notification */

const MAX_REMEMBERED_ID_COUNT = 100;
const MAX_BACKGROUND_NOTIFICATION_COUNT = 5;

export const notificationKeys = {
  feed: ['notifications', 'feed'],
  unreadCounts: ['notifications', 'unreadCounts'],
};

export function fetchNotifications(api, params) {
  return api.get('/notifications', { params });
}

export function fetchUnreadCounts(api) {
  return api.get('/unread-counts');
}

export function markNotificationsRead(api, lastId) {
  return api.put('/notifications/read-marker', { lastId });
}

export function saveNotificationSettings(api, patch) {
  return api.patch('/me', patch);
}

export function registerDevice(api, token) {
  return api.post('/devices', { token });
}

function getShownIdPrefix(userId) {
  return `shownNotification:${userId}:`;
}

/** Shows a system notification, and records its id so that the background task skips it. */
export async function showNotification({ pushService, storage }, userId, notification) {
  await pushService.showNotification(notification);
  await storage.setItem(getShownIdPrefix(userId) + notification.id, '1');
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(getShownIdPrefix(userId)),
  );
  // Ids are ordered by time.
  await storage.multiRemove(keys.sort().slice(0, -MAX_REMEMBERED_ID_COUNT));
}

/** Shows the latest unread entries of the feed that this phone has not shown yet. */
export async function showMissedNotifications(dependencies, api, userId) {
  const { items } = await fetchNotifications(api);
  const unreadItems = items.filter(({ readAt, isMuted }) => !readAt && !isMuted);
  for (const notification of unreadItems.slice(0, MAX_BACKGROUND_NOTIFICATION_COUNT).reverse()) {
    const wasShown = await dependencies.storage.getItem(getShownIdPrefix(userId) + notification.id);
    if (!wasShown) await showNotification(dependencies, userId, notification);
  }
}
