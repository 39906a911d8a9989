import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['CurrentUser']>} */
export function getCurrentUser() {
  return apiClient.get('/me');
}

/**
 * @param {Schemas['PatchedProfileRequest']} changes
 * @returns {Promise<Schemas['CurrentUser']>}
 */
export function updateCurrentUser(changes) {
  return apiClient.patch('/me', changes);
}

/** @returns {Promise<void>} */
export function deleteCurrentUser() {
  return apiClient.delete('/me');
}

/**
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<Schemas['CurrentUser']>}
 */
export function uploadPhoto(file, onProgress) {
  const body = new FormData();
  body.append('photo', file);
  return apiClient.putForm('/me/photo', body, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @returns {Promise<Schemas['CurrentUser']>} */
export function deletePhoto() {
  return apiClient.delete('/me/photo');
}
