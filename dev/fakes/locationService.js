export const TEL_AVIV_POINT = { lat: 32.0566, lng: 34.7698 };

/**
 * `promptResult` is the status that the permission prompt produces.
 * With `isSlow`, a position never arrives.
 */
export function createFakeLocationService({
  initialStatus = 'undetermined',
  promptResult = 'granted',
  point = TEL_AVIV_POINT,
  isSlow = false,
} = {}) {
  let status = initialStatus;

  return {
    async getStatus() {
      return status;
    },

    async requestPermission() {
      if (status === 'undetermined' || status === 'denied') {
        status = promptResult;
      }
      return status;
    },

    async getCurrentPoint() {
      if (status !== 'granted') {
        throw new Error(`getCurrentPoint requires status 'granted', got '${status}'`);
      }
      return isSlow ? new Promise(() => {}) : point;
    },
  };
}
