import { referToAttachment } from './operations';

/** @typedef {import('./generated/api').components['schemas']['VisitReport']} VisitReport */

const RECORD_ANSWER = 'recordChecklistAnswer';
const RECORD_READING = 'recordReading';
const CREATE_FINDING = 'createFinding';

export const visitReportKeys = {
  getDetail: (visitId) => ['visit-reports', 'detail', visitId],
  getBatch: (visitIds) => ['visit-reports', 'batch', visitIds],
};

/** @returns {Promise<VisitReport>} */
export function fetchVisitReport(api, visitId) {
  return api.get(`/visit-reports/${visitId}`);
}

export function fetchVisitReports(api, visitIds) {
  return api.get('/visit-reports', { params: { visitId: visitIds } });
}

export function createFindingRequest(api, findingId) {
  return api.post(`/findings/${findingId}/request`);
}

export function buildAnswerOperation(visitId, { item, label }, result) {
  return {
    kind: RECORD_ANSWER,
    recordKey: `visit:${visitId}`,
    path: `/visits/${visitId}/checklist-answers`,
    body: { answers: [{ item, result }] },
    resources: ['visit-reports'],
    display: { titleKey: 'care.checklist.title', subtitle: label },
  };
}

/**
 * `photo` is a LocalFile, `{fileKey}` or null. The operation has its own record key, so that a
 * refused reading does not hold up Finish.
 */
export function buildReadingOperation(visitId, { photo, ...reading }) {
  const isUpload = Boolean(photo?.uri);
  return {
    kind: RECORD_READING,
    recordKey: `reading:${visitId}:${reading.kind}`,
    path: `/visits/${visitId}/readings`,
    body: { ...reading, photoKey: isUpload ? referToAttachment(0) : photo?.fileKey },
    attachments: isUpload ? [{ ...photo, purpose: 'photo' }] : [],
    resources: ['visit-reports'],
    display: {
      titleKey: `care.kinds.${reading.kind}`,
      editRoute: 'ReadingForm',
      editParams: { visitId, kind: reading.kind },
    },
  };
}

export function buildFindingOperation(visitId, { photos, ...finding }) {
  return {
    kind: CREATE_FINDING,
    path: `/visits/${visitId}/findings`,
    body: { ...finding, photoKeys: photos.map((_, index) => referToAttachment(index)) },
    attachments: photos.map((photo) => ({ ...photo, purpose: 'photo' })),
    resources: ['visit-reports'],
    display: {
      titleKey: 'care.finding.title',
      subtitle: finding.note,
      editRoute: 'FindingForm',
      editParams: { visitId },
    },
  };
}

function listLocalPhotos({ attachments }) {
  return attachments.map(({ uri, name, mime }) => ({ uri, name, mime }));
}

function getStoredPhoto({ photoKey }) {
  return photoKey ? { fileKey: photoKey } : null;
}

function getRecordedReading(storedReading, operation) {
  if (!operation)
    return storedReading && { ...storedReading, photo: getStoredPhoto(storedReading) };
  const photo = listLocalPhotos(operation)[0] ?? getStoredPhoto(operation.body);
  return { ...operation.body, photo, operation };
}

/**
 * Returns `report` as it will be once the queued `operations` are sent. A reading gains its `photo`,
 * a finding its `photos`, and either its `operation` while that is queued.
 */
export function applyReportOperations(report, operations) {
  const listOperations = (kind) =>
    operations.filter(
      (operation) =>
        operation.kind === kind && operation.path.startsWith(`/visits/${report.visitId}/`),
    );
  const answers = listOperations(RECORD_ANSWER).flatMap(({ body }) => body.answers);
  const findReadingOperation = (kind) =>
    listOperations(RECORD_READING).findLast(({ body }) => body.kind === kind);
  return {
    ...report,
    checklist: report.checklist.map((entry) => ({
      ...entry,
      ...answers.findLast(({ item }) => item === entry.item),
    })),
    readings: report.readings.map((reading) => ({
      ...reading,
      recorded: getRecordedReading(reading.recorded, findReadingOperation(reading.kind)),
    })),
    findings: [
      ...report.findings.map((finding) => ({
        ...finding,
        photos: finding.photoKeys.map((fileKey) => ({ fileKey })),
      })),
      ...listOperations(CREATE_FINDING).map((operation) => ({
        ...operation.body,
        id: operation.id,
        photos: listLocalPhotos(operation),
        operation,
      })),
    ],
  };
}
