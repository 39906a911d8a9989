import { apiClient, formatAuthorizationHeader } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CodeDelivery']>} */
export function requestCode(phoneE164) {
  return apiClient.post('/auth/request-code', { phoneE164 });
}

/**
 * @param {Schemas['SignInRequest']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export function verifyCode(credentials) {
  return apiClient.post('/auth/verify', credentials);
}

/** @returns {Promise<void>} */
export function revokeToken(token) {
  return apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: formatAuthorizationHeader(token) },
  });
}
