import { callApi, createUser } from '../support/api';
import { sendMessages } from '../support/chat';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots } from '../support/screenshots';
import { CHAT_CONTENT, createActiveChat, createPostWithOffer } from './chatScenario';

defineScreenshots('Inbox', async ({ openApp, captureScreen, t, language }) => {
  const content = CHAT_CONTENT[language];
  const { requester, helper, conversation } = await createActiveChat(content);
  for (const { text, ...offerFields } of content.otherOffers) {
    const offer = await createPostWithOffer(requester, offerFields);
    if (offer.post.category === 'other') {
      await callApi(requester, 'DELETE', `/posts/${offer.post.id}`);
    }
    await sendMessages(offer.helper, offer.conversation, [text]);
  }
  await sendMessages(requester, conversation, [content.thanks]);
  const page = await openApp({ user: requester, path: '/inbox' });
  await page.getByRole('button', { name: helper.displayName }).click();
  await page.waitForResponse(/unread-count/);
  await page.getByRole('button', { name: t('actions.back') }).click();
  await captureScreen(page, 'inbox');

  await page.context().setOffline(true);
  await captureScreen(page, 'inbox-offline');
});

defineScreenshots('Inbox without rows', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser(), path: '/inbox' });
  await page.getByText(t('inbox.emptyTitle')).waitFor();
  await captureScreen(page, 'inbox-empty');

  await captureQueryStates({ captureScreen, t }, page, 'inbox', '/conversations');
});
