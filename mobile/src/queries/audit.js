import { usePagedQuery } from './base';
import { auditKeys, fetchAuditEntries } from '../services/audit';

/** `area` is an AuditArea, or null for all. */
export function useAuditEntriesQuery(area) {
  return usePagedQuery({
    queryKey: auditKeys.getList(area),
    fetchPage: (api, page) => fetchAuditEntries(api, { ...page, area }),
    // Nearly any write can add an entry, so it is fetched on every opening.
    staleTime: 0,
    isPersisted: false,
  });
}
