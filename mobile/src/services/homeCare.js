/** @typedef {import('./generated/api').components['schemas']} Schemas */

export const homeCareKeys = {
  offer: ['home-checks', 'offer'],
  getStatus: (propertyId) => ['properties', 'care', propertyId],
  getStays: (propertyId) => ['properties', 'occupancy-periods', propertyId],
  getReadings: (propertyId, kind) => ['properties', 'readings', propertyId, kind],
  getLeakAlert: (alertId) => ['leak-alerts', alertId],
};

/** @returns {Promise<Schemas['HomeCheckOffer']>} */
export function fetchHomeCheckOffer(api) {
  return api.get('/home-checks/offer');
}

/** @returns {Promise<Schemas['RequestDetail']>} */
export function orderHomeCheck(api, form) {
  return api.post('/home-checks', form);
}

/** @returns {Promise<Schemas['CareStatus']>} */
export function fetchCareStatus(api, propertyId) {
  return api.get(`/properties/${propertyId}/care`);
}

export function updateCareSettings(api, propertyId, patch) {
  return api.patch(`/properties/${propertyId}/care`, patch);
}

export function fetchStays(api, propertyId, params) {
  return api.get(`/properties/${propertyId}/occupancy-periods`, { params });
}

export function createStay(api, propertyId, form) {
  return api.post(`/properties/${propertyId}/occupancy-periods`, form);
}

export function deleteStay(api, propertyId, periodId) {
  return api.delete(`/properties/${propertyId}/occupancy-periods/${periodId}`);
}

/** @returns {Promise<Schemas['ReadingSeries']>} */
export function fetchReadings(api, propertyId, params) {
  return api.get(`/properties/${propertyId}/readings`, { params });
}

export function buildVisitRecordDownload(propertyId, { startDate, endDate }) {
  return {
    path: `/properties/${propertyId}/visit-record?startDate=${startDate}&endDate=${endDate}`,
    name: `visits-${startDate}-${endDate}.pdf`,
    mime: 'application/pdf',
  };
}

/** @returns {Promise<Schemas['LeakAlertResponse']>} */
export function fetchLeakAlert(api, alertId) {
  return api.get(`/leak-alerts/${alertId}`);
}

export function dismissLeakAlert(api, alertId) {
  return api.post(`/leak-alerts/${alertId}/dismiss`);
}

/** @returns {Promise<Schemas['RequestDetail']>} */
export function createLeakRequest(api, alertId) {
  return api.post(`/leak-alerts/${alertId}/request`);
}
