/**
 * A PushService without a platform behind it.
 * `promptResult` is the status that the permission prompt produces.
 */
export function createFakePushService({
  initialStatus = 'undetermined',
  promptResult = 'granted',
  token = `android:fake-${Math.random().toString(36).slice(2)}`,
} = {}) {
  const handlers = new Set();
  let status = initialStatus;
  let launchPush = null;

  return {
    token,
    receivedPushes: [],

    async register({ shouldPrompt = true } = {}) {
      if (shouldPrompt && status === 'undetermined') {
        status = promptResult;
      }
      return status === 'granted' ? { status, token } : { status };
    },

    onReceive(handler) {
      handlers.add(handler);
      if (launchPush) {
        handler(launchPush);
        launchPush = null;
      }
      return () => handlers.delete(handler);
    },

    /** Delivers `{path, wasTapped}`. Before any handler exists, it acts as a cold start. */
    triggerReceive(push) {
      this.receivedPushes.push(push);
      if (handlers.size === 0) {
        launchPush = push;
      }
      handlers.forEach((handler) => handler(push));
    },
  };
}
