/** @typedef {import('./generated/api').components['schemas']['UserResponse']} User */

export const accountKeys = { exports: ['me', 'exports'] };

/** @returns {Promise<User>} */
export function updateProfile(api, patch) {
  return api.patch('/me', patch);
}

export function changePassword(api, form) {
  return api.put('/me/password', form);
}

/** @returns {Promise<User>} */
export function requestEmailChange(api, form) {
  return api.put('/me/pending-email', form);
}

/** @returns {Promise<User>} */
export function cancelEmailChange(api) {
  return api.delete('/me/pending-email');
}

export function sendConfirmationCode(api) {
  return api.post('/me/email-codes');
}

/** @returns {Promise<User>} */
export function confirmEmail(api, form) {
  return api.put('/me/email-confirmation', form);
}

/** @returns {Promise<import('./generated/api').components['schemas']['DataExportResponse'] | null>} */
export async function fetchLatestExport(api) {
  const { items } = await api.get('/me/exports');
  return items[0] ?? null;
}

export function requestExport(api) {
  return api.post('/me/exports');
}

export function deleteAccount(api, form) {
  return api.post('/me/deletion', form);
}

/** The address that a code must still confirm, or null. */
export function getUnconfirmedEmail(user) {
  return user.pendingEmail ?? (user.emailConfirmedAt ? null : user.email);
}
