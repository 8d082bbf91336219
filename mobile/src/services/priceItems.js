import { ApiError } from './apiError';
import { postMultipart } from './files';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export const PRICE_LIST_DOWNLOAD = {
  path: '/price-items/export',
  name: 'price-list.csv',
  mime: 'text/csv',
};

export const priceItemKeys = {
  getList: (filters) => ['price-items', 'list', filters],
  getDetail: (itemId) => ['price-items', 'detail', itemId],
  fixedPrices: ['price-items', 'fixed-prices'],
};

export function fetchPriceItems(api, params) {
  return api.get('/price-items', { params });
}

/** @returns {Promise<Schemas['PriceItemResponse']>} */
export function fetchPriceItem(api, itemId) {
  return api.get(`/price-items/${itemId}`);
}

/** @returns {Promise<Schemas['FixedPricesResponse']>} */
export function fetchFixedPrices(api) {
  return api.get('/price-items/fixed-prices');
}

export function createPriceItem(api, form) {
  return api.post('/price-items', form);
}

export function updatePriceItem(api, itemId, patch) {
  return api.patch(`/price-items/${itemId}`, patch);
}

/** Refuses an oversized LocalFile before it is uploaded. */
export function checkImportSize({ size }) {
  if (size > MAX_IMPORT_BYTES) {
    const detail = `size=${size} exceeds ${MAX_IMPORT_BYTES}`;
    throw new ApiError({ code: 'price_file_too_large', detail });
  }
}

/** @returns {Promise<Schemas['PriceImportResponse']>} */
export function importPriceItems(api, filePart, dryRun) {
  return postMultipart(api, '/price-items/import', filePart, {}, { params: { dryRun } });
}
