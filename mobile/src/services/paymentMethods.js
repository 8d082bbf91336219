export const CARD_RETURN_URL = 'jacaranda://card-return';

export const paymentMethodKeys = {
  list: ['payment-methods', 'list'],
  countries: ['countries'],
};

export function fetchPaymentMethods(api, params) {
  return api.get('/payment-methods', { params });
}

export function fetchCountries(api) {
  return api.get('/payment-methods/countries');
}

export function signMandate(api, form) {
  return api.post('/payment-methods/sepa', form);
}

export function createCardSetup(api) {
  return api.post('/payment-methods/card-setups');
}

export function completeCardSetup(api, setupId) {
  return api.post(`/payment-methods/card-setups/${setupId}/complete`);
}

export function setDefaultMethod(api, methodId) {
  return api.post(`/payment-methods/${methodId}/default`);
}

export function removeMethod(api, methodId) {
  return api.delete(`/payment-methods/${methodId}`);
}
