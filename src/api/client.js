import { create as createAxios } from 'axios';

import { i18n } from '../utils/i18n';
import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

let authentication = null;

/** @param {{token: string, onRejected: () => void} | null} nextAuthentication */
export function setAuthentication(nextAuthentication) {
  authentication = nextAuthentication;
}

export function formatAuthorizationHeader(token) {
  return `Token ${token}`;
}

function addRequestHeaders(config) {
  config.headers['Accept-Language'] = i18n.language;
  if (authentication) {
    config.headers.Authorization ??= formatAuthorizationHeader(authentication.token);
  }
  return config;
}

// A late 401 for an earlier session's token must not end the current session.
function isCurrentTokenRejected({ response, config }) {
  return (
    response?.status === 401 &&
    authentication !== null &&
    config.headers.Authorization === formatAuthorizationHeader(authentication.token)
  );
}

function throwApiError(axiosError) {
  if (isCurrentTokenRejected(axiosError)) {
    authentication.onRejected();
  }
  throw toApiError(axiosError);
}

apiClient.interceptors.request.use(addRequestHeaders);
// Every call resolves to the response body, or rejects with an ApiError.
apiClient.interceptors.response.use((response) => response.data, throwApiError);
