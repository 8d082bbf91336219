export const homeKeys = { all: ['home'] };

/** @returns {Promise<import('./generated/api').components['schemas']['HomeResponse']>} */
export function fetchHome(api) {
  return api.get('/home');
}
