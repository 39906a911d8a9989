import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CurrentUser']>} */
export function getCurrentUser() {
  return apiClient.get('/me');
}

/** @returns {Promise<Schemas['CurrentUser']>} */
export function updateCurrentUser(changes) {
  return apiClient.patch('/me', changes);
}
