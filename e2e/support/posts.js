import { callApi } from './api';
import { expect } from './fixtures';
import { getButton } from './locators';

/** `openApp` options for a user at home, with location allowed and no push prompt. */
export function getLocatedUserOptions(user) {
  return {
    user,
    device: {
      location: { initialStatus: 'granted', point: user.homePoint },
      push: { initialStatus: 'denied' },
    },
  };
}

export function fetchPost(user, postId) {
  return callApi(user, 'GET', `/posts/${postId}`);
}

export async function fillNewPost(page, title) {
  await getButton(page, 'Post').first().click();
  await page.getByRole('radio', { name: 'Moving' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

/** Returns the id of the post whose Post Detail opens. */
export async function publishPost(page) {
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Your request is live' })).toBeVisible();
  return new URL(page.url()).pathname.split('/').at(-1);
}

/** Drags `card` toward the start of the layout, which reveals its swipe actions. */
export async function swipeCard(page, card, language) {
  await card.waitFor();
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  const [startRatio, endRatio] = language === 'he' ? [0.1, 0.9] : [0.9, 0.1];

  await page.mouse.move(x + width * startRatio, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * endRatio, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
