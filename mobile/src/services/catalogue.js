export const catalogueKeys = { all: ['categories'] };

/** @returns {Promise<import('./generated/api').components['schemas']['CatalogueResponse']>} */
export function fetchCatalogue(api) {
  return api.get('/categories');
}
