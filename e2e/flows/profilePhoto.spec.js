import { pickPhoto } from '../support/account';
import { callApi, createOfferScenario } from '../support/api';
import { getConversationPath } from '../support/chat';
import { expect, test } from '../support/fixtures';

function getAspectRatio(page, photoUrl) {
  return page
    .locator(`img[src="${photoUrl}"]:visible`)
    .first()
    .evaluate(async (image) => {
      await image.decode();
      return image.naturalWidth / image.naturalHeight;
    });
}

test('a rectangular photo is shown square on Profile and in conversations', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const profilePage = await openApp({ user: helper, path: '/profile' });
  const file = {
    name: 'portrait.png',
    mimeType: 'image/png',
    buffer: await profilePage.screenshot(),
  };

  await pickPhoto(profilePage.getByRole('button', { name: 'Add a profile photo' }), file);
  await expect(profilePage.getByRole('button', { name: 'Change profile photo' })).toBeVisible();

  const { photoUrl } = await callApi(helper, 'GET', '/me');
  expect(await getAspectRatio(profilePage, photoUrl)).toBe(1);
  const chatPage = await openApp({ user: requester, path: getConversationPath(conversation) });
  expect(await getAspectRatio(chatPage, photoUrl)).toBe(1);
});
