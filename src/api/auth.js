import { apiClient, formatAuthorizationHeader } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function requestCode(phoneE164) {
  return apiClient.post('/auth/request-code', { phoneE164 });
}

export function verifyCode({ phone, code }) {
  return apiClient.post('/auth/verify', { phone, code });
}

/** @returns {Promise<void>} */
export function revokeToken(token) {
  return apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: formatAuthorizationHeader(token) },
  });
}
