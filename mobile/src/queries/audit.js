import { usePagedQuery } from './base';
import { auditKeys, fetchAuditEntries } from '../services/audit';

/** `area` is an AuditArea, or null for all. */
export function useAuditEntriesQuery(area) {
  return usePagedQuery({
    queryKey: auditKeys.getList(area),
    fetchPage: (api, page) => fetchAuditEntries(api, { ...page, area }),
    isPersisted: false,
  });
}
