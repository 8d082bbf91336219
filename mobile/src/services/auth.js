/** @typedef {import('./generated/api').components['schemas']['SessionResponse']} Session */

/** @returns {Promise<Session>} */
export function signUp(api, form) {
  return api.post('/auth/signup', form);
}

/** @returns {Promise<Session>} */
export function signIn(api, form) {
  return api.post('/auth/login', form);
}

export function signOut(api) {
  return api.post('/auth/logout');
}

export function requestPasswordReset(api, form) {
  return api.post('/auth/reset', form);
}

/** @returns {Promise<Session>} */
export function confirmPasswordReset(api, form) {
  return api.post('/auth/reset/confirm', form);
}

/** @returns {Promise<Session>} */
export function acceptInvitation(api, form) {
  return api.post('/auth/invitation/accept', form);
}

/** @returns {Promise<Session['user']>} */
export function fetchCurrentUser(api) {
  return api.get('/me');
}
