import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PointRequest']} [viewerPoint] The origin of `distanceKm`; by default, the home point.
 * @returns {Promise<Schemas['PostDetail']>}
 */
export function getPost(postId, viewerPoint) {
  return apiClient.get(`/posts/${encodeURIComponent(postId)}`, { params: viewerPoint });
}

/** @returns {Promise<Schemas['PublicPost']>} */
export function getPublicPost(slug) {
  return apiClient.get(`/public/posts/${encodeURIComponent(slug)}`);
}

/** @returns {Promise<Schemas['PostDetailPage']>} */
export function listOwnPosts(status, cursor) {
  return apiClient.get('/me/posts', { params: { status, cursor } });
}

/**
 * @param {Schemas['PostCreationRequest']} fields
 * @returns {Promise<Schemas['PostDetail']>}
 */
export function createPost(fields) {
  return apiClient.post('/posts', fields);
}

/**
 * @param {Schemas['PatchedPostChangesRequest']} changes
 * @returns {Promise<Schemas['PostDetail']>}
 */
export function updatePost(postId, changes) {
  return apiClient.patch(`/posts/${postId}`, changes);
}

/** @returns {Promise<void>} */
export function deletePost(postId) {
  return apiClient.delete(`/posts/${postId}`);
}

/** @returns {Promise<Schemas['Conversation']>} */
export function createOffer(postId) {
  return apiClient.post(`/posts/${postId}/offers`);
}

/** @returns {Promise<Schemas['PostDetail']>} */
export function assignHelper(postId, helperId) {
  return apiClient.put(`/posts/${postId}/helper`, { helperId });
}

/** @returns {Promise<Schemas['PostDetail']>} */
export function unassignHelper(postId) {
  return apiClient.delete(`/posts/${postId}/helper`);
}

/** @returns {Promise<Schemas['PostDetail']>} */
export function completePost(postId) {
  return apiClient.post(`/posts/${postId}/complete`);
}

/** @returns {Promise<Schemas['PostDetail']>} */
export function closePost(postId) {
  return apiClient.post(`/posts/${postId}/close`);
}
