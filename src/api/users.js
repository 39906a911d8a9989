import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserProfile']>} */
export function getUserProfile(userId) {
  return apiClient.get(`/users/${userId}`);
}

/** @returns {Promise<Schemas['RatingPage']>} */
export function listUserRatings(userId, cursor) {
  return apiClient.get(`/users/${userId}/ratings`, { params: { cursor } });
}
