export const searchKeys = {
  getResults: (query) => ['search', query],
  getOwner: (ownerId) => ['owners', ownerId],
};

/** @returns {Promise<import('./generated/api').components['schemas']['SearchResponse']>} */
export function searchRecords(api, query) {
  return api.get('/search', { params: { query } });
}

/** @returns {Promise<import('./generated/api').components['schemas']['OwnerOverview']>} */
export function fetchOwnerOverview(api, ownerId) {
  return api.get(`/owners/${ownerId}`);
}
