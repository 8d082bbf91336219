/** @typedef {import('./generated/api').components['schemas']['TeamMemberResponse']} TeamMember */

export const teamKeys = {
  list: ['team', 'list'],
  getDetail: (userId) => ['team', 'detail', userId],
};

export function fetchTeamMembers(api, params) {
  return api.get('/team', { params });
}

/** @returns {Promise<TeamMember>} */
export function fetchTeamMember(api, userId) {
  return api.get(`/team/${userId}`);
}

/** @returns {Promise<TeamMember>} */
export function inviteTeamMember(api, form) {
  return api.post('/team', form);
}

/** @returns {Promise<TeamMember>} */
export function updateTeamMember(api, userId, patch) {
  return api.patch(`/team/${userId}`, patch);
}

/** @param {'resend-invitation' | 'deactivate' | 'reactivate'} action */
export function postTeamMemberAction(api, userId, action) {
  return api.post(`/team/${userId}/${action}`);
}
