/** @typedef {import('./generated/api').components['schemas']['PlanResponse']} Plan */

export const planKeys = {
  getList: (filters) => ['plans', 'list', filters],
  getDetail: (planId) => ['plans', 'detail', planId],
  getPreview: (schedule) => ['plans', 'preview', schedule],
};

export function fetchPlans(api, params) {
  return api.get('/plans', { params });
}

/** @returns {Promise<Plan>} */
export function fetchPlan(api, planId) {
  return api.get(`/plans/${planId}`);
}

export function fetchPlanPreview(api, schedule) {
  return api.get('/plans/preview', { params: schedule });
}

/** @returns {Promise<Plan>} */
export function createPlan(api, form) {
  return api.post('/plans', form);
}

/** `action` is 'pause', 'resume' or 'cancel'. Only 'pause' takes a `form`. */
export function changePlan(api, planId, action, form) {
  return api.post(`/plans/${planId}/${action}`, form);
}

export function pauseOwnerPlans(api, ownerId) {
  return api.post(`/owners/${ownerId}/pause-plans`);
}
