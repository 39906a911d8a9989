import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CreateRatingRequest']} rating
 * @returns {Promise<Schemas['Rating']>}
 */
export function createRating(postId, rating) {
  return apiClient.post(`/posts/${postId}/ratings`, rating);
}
