const INITIAL_DELAY_MS = 1000;
export const MAX_BACKOFF_DELAY_MS = 15_000;

/** A timer for `callback` whose delay doubles with each `schedule()` until `reset()`. */
export function createBackoffTimer(callback) {
  let attemptCount = 0;
  let timer = null;

  return {
    schedule() {
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, MAX_BACKOFF_DELAY_MS);
      // Jitter spreads out the clients that one server restart disconnected together.
      const jitterMs = (Math.random() * delayMs) / 2;
      attemptCount += 1;
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs - jitterMs);
    },

    reset() {
      attemptCount = 0;
      clearTimeout(timer);
    },
  };
}
