import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AlertSubscription']>} */
export function getAlertSettings() {
  return apiClient.get('/me/alerts');
}

/**
 * @param {Schemas['AlertSubscriptionRequest']} settings
 * @returns {Promise<Schemas['AlertSubscription']>}
 */
export function updateAlertSettings(settings) {
  return apiClient.put('/me/alerts', settings);
}
