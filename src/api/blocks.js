import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicUserPage']>} */
export function listBlockedUsers(cursor) {
  return apiClient.get('/me/blocks', { params: { cursor } });
}

/** @returns {Promise<void>} */
export function blockUser(userId) {
  return apiClient.put(`/me/blocks/${userId}`);
}

/** @returns {Promise<void>} */
export function unblockUser(userId) {
  return apiClient.delete(`/me/blocks/${userId}`);
}
