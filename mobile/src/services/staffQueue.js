export const staffQueueKeys = { getList: (group) => ['staff-queue', group] };

/** @returns {Promise<import('./generated/api').components['schemas']['StaffQueueResponse']>} */
export function fetchStaffQueue(api, params) {
  return api.get('/staff-queue', { params });
}

export function retryDelivery(api, messageId) {
  return api.post(`/staff-queue/deliveries/${messageId}/retry`);
}

export function triageRequest(api, requestId, form) {
  return api.post(`/requests/${requestId}/triage`, form);
}

export function closeRequest(api, requestId, form) {
  return api.post(`/requests/${requestId}/close`, form);
}

export function reviewCheckIn(api, checkInId, form) {
  return api.post(`/check-ins/${checkInId}/review`, form);
}
