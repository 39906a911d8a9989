/**
 * A PushService without a platform behind it.
 * `promptResult` is the status that the permission prompt produces.
 * `launchPath` is the path of a notification whose tap started the app.
 */
export function createFakePushService({
  initialStatus = 'undetermined',
  promptResult = 'granted',
  token = `android:fake-${Math.random().toString(36).slice(2)}`,
  launchPath,
} = {}) {
  const handlers = new Set();
  let status = initialStatus;
  let launchPush = launchPath && { path: launchPath, wasTapped: true };

  return {
    token,
    receivedPushes: [],
    badgeCount: 0,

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

    async setBadgeCount(count) {
      this.badgeCount = count;
    },

    async dismissNotifications() {
      this.receivedPushes = [];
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
