import { create as createAxios } from 'axios';

import { convertAxiosError } from './apiError';

const CALL_TIMEOUT_MS = 15_000;

/**
 * Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to the response body and
 * reject with an ApiError. They take axios's options, plus `idempotencyKey`.
 */
export function createApiClient({
  apiUrl,
  httpOptions,
  getToken,
  onUnauthorized = () => {},
  onReachabilityChange = () => {},
}) {
  const http = createAxios({
    baseURL: apiUrl,
    timeout: CALL_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    ...httpOptions,
  });

  function getAuthHeaders() {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function sendRequest({ idempotencyKey, headers, ...config }) {
    try {
      const response = await http.request({
        ...config,
        headers: { ...getAuthHeaders(), 'Idempotency-Key': idempotencyKey, ...headers },
      });
      onReachabilityChange(true);
      return response.data;
    } catch (cause) {
      const error = convertAxiosError(cause);
      if (error.code !== 'cancelled') onReachabilityChange(!error.isConnectionFailure);
      if (error.code === 'not_signed_in') onUnauthorized();
      throw error;
    }
  }

  function bindMethods(defaults) {
    const sendWithBody = (method) => (url, data, options) =>
      sendRequest({ method, url, data, ...defaults, ...options });
    return {
      get: (url, options) => sendRequest({ method: 'get', url, ...options }),
      delete: (url, options) => sendRequest({ method: 'delete', url, ...options }),
      post: sendWithBody('post'),
      put: sendWithBody('put'),
      patch: sendWithBody('patch'),
      withIdempotencyKey: (idempotencyKey) => bindMethods({ idempotencyKey }),
      /** The `{uri, headers}` with which a native image view or downloader fetches `path`. */
      getSource: (path) => ({ uri: apiUrl + path, headers: getAuthHeaders() }),
    };
  }

  return bindMethods({});
}
