// Responses that a reverse proxy sends itself, without the server's error body.
const PROXY_ERROR_CODES = {
  413: 'payload_too_large',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

/** The server's error body as an Error. `code` is 'network_error' when no response arrived. */
export class ApiError extends Error {
  constructor({ code, message, fieldErrors = {}, retryAfterSeconds, remainingAttempts }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
    this.remainingAttempts = remainingAttempts;
  }
}

export function toApiError({ response, message }) {
  if (!response) {
    return new ApiError({ code: 'network_error', message });
  }
  if (response.data?.code) {
    return new ApiError(response.data);
  }
  return new ApiError({ code: PROXY_ERROR_CODES[response.status] ?? 'internal_error', message });
}

export function isTransientError(error) {
  return error.code === 'network_error' || error.code === 'service_unavailable';
}
