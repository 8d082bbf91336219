const RETRYABLE_STATUSES = [408, 429];

/** A failed call. `status` is undefined when no response arrived. The app translates `code`. */
export class ApiError extends Error {
  constructor({ code, detail, status, fields }) {
    super(detail ?? code);
    Object.assign(this, { name: 'ApiError', code, status, fields });
  }

  get isConnectionFailure() {
    return this.code === 'offline' || this.code === 'timeout';
  }

  /** The same call may succeed later, and may even have succeeded already. */
  get isRetryable() {
    return (
      this.isConnectionFailure || this.status >= 500 || RETRYABLE_STATUSES.includes(this.status)
    );
  }
}

export function convertAxiosError(error) {
  if (error.response) {
    const { status, data } = error.response;
    return new ApiError({ code: 'unknown', ...(data?.code && data), status });
  }
  const codes = { ERR_CANCELED: 'cancelled', ECONNABORTED: 'timeout', ETIMEDOUT: 'timeout' };
  return new ApiError({ code: codes[error.code] ?? 'offline', detail: error.message });
}
