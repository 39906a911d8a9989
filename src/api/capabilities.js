import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Capabilities']>} */
export function getCapabilities() {
  return apiClient.get('/capabilities');
}
