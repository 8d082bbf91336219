import { useMemo } from 'react';

import { useApiMutation, usePagedQuery } from './base';
import { useOperations } from './operations';
import { useIsOnline } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { fetchLogbookPhotos } from '../services/logbookPhotos';
import * as vaultService from '../services/vault';
import { vaultKeys } from '../services/vault';
import { filterLogEntries, hasActiveFilter } from '../utils/logbookFilters';

// Approving a visit writes a log entry.
const DEPENDS_ON = ['visits'];

export function useTimelineQuery(propertyId) {
  return usePagedQuery({
    queryKey: vaultKeys.getTimeline(propertyId),
    fetchPage: (api, page) => vaultService.fetchTimeline(api, propertyId, page),
    dependsOn: DEPENDS_ON,
  });
}

/**
 * The entries that match `filters`. While the server cannot answer, they come from the cached
 * logbook, and `isPartial` says whether that lacks older entries.
 */
export function useLogbookQuery(propertyId, filters) {
  const isOnline = useIsOnline();
  const isFiltered = hasActiveFilter(filters);
  const logbook = usePagedQuery({
    queryKey: vaultKeys.getLogbook(propertyId),
    fetchPage: (api, page) => vaultService.fetchLogEntries(api, propertyId, page),
    dependsOn: DEPENDS_ON,
  });
  const matches = usePagedQuery({
    queryKey: vaultKeys.getLogbook(propertyId, filters),
    fetchPage: (api, page) =>
      vaultService.fetchLogEntries(api, propertyId, { ...filters, ...page }),
    dependsOn: DEPENDS_ON,
    enabled: isFiltered && isOnline,
    isPersisted: false,
    gcTime: 0,
  });
  const cachedMatches = useMemo(
    () => (isFiltered ? logbook.data && filterLogEntries(logbook.data, filters) : undefined),
    [isFiltered, logbook.data, filters],
  );

  if (!isFiltered) return logbook;
  if (!isOnline || (cachedMatches && matches.error?.isRetryable)) {
    const source = isOnline ? matches : logbook;
    return {
      ...source,
      data: cachedMatches,
      dataUpdatedAt: logbook.dataUpdatedAt,
      hasNextPage: false,
      isPartial: logbook.hasNextPage,
    };
  }
  // Cached matches show at once, until the server's answer replaces them.
  const showsCachedMatches = matches.isPending && cachedMatches?.length > 0;
  return showsCachedMatches ? { ...matches, data: cachedMatches } : matches;
}

/** The property's documents and log entries that wait in the write queue. */
export function useVaultOperations(propertyId) {
  const kinds = [vaultService.CREATE_DOCUMENT, vaultService.CREATE_LOG_ENTRY];
  return useOperations().filter(
    ({ kind, display }) => kinds.includes(kind) && display.editParams.propertyId === propertyId,
  );
}

function useRecordMutation(sendData, recordId) {
  return useApiMutation({
    sendData: (api, patch) => sendData(api, recordId, patch),
    resources: ['properties'],
  });
}

export function useUpdateLogEntryMutation(entryId) {
  return useRecordMutation(vaultService.updateLogEntry, entryId);
}

export function useDeleteLogEntryMutation(entryId) {
  return useRecordMutation(vaultService.deleteLogEntry, entryId);
}

export function useUpdateDocumentMutation(documentId) {
  return useRecordMutation(vaultService.updateDocument, documentId);
}

export function useDeleteDocumentMutation(documentId) {
  return useRecordMutation(vaultService.deleteDocument, documentId);
}

/** Prints every entry that matches `filters` with `buildHtml({entries, photoUris})`, and shares it. */
export function useShareLogbookMutation(propertyId, buildHtml) {
  const { documents } = useDependencies();
  return useApiMutation({
    async sendData(api, { filters, fileName }) {
      const entries = await vaultService.fetchAllLogEntries(api, propertyId, filters);
      const photoUris = await fetchLogbookPhotos(api, entries);
      const uri = await documents.printHtmlToPdf(buildHtml({ entries, photoUris }), fileName);
      await documents.shareFile(uri, 'application/pdf');
    },
  });
}
