import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportRequest']} report
 * @returns {Promise<Schemas['Report']>}
 */
export function createReport(report) {
  return apiClient.post('/reports', report);
}
