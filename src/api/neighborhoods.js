import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Point']} point
 * @returns {Promise<Schemas['Neighborhood']>}
 */
export function getNearestNeighborhood(point) {
  return apiClient.get('/neighborhoods/nearest', { params: point });
}
