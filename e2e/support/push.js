import { listDevRecords } from './api';
import { expect } from './fixtures';

export function waitForTokenUpload(page, token) {
  return page.waitForResponse((response) => response.request().postData()?.includes(token));
}

/** Waits until the server has sent one push to `token`, and returns it. */
export async function waitForPush(token) {
  await expect.poll(() => listDevRecords('push', { token })).toHaveLength(1);
  const [push] = await listDevRecords('push', { token });
  return push;
}

export function tapPush(page, push) {
  return page.evaluate(
    (path) => window.fakeDevice.pushService.triggerReceive({ path, wasTapped: true }),
    push.data.path,
  );
}
