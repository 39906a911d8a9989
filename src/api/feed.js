import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

/**
 * @param {Operations['listPosts']['parameters']['query']} params
 * @returns {Promise<Schemas['PostPage']>}
 */
export function listPosts(params) {
  return apiClient.get('/posts', { params });
}

/**
 * @param {Operations['listPins']['parameters']['query']} params
 * @returns {Promise<Schemas['PinList']>}
 */
export function listPins(params) {
  return apiClient.get('/posts/pins', { params });
}
