/** @typedef {import('./generated/api').components['schemas']['VisitDetail']} VisitDetail */

export const visitKeys = {
  all: ['visits'],
  getList: (filters) => ['visits', 'list', filters],
  getDetail: (visitId) => ['visits', 'detail', visitId],
};

export function fetchVisits(api, params) {
  return api.get('/visits', { params });
}

/** @returns {Promise<VisitDetail>} */
export function fetchVisit(api, visitId) {
  return api.get(`/visits/${visitId}`);
}

export function approveVisit(api, visitId, form) {
  return api.post(`/visits/${visitId}/approve`, form);
}

export function requestRevision(api, visitId, form) {
  return api.post(`/visits/${visitId}/request-revision`, form);
}
