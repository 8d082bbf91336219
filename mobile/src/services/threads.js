/** @typedef {import('./generated/api').components['schemas']['ThreadResponse']} Thread */

export const threadKeys = {
  getList: (filters) => ['threads', 'list', filters],
  getDetail: (threadId) => ['threads', 'detail', threadId],
};

export function fetchThreads(api, params) {
  return api.get('/threads', { params });
}

/** @returns {Promise<Thread>} */
export function fetchThread(api, threadId) {
  return api.get(`/threads/${threadId}`);
}

export function createThread(api, form) {
  return api.post('/threads', form);
}

export function setThreadStatus(api, threadId, status) {
  return api.post(`/threads/${threadId}/${status === 'open' ? 'reopen' : 'close'}`);
}

export function markThreadRead(api, threadId, sequence) {
  return api.put(`/threads/${threadId}/read-marker`, { sequence });
}
