/** @typedef {import('./generated/api').components['schemas']['KeyHoldingResponse']} KeyHolding */

export const keyHoldingKeys = {
  offer: ['key-holdings', 'offer'],
  carried: ['key-holdings', 'carried'],
  getList: (filters) => ['key-holdings', 'list', filters],
  getDetail: (keyHoldingId) => ['key-holdings', 'detail', keyHoldingId],
};

export function fetchKeyHoldings(api, params) {
  return api.get('/key-holdings', { params });
}

/** @returns {Promise<KeyHolding>} */
export function fetchKeyHolding(api, keyHoldingId) {
  return api.get(`/key-holdings/${keyHoldingId}`);
}

export function fetchKeyHoldingOffer(api) {
  return api.get('/key-holdings/offer');
}

/** @returns {Promise<KeyHolding>} */
export function createKeyHolding(api, form) {
  return api.post('/key-holdings', form);
}

/** `action` is 'confirm-receipt', 'confirm-return' or 'end'. Only the first takes a `form`. */
export function changeKeyHolding(api, keyHoldingId, action, form) {
  return api.post(`/key-holdings/${keyHoldingId}/${action}`, form);
}

export function fetchCarriedKeySets(api, params) {
  return api.get('/key-sets', { params });
}

export function signOutKeys(api, form) {
  return api.post('/key-sets/sign-out', form);
}

export function signInKeys(api, form) {
  return api.post('/key-sets/sign-in', form);
}
