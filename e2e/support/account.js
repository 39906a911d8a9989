import { randomInt } from 'node:crypto';

import { callApi, createOffer, createPost, getLatestCode } from './api';

/** Context options that give a browser its own client address, and so its own code limits. */
export function createClientAddressOptions() {
  return {
    extraHTTPHeaders: { 'X-Forwarded-For': `127.2.${randomInt(256)}.${randomInt(1, 255)}` },
  };
}

/** Goes through the English number and code screens. */
export async function signInWithCode(page, phoneE164, typedNumber = phoneE164) {
  await page.getByLabel('Your phone number').fill(typedNumber);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  await codeInput.pressSequentially(await getLatestCode(phoneE164));
}

/** Clicks `button`, and answers the photo picker that it opens with `file`. */
export async function pickPhoto(button, file) {
  const fileChooserPromise = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooserPromise).setFiles(file);
}

/** Completes a post of `requester` with `helper`, and gives the helper `rating`. */
export async function rateHelper({ requester, helper, rating }) {
  const post = await createPost(requester);
  await createOffer(helper, post);
  await callApi(requester, 'PUT', `/posts/${post.id}/helper`, { helperId: helper.id });
  await callApi(requester, 'POST', `/posts/${post.id}/complete`);
  await callApi(requester, 'POST', `/posts/${post.id}/ratings`, rating);
}
