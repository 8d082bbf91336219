/** @typedef {import('./generated/api').components['schemas']['VisitAccess']} VisitAccess */

const PAGE_SIZE = 100;

export const accessKeys = {
  visitAccess: ['access-notes', 'visits'],
  getNotes: (propertyId) => ['access-notes', 'text', propertyId],
  getEvents: (propertyId) => ['access-notes', 'events', propertyId],
};

export function fetchAccessNotes(api, propertyId) {
  return api.get(`/properties/${propertyId}/access-notes`);
}

export function saveAccessNotes(api, propertyId, form) {
  return api.put(`/properties/${propertyId}/access-notes`, form);
}

export function fetchAccessEvents(api, propertyId, params) {
  return api.get(`/properties/${propertyId}/access-events`, { params });
}

/** @returns {Promise<VisitAccess[]>} The items of every page. */
export async function fetchAllVisitAccess(api, signal) {
  const items = [];
  let cursor = null;
  do {
    const page = await api.get('/visit-access', { params: { cursor, limit: PAGE_SIZE }, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
