import { createOfferScenario } from '../support/api';
import { getConversationPath, sendMessages } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { tapPush, waitForPush, waitForTokenUpload } from '../support/push';

test('opens the conversation from the push that an unread message caused', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const token = `android:${helper.id}`;
  const page = await openApp({
    user: helper,
    device: { push: { initialStatus: 'granted', token } },
  });
  const uploadPromise = waitForTokenUpload(page, token);
  await page.reload();
  await uploadPromise;
  await sendMessages(requester, conversation, ['Is five o’clock fine?']);
  const push = await waitForPush(token);

  await tapPush(page, push);

  await expect(page.getByLabel(/^Dana L\.: Is five o’clock fine/)).toBeVisible();
});

test('opens the conversation of a push that started the app, with the Feed behind it', async ({
  openApp,
}) => {
  const { requester, conversation } = await createOfferScenario();

  const page = await openApp({
    user: requester,
    device: { push: { launchPath: getConversationPath(conversation) } },
  });

  await expect(page.getByRole('button', { name: 'Choose as helper' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});
