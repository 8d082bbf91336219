import { getBusinessDate } from '../utils/dates';

const SHARING_STORAGE_KEY = 'positionSharing';

export const TRACKED_VISIT_STATUSES = ['en_route', 'on_site', 'paused'];

export const trackingKeys = {
  getTracking: (visitId) => ['visits', 'tracking', visitId],
  consent: ['positionSharing', 'consent'],
  sharedVisitId: ['positionSharing', 'visitId'],
};

/** @returns {Promise<import('./generated/api').components['schemas']['TrackingResponse']>} */
export function fetchTracking(api, visitId) {
  return api.get(`/visits/${visitId}/tracking`);
}

export async function loadSharingConsent({ storage }, userId) {
  return Boolean(await storage.getItem(`sharingConsent:${userId}`));
}

export function saveSharingConsent({ storage }, userId) {
  return storage.setItem(`sharingConsent:${userId}`, new Date().toISOString());
}

/**
 * Returns a visit that is under way, else one that is paused on its own day: a job that stays paused
 * overnight must not reveal where the crew goes. Of several, `preferredId` or the latest is chosen.
 */
export function chooseSharedVisit(visits, preferredId) {
  const candidates = visits
    .filter(({ status }) => TRACKED_VISIT_STATUSES.includes(status))
    .sort((a, b) => Date.parse(b.scheduledAt) - Date.parse(a.scheduledAt))
    .sort((a, b) => (b.id === preferredId) - (a.id === preferredId));
  return (
    candidates.find(({ status }) => status !== 'paused') ??
    candidates.find(({ scheduledAt }) => getBusinessDate(scheduledAt) === getBusinessDate())
  );
}

/** Returns `{visitId, wasAccepted}`, or null. It is stored, as the task can outlive the app. */
export async function loadSharing({ storage }) {
  return JSON.parse(await storage.getItem(SHARING_STORAGE_KEY));
}

function saveSharing({ storage }, sharing) {
  return storage.setItem(SHARING_STORAGE_KEY, JSON.stringify(sharing));
}

/**
 * A phone shares for one visit at a time. `notice` is the `{title, body}` that Android shows.
 * If the system refuses, for example without permission, sharing stays off.
 */
export async function startSharingPosition(dependencies, visitId, notice) {
  try {
    if ((await loadSharing(dependencies))?.visitId !== visitId) {
      await saveSharing(dependencies, { visitId, wasAccepted: false });
    }
    await dependencies.locationUpdates.startUpdates(notice);
  } catch {
    await stopSharingPosition(dependencies);
  }
}

/** With `visitId`, it stops only if the position is being shared for that visit. */
export async function stopSharingPosition(dependencies, visitId) {
  if (visitId && (await loadSharing(dependencies))?.visitId !== visitId) return;
  await dependencies.locationUpdates.stopUpdates();
  await dependencies.storage.removeItem(SHARING_STORAGE_KEY);
}

/** Sends one position, and stops sharing once the server refuses it. Positions are not queued. */
export async function sendPosition(dependencies, api, { lat, lng }) {
  const sharing = await loadSharing(dependencies);
  if (!sharing) return stopSharingPosition(dependencies);
  try {
    await api.put(`/visits/${sharing.visitId}/position`, { lat, lng });
  } catch (error) {
    const isDepartureQueued = error.code === 'tracking_not_started' && !sharing.wasAccepted;
    if (error.isRetryable || isDepartureQueued) return;
    return stopSharingPosition(dependencies, sharing.visitId);
  }
  if (!sharing.wasAccepted && (await loadSharing(dependencies))?.visitId === sharing.visitId) {
    await saveSharing(dependencies, { ...sharing, wasAccepted: true });
  }
}
