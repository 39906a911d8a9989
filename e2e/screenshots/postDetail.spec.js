import { TEXT_LIMITS } from '../../src/constants/limits';
import { callApi } from '../support/api';
import { getButton, getCard } from '../support/locators';
import { assignScenarioHelper, createPostScenario, POST_CONTENT } from '../support/postContent';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots, failRequests } from '../support/screenshots';

function repeatToLimit(text, { maxLength }) {
  return text.padEnd(maxLength, ` ${text}`);
}

defineScreenshots('post detail for a visitor', async ({ openApp, captureScreen, t, language }) => {
  const { helper, nearbyUser, postPath } = await createPostScenario(language);
  await callApi(helper, 'POST', `${postPath}/offers`);
  const page = await openApp({ user: nearbyUser, path: postPath });
  const offerButton = getButton(page, t('postDetail.actions.offer'));
  await offerButton.waitFor();
  await captureScreen(page, 'post-detail');

  await page.context().setOffline(true);
  await captureScreen(page, 'post-detail-offline');
  await page.context().setOffline(false);

  await failRequests(page, `${postPath}/offers`, {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 7200,
  });
  await offerButton.click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'post-detail-offer-limit');
});

defineScreenshots('unavailable post', async (context) => {
  const { openApp, captureScreen, t, language } = context;
  const scenario = await createPostScenario(language);
  const { author, nearbyUser, postPath } = scenario;
  await assignScenarioHelper(scenario);
  const page = await openApp({ user: nearbyUser, path: postPath });
  await getButton(page, t('postDetail.actions.browse')).waitFor();
  await captureScreen(page, 'post-detail-not-open');

  await callApi(author, 'DELETE', postPath);
  await page.reload();
  await getButton(page, t('actions.continue')).waitFor();
  await captureScreen(page, 'post-detail-removed');

  await captureQueryStates(context, page, 'post-detail', postPath);
});

defineScreenshots('longest and blocked post', async ({ openApp, captureScreen, t, language }) => {
  const { author, nearbyUser, postPath } = await createPostScenario(language);
  const { title, body, longestName } = POST_CONTENT[language];
  await callApi(author, 'PATCH', '/me', { displayName: longestName });
  await callApi(author, 'PATCH', postPath, {
    title: repeatToLimit(title, TEXT_LIMITS.postTitle),
    body: repeatToLimit(body, TEXT_LIMITS.postBody),
  });
  const page = await openApp({ user: nearbyUser, path: postPath });
  await getCard(page, longestName).waitFor();
  await captureScreen(page, 'post-detail-longest');

  await callApi(author, 'PUT', `/me/blocks/${nearbyUser.id}`);
  await page.reload();
  await getButton(page, t('actions.continue')).waitFor();
  await captureScreen(page, 'post-detail-blocked');
});

defineScreenshots('post detail for the owner', async ({ openApp, captureScreen, t, language }) => {
  const { author, helper, nearbyUser, postPath } = await createPostScenario(language);
  const page = await openApp({ user: author, path: postPath });
  await getButton(page, t('postDetail.shareInvitation.action')).waitFor();
  await captureScreen(page, 'post-owner-published');

  await callApi(nearbyUser, 'POST', `${postPath}/offers`);
  await callApi(helper, 'POST', `${postPath}/offers`);
  await page.reload();
  await getCard(page, helper.displayName).waitFor();
  await captureScreen(page, 'post-owner-offers');

  await getButton(page, t('postDetail.actions.close')).click();
  await captureScreen(page, 'post-close-sheet');
  await getButton(page, t('closePost.cancel')).click();

  await getButton(page, t('postDetail.actions.delete')).click();
  await captureScreen(page, 'post-delete-sheet');
  await getButton(page, t('deletePost.cancel')).click();

  await getCard(page, helper.displayName).click();
  await getButton(page, t('chat.actions.assignHelper')).click();
  await captureScreen(page, 'post-assign-sheet');
});

defineScreenshots('post with a helper', async ({ openApp, captureScreen, t, language }) => {
  const scenario = await createPostScenario(language);
  const { author, helper, nearbyUser, postPath } = scenario;
  await callApi(nearbyUser, 'POST', `${postPath}/offers`);
  await assignScenarioHelper(scenario);
  const page = await openApp({ user: author, path: postPath });
  await getCard(page, helper.displayName).waitFor();
  await captureScreen(page, 'post-owner-in-progress');

  await getButton(page, t('chat.actions.unassignHelper')).click();
  await captureScreen(page, 'post-unassign-sheet');
  await getButton(page, t('actions.cancel')).click();

  await getButton(page, t('chat.actions.completePost')).click();
  await captureScreen(page, 'post-complete-sheet');
  await getButton(page, t('completePost.confirm')).click();
  await getButton(page, t('rate.later')).click();
  await captureScreen(page, 'post-owner-done');

  const helperPage = await openApp({ user: helper, path: postPath });
  await getButton(helperPage, t('postDetail.actions.openChat')).waitFor();
  await captureScreen(helperPage, 'post-helper-done');
});

defineScreenshots('public preview', async ({ openApp, captureScreen, t, language }) => {
  const { post } = await createPostScenario(language);
  const page = await openApp({ path: `/p/${post.publicSlug}` });
  await getButton(page, t('publicPreview.signInToHelp')).waitFor();
  await captureScreen(page, 'public-preview');

  await page.goto('/p/aaaaaaaaaa');
  await getButton(page, t('actions.continue')).waitFor();
  await captureScreen(page, 'public-preview-not-found');
});
