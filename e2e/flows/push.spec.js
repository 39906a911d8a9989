import { createOfferScenario, listDevRecords } from '../support/api';
import { getChatPath, sendMessages } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('opens the conversation from the push that an unread message caused', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const token = `android:${helper.id}`;
  const page = await openApp({
    user: helper,
    device: { push: { initialStatus: 'granted', token } },
  });
  const tokenUpload = page.waitForResponse((response) =>
    response.request().postData()?.includes(token),
  );
  await page.reload();
  await tokenUpload;
  await sendMessages(requester, conversation, ['Is five o’clock fine?']);
  await expect.poll(() => listDevRecords('push', { token })).toHaveLength(1);
  const [{ data }] = await listDevRecords('push', { token });

  await page.evaluate(
    (path) => window.fakeDevice.pushService.triggerReceive({ path, wasTapped: true }),
    data.path,
  );

  await expect(page.getByLabel(/^Dana L\.: Is five o’clock fine/)).toBeVisible();
});

test('opens the conversation of a push that started the app, with the Feed behind it', async ({
  openApp,
}) => {
  const { requester, conversation } = await createOfferScenario();

  const page = await openApp({
    user: requester,
    device: { push: { launchPath: getChatPath(conversation) } },
  });

  await expect(page.getByRole('button', { name: 'Choose as helper' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});
