export const operatorSettingsKeys = { all: ['operator-settings'] };

/** @returns {Promise<import('./generated/api').components['schemas']['OperatorSettingsResponse']>} */
export function fetchOperatorSettings(api) {
  return api.get('/operator-settings');
}

export function updateOperatorSettings(api, patch) {
  return api.patch('/operator-settings', patch);
}
