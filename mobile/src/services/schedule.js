export const scheduleKeys = {
  getWeek: (startDate) => ['schedule', 'week', startDate],
  getSuggestions: (params) => ['schedule', 'suggestions', params],
  getDayMovePreview: (form) => ['schedule', 'move-day', form],
  getDaysOff: (crewId) => ['days-off', crewId],
};

/** @returns {Promise<import('./generated/api').components['schemas']['ScheduleResponse']>} */
export function fetchSchedule(api, startDate) {
  return api.get('/schedule', { params: { startDate } });
}

export function fetchCrewSuggestions(api, params) {
  return api.get('/schedule/suggestions', { params });
}

export function bookVisit(api, requestId, form) {
  return api.post(`/requests/${requestId}/visits`, form);
}

export function bookFollowUp(api, visitId, form) {
  return api.post(`/visits/${visitId}/follow-up`, form);
}

export function reassignVisit(api, visitId, form) {
  return api.post(`/visits/${visitId}/reassign`, form);
}

export function cancelPlanVisit(api, visitId) {
  return api.post(`/visits/${visitId}/cancel`);
}

export function releaseVisit(api, visitId) {
  return api.post(`/visits/${visitId}/release`);
}

export function fetchDayMovePreview(api, params) {
  return api.get('/schedule/move-day', { params });
}

export function moveDay(api, form) {
  return api.post('/schedule/move-day', form);
}

export function fetchDaysOff(api, params) {
  return api.get('/days-off', { params });
}

export function createDaysOff(api, form) {
  return api.post('/days-off', form);
}

export function deleteDaysOff(api, daysOffId) {
  return api.delete(`/days-off/${daysOffId}`);
}
