export const auditKeys = { getList: (area) => ['audit-entries', 'list', area] };

export function fetchAuditEntries(api, params) {
  return api.get('/audit-entries', { params });
}
