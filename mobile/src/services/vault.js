import { ApiError } from './apiError';
import { referToAttachment } from './operations';

/** @typedef {import('./generated/api').components['schemas']['DocumentResponse']} Document */
/** @typedef {import('./generated/api').components['schemas']['LogEntryResponse']} LogEntry */
/** @typedef {{search: string, colour: string[], startDate: ?string, endDate: ?string}} LogbookFilters */

export const CREATE_DOCUMENT = 'createDocument';
export const CREATE_LOG_ENTRY = 'createLogEntry';
export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/*'];
export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
const LOGBOOK_PAGE_SIZE = 100;

export const vaultKeys = {
  getTimeline: (propertyId) => ['properties', 'timeline', propertyId],
  getLogbook: (propertyId, filters = null) => ['properties', 'logbook', propertyId, filters],
};

export function fetchTimeline(api, propertyId, params) {
  return api.get(`/properties/${propertyId}/timeline`, { params });
}

export function fetchLogEntries(api, propertyId, params) {
  return api.get(`/properties/${propertyId}/log-entries`, {
    params: { ...params, limit: LOGBOOK_PAGE_SIZE },
  });
}

/** @returns {Promise<LogEntry[]>} */
export async function fetchAllLogEntries(api, propertyId, filters) {
  const entries = [];
  let cursor = null;
  do {
    const page = await fetchLogEntries(api, propertyId, { ...filters, cursor });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

/** @returns {Promise<LogEntry>} */
export function updateLogEntry(api, entryId, patch) {
  return api.patch(`/log-entries/${entryId}`, patch);
}

export function deleteLogEntry(api, entryId) {
  return api.delete(`/log-entries/${entryId}`);
}

/** @returns {Promise<Document>} */
export function updateDocument(api, documentId, patch) {
  return api.patch(`/documents/${documentId}`, patch);
}

export function deleteDocument(api, documentId) {
  return api.delete(`/documents/${documentId}`);
}

/** Refuses a LocalFile that the server would refuse only after the whole upload. */
export function checkDocumentSize({ size }) {
  if (size > MAX_DOCUMENT_BYTES) {
    const detail = `size=${size} exceeds ${MAX_DOCUMENT_BYTES} bytes`;
    throw new ApiError({ code: 'file_too_large', detail });
  }
}

export function buildCreateDocumentOperation(propertyId, file, fields) {
  return {
    kind: CREATE_DOCUMENT,
    path: `/properties/${propertyId}/documents`,
    body: { ...fields, fileKey: referToAttachment(0) },
    attachments: [{ ...file, purpose: 'document' }],
    resources: ['properties'],
    display: {
      titleKey: 'vault.document.new',
      subtitle: fields.title,
      editRoute: 'DocumentUpload',
      editParams: { propertyId },
    },
  };
}

export function buildCreateLogEntryOperation(propertyId, fields) {
  return {
    kind: CREATE_LOG_ENTRY,
    path: `/properties/${propertyId}/log-entries`,
    body: fields,
    resources: ['properties'],
    display: {
      titleKey: 'vault.entry.new',
      subtitle: fields.title,
      editRoute: 'LogEntryForm',
      editParams: { propertyId },
    },
  };
}
