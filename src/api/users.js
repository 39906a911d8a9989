import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserProfile']>} */
export function getUserProfile(userId) {
  return apiClient.get(`/users/${encodeURIComponent(userId)}`);
}

/** @returns {Promise<Schemas['RatingPage']>} */
export function listUserRatings(userId, cursor) {
  return apiClient.get(`/users/${encodeURIComponent(userId)}/ratings`, { params: { cursor } });
}
