// The two rules that a crew's phone must know offline: the check-in flag and the order of events.
// The server checks both again.
import { getVisitRecordKey } from '../services/visitWork';
import { calculateDistanceMeters, CHECK_IN_RADIUS_METERS } from '../utils/geography';

export const EVENT_PHASES = { start: 'before', pause: 'during', resume: 'during', finish: 'after' };
const EVENT_STATUSES = { start: 'on_site', pause: 'paused', resume: 'on_site', finish: 'finished' };

function chooseFlag({ mocked, accuracyM }, distanceM) {
  if (mocked) return 'position_mocked';
  if (accuracyM > CHECK_IN_RADIUS_METERS) return 'position_uncertain';
  if (distanceM === null) return 'property_not_located';
  return distanceM > CHECK_IN_RADIUS_METERS ? 'too_far' : null;
}

function isSameInstant(first, second) {
  return Date.parse(first) === Date.parse(second);
}

function addPhoto(visit, { id, attachments: [{ uri, fileKey }] }, phase, takenAt) {
  const isListed = visit.photos.some(
    (photo) => photo.phase === phase && isSameInstant(photo.takenAt, takenAt),
  );
  return isListed
    ? visit
    : { ...visit, photos: [...visit.photos, { id, phase, takenAt, uri, fileKey }] };
}

// The server may already show an operation whose response was lost, so each is safe to apply twice.
const REDUCERS = {
  departure: (visit) => (visit.status === 'scheduled' ? { ...visit, status: 'en_route' } : visit),
  checkIn(visit, { body }) {
    const distanceM =
      visit.property.lat === null ? null : calculateDistanceMeters(visit.property, body);
    const flag = chooseFlag(body, distanceM);
    const status = ['scheduled', 'en_route'].includes(visit.status) ? 'on_site' : visit.status;
    const checkIn = { at: body.at, distanceM, flag, verified: flag === null };
    return { ...visit, status, checkIn, isOverdue: false };
  },
  visitEvent(visit, operation) {
    const { type, at } = operation.body;
    if (visit.events.some((event) => event.type === type && isSameInstant(event.at, at)))
      return visit;
    return {
      ...addPhoto(visit, operation, EVENT_PHASES[type], at),
      status: visit.status === 'cancelled' ? visit.status : EVENT_STATUSES[type],
      events: [...visit.events, { id: operation.id, type, at }],
    };
  },
  visitPhoto: (visit, operation) =>
    addPhoto(visit, operation, operation.body.phase, operation.body.takenAt),
  visitNote: (visit, { body }) => ({ ...visit, note: body.note }),
  abandonment: (visit, { body }) => ({
    ...visit,
    status: 'cancelled',
    cancellationReason: body.reason,
  }),
};

/** Returns `visit` as it will be once its queued `operations` have been sent. */
export function applyOperations(visit, operations) {
  return operations
    .filter(({ kind, recordKey }) => kind in REDUCERS && recordKey === getVisitRecordKey(visit.id))
    .reduce((current, operation) => REDUCERS[operation.kind](current, operation), visit);
}

function listAppliedEvents(visit) {
  return visit.events.filter(({ flag }) => flag !== 'assignment_ended');
}

/** The visit's status, with 'on_site' split into 'arrived' and 'working'. */
export function getWorkStage(visit) {
  if (visit.status !== 'on_site') return visit.status;
  return listAppliedEvents(visit).length > 0 ? 'working' : 'arrived';
}

/** The time worked until `now`, without pauses. */
export function calculateWorkedSeconds(visit, now) {
  const events = listAppliedEvents(visit);
  const workedMs = events.reduce((total, { type, at }, index) => {
    const endMs = events[index + 1] ? Date.parse(events[index + 1].at) : now;
    return EVENT_STATUSES[type] === 'on_site' ? total + Math.max(0, endMs - Date.parse(at)) : total;
  }, 0);
  return Math.floor(workedMs / 1000);
}
