import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EmailAddress']>} */
export function getEmailAddress() {
  return apiClient.get('/me/email');
}

/**
 * Also sends the confirmation mail, unless `email` is already confirmed.
 * @returns {Promise<Schemas['EmailAddress']>}
 */
export function setEmailAddress(email) {
  return apiClient.put('/me/email', { email });
}

/** @returns {Promise<Schemas['EmailAddress']>} */
export function deleteEmailAddress() {
  return apiClient.delete('/me/email');
}
