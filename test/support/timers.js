import { act } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 5;
const QUERY_FLUSH_DURATION_MS = 20;
const UPDATE_FLUSH_DURATION_MS = 1500;
// Twice the persister's throttle, for a write that is queued behind another.
const CACHE_WRITE_DURATION_MS = 2000;

/** Runs the fake timers, and the promises between them, for `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// React renders between `act` calls, and each render can start a request or a timer.
async function advanceTimeInSteps(durationMs) {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex += 1) {
    await advanceTime(durationMs / FLUSH_STEP_COUNT);
  }
}

/** Completes a chain of dependent requests, without reaching any debounce or timeout. */
export function flushQueries() {
  return advanceTimeInSteps(QUERY_FLUSH_DURATION_MS);
}

/** Also completes the delayed work that follows a socket event, such as a batched refetch. */
export function flushUpdates() {
  return advanceTimeInSteps(UPDATE_FLUSH_DURATION_MS);
}

export function flushCacheWrites() {
  return advanceTime(CACHE_WRITE_DURATION_MS);
}

export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

export function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}
