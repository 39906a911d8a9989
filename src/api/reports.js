import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportRequest']} report
 * @returns {Promise<void>}
 */
export function createReport(report) {
  return apiClient.post('/reports', report);
}
