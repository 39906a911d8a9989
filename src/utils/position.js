import { roundPoint } from './geo';

/**
 * @typedef {object} Position
 * @property {import('./geo').Point | null} point Rounded to about 100 m.
 * @property {string} status The location service's status, or 'unavailable' without a fix in time.
 */

const UNAVAILABLE_POSITION = { status: 'unavailable', point: null };

/**
 * Never prompts for permission.
 * @returns {Promise<Position>}
 */
export async function readPosition(locationService, timeoutMs) {
  const status = await locationService.getStatus();
  if (status !== 'granted') {
    return { status, point: null };
  }
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(UNAVAILABLE_POSITION), timeoutMs);
    locationService
      .getCurrentPoint()
      .then((point) => resolve({ status, point: roundPoint(point) }))
      .catch(() => resolve(UNAVAILABLE_POSITION))
      .finally(() => clearTimeout(timer));
  });
}
