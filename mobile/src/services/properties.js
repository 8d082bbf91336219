/** @typedef {import('./generated/api').components['schemas']['PropertyResponse']} Property */

export const propertyKeys = {
  list: ['properties', 'list'],
  getDetail: (propertyId) => ['properties', 'detail', propertyId],
};

export function fetchProperties(api, params) {
  return api.get('/properties', { params });
}

/** @returns {Promise<Property>} */
export function fetchProperty(api, propertyId) {
  return api.get(`/properties/${propertyId}`);
}

/** @returns {Promise<Property>} */
export function createProperty(api, form) {
  return api.post('/properties', form);
}

/** @returns {Promise<Property>} */
export function updateProperty(api, propertyId, patch) {
  return api.patch(`/properties/${propertyId}`, patch);
}

export function deleteProperty(api, propertyId) {
  return api.delete(`/properties/${propertyId}`);
}
