import { getEnumValues } from './apiRules';
import { referToAttachment } from './operations';

/** @typedef {import('./generated/api').components['schemas']['RequestDetail']} RequestDetail */

export const CREATE_REQUEST = 'createRequest';

const CLOSED_STATUSES = ['completed', 'declined', 'cancelled'];
export const REQUEST_FILTERS = {
  open: {
    status: getEnumValues('RequestStatus').filter((status) => !CLOSED_STATUSES.includes(status)),
  },
  closed: { status: CLOSED_STATUSES },
};

export const requestKeys = {
  getList: (filters) => ['requests', 'list', filters],
  getDetail: (requestId) => ['requests', 'detail', requestId],
};

export function fetchRequests(api, params) {
  return api.get('/requests', { params });
}

/** @returns {Promise<RequestDetail>} */
export function fetchRequest(api, requestId) {
  return api.get(`/requests/${requestId}`);
}

/** @returns {Promise<import('./generated/api').components['schemas']['ScanResponse']>} */
export function scanRequest(api, form, options) {
  return api.post('/requests/scan', form, options);
}

export function cancelRequest(api, requestId) {
  return api.post(`/requests/${requestId}/cancel`);
}

export function requestNewQuote(api, requestId) {
  return api.post(`/requests/${requestId}/requote`);
}

export function buildCreateRequestOperation({ photos, ...fields }) {
  return {
    kind: CREATE_REQUEST,
    path: '/requests',
    body: { ...fields, photoKeys: photos.map((_, index) => referToAttachment(index)) },
    attachments: photos.map((photo) => ({ ...photo, purpose: 'photo' })),
    resources: ['requests'],
    display: {
      titleKey: 'outbox.kinds.createRequest',
      subtitle: fields.description,
      editRoute: 'NewRequest',
    },
  };
}
