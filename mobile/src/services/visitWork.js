// The queue operations of a crew's work on a visit.
import { referToAttachment } from './operations';

export function getVisitRecordKey(visitId) {
  return `visit:${visitId}`;
}

function buildVisitOperation(visit, { kind, action, titleName = kind, photo, display, ...fields }) {
  return {
    kind,
    recordKey: getVisitRecordKey(visit.id),
    path: `/visits/${visit.id}/${action}`,
    attachments: photo ? [{ ...photo, purpose: 'photo' }] : [],
    resources: ['visits'],
    display: { titleKey: `outbox.kinds.${titleName}`, subtitle: visit.property.name, ...display },
    ...fields,
  };
}

export function buildDepartureOperation(visit) {
  return buildVisitOperation(visit, { kind: 'departure', action: 'depart' });
}

export function buildCheckInOperation(visit, position, at) {
  return buildVisitOperation(visit, {
    kind: 'checkIn',
    action: 'check-ins',
    body: { ...position, at },
  });
}

export function buildEventOperation(visit, type, photo, at) {
  const body = { type, at, photoKey: referToAttachment(0) };
  return buildVisitOperation(visit, {
    kind: 'visitEvent',
    action: 'events',
    titleName: type,
    photo,
    body,
  });
}

export function buildPhotoOperation(visit, phase, photo, takenAt) {
  const body = { phase, takenAt, fileKey: referToAttachment(0) };
  return buildVisitOperation(visit, { kind: 'visitPhoto', action: 'photos', photo, body });
}

export function buildNoteOperation(visit, note) {
  return buildVisitOperation(visit, {
    kind: 'visitNote',
    action: 'note',
    method: 'put',
    body: { note },
    display: { editRoute: 'JobRun', editParams: { visitId: visit.id } },
  });
}

export function buildAbandonmentOperation(visit, reason, photo, at) {
  const body = { reason, at, photoKey: referToAttachment(0) };
  return buildVisitOperation(visit, { kind: 'abandonment', action: 'abandon', photo, body });
}
