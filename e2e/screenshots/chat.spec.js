import { randomUUID } from 'node:crypto';

import { callApi, createNearbyUser } from '../support/api';
import {
  createNumberedTexts,
  emitEvents,
  getConversationPath,
  scrollMessageList,
  sendMessages,
  submitMessage,
} from '../support/chat';
import { getButton } from '../support/locators';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots } from '../support/screenshots';
import { CHAT_CONTENT, createActiveChat, createFreshOffer } from './chatScenario';

const TYPING_INTERVAL_MS = 1000;

defineScreenshots('Chat from offer to rating', async ({ openApp, captureScreen, t, language }) => {
  const content = CHAT_CONTENT[language];
  const { requester, helper, post, conversation } = await createActiveChat(content);
  const page = await openApp({ user: requester, path: getConversationPath(conversation) });
  await submitMessage(page, content.thanks, t('chat.composer.send'));
  const typingTimer = setInterval(
    () => emitEvents(helper, 'typing', [{ conversationId: conversation.id }]),
    TYPING_INTERVAL_MS,
  );
  await page.getByText(t('chat.presence.typing')).waitFor();
  await captureScreen(page, 'chat');
  clearInterval(typingTimer);

  await callApi(requester, 'PUT', `/posts/${post.id}/helper`, { helperId: helper.id });
  await getButton(page, t('chat.actions.openMenu')).click();
  await captureScreen(page, 'chat-menu');
  await getButton(page, t('chat.actions.startReportMode')).click();
  await captureScreen(page, 'chat-report-message');
  await getButton(page, t('actions.cancel')).click();

  await page.context().setOffline(true);
  await submitMessage(page, content.unsentText, t('chat.composer.send'));
  await captureScreen(page, 'chat-offline');
  await page.context().setOffline(false);
  await page.getByText(t('chat.deliveryStatus.sending')).waitFor({ state: 'hidden' });

  await callApi(helper, 'POST', `/posts/${post.id}/complete`);
  await page.getByRole('button', { name: t('chat.actions.rate'), exact: true }).waitFor();
  await captureScreen(page, 'chat-done');
});

defineScreenshots('Chat of a helper', async ({ openApp, captureScreen, t, language }) => {
  const { requester, helper: otherHelper, post } = await createFreshOffer(CHAT_CONTENT[language]);
  const page = await openApp({
    user: await createNearbyUser(requester),
    path: `/posts/${post.id}`,
  });
  await getButton(page, t('postDetail.actions.offer')).click();
  await page.getByText(t('pushSuggestion.title')).waitFor();
  await captureScreen(page, 'push-permission');
  await getButton(page, t('pushSuggestion.dismiss')).click();
  await captureScreen(page, 'chat-fresh-offer');

  await callApi(requester, 'PUT', `/posts/${post.id}/helper`, { helperId: otherHelper.id });
  await page
    .getByText(t('chat.events.other_helper_assigned'))
    .first()
    .waitFor({ state: 'attached' });
  await captureScreen(page, 'chat-other-helper');

  await callApi(requester, 'DELETE', `/posts/${post.id}`);
  await page.getByRole('button', { name: t('postStatus.removed') }).waitFor();
  await captureScreen(page, 'chat-post-removed');
});

defineScreenshots('Read-only chats', async ({ openApp, captureScreen, t, language }) => {
  const content = CHAT_CONTENT[language];
  const { requester, helper, conversation } = await createActiveChat(content);
  const page = await openApp({ user: requester, path: getConversationPath(conversation) });
  await page.getByText(content.greeting).waitFor();
  await page.context().setOffline(true);
  await submitMessage(page, content.unsentText, t('chat.composer.send'));
  await callApi(helper, 'PUT', `/me/blocks/${requester.id}`);
  await page.context().setOffline(false);
  await page.getByText(t('chat.deliveryStatus.failed')).waitFor();
  await captureScreen(page, 'chat-failed-unavailable');
  await getButton(page, t('chat.actions.discard')).click();
  await captureScreen(page, 'chat-discard');
  await getButton(page, t('chat.actions.confirmDiscard')).click();

  await callApi(requester, 'PUT', `/me/blocks/${helper.id}`);
  await page.goto(getConversationPath(conversation));
  await page.getByText(t('chat.readOnly.blocked')).waitFor();
  await captureScreen(page, 'chat-blocked');

  await callApi(helper, 'DELETE', '/me');
  await page.goto(getConversationPath(conversation));
  await page.getByText(t('chat.readOnly.deleted')).waitFor();
  await captureScreen(page, 'chat-former-neighbor');
});

defineScreenshots(
  'Chat with the longest content',
  async ({ openApp, captureScreen, t, language }) => {
    const content = CHAT_CONTENT[language];
    const { requester, helper, conversation } = await createFreshOffer({
      ...content,
      helperName: content.longName,
      title: content.longTitle,
    });
    const longUrl = `https://maps.example.org/${'florentin'.repeat(8)}`;
    await sendMessages(helper, conversation, [
      ...createNumberedTexts(content.greeting, 15),
      longUrl,
    ]);
    const page = await openApp({ user: requester, path: '/inbox' });
    await page.getByText(longUrl).waitFor();
    await captureScreen(page, 'inbox-longest');

    await page.getByText(longUrl).click();
    await page.getByRole('textbox').fill(content.greeting.repeat(50));
    await captureScreen(page, 'chat-longest');

    await page.getByRole('textbox').fill(content.thanks);
    await scrollMessageList(page, -500);
    await page.getByRole('button', { name: t('chat.actions.scrollToLatest') }).waitFor();
    await sendMessages(helper, conversation, content.answers);
    await captureScreen(page, 'chat-new-messages');
  },
);

defineScreenshots('Chat that cannot load', async ({ openApp, captureScreen, t, language }) => {
  const { requester, conversation } = await createFreshOffer(CHAT_CONTENT[language]);
  const path = getConversationPath(conversation);
  const page = await openApp({ user: requester, path: getConversationPath({ id: randomUUID() }) });
  await page.getByText(t('chat.notFoundTitle')).waitFor();
  await captureScreen(page, 'chat-not-found');

  await page.goto(path);
  await captureQueryStates({ captureScreen, t }, page, 'chat', `${path}/messages`);

  await page.context().setOffline(true);
  await submitMessage(page, CHAT_CONTENT[language].unsentText, t('chat.composer.send'));
  await page.getByText(t('chat.deliveryStatus.sending')).waitFor();
  await captureScreen(page, 'chat-unsent-without-history');
});
