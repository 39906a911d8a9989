import { callApi, createPost } from '../support/api';
import { getButton, getCard } from '../support/locators';
import { assignScenarioHelper, createPostScenario, POST_CONTENT } from '../support/postContent';
import { swipeCard } from '../support/posts';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('my posts', async (context) => {
  const { openApp, captureScreen, t, language } = context;
  const { author, helper, nearbyUser, post, postPath } = await createPostScenario(language);
  const { otherPosts } = POST_CONTENT[language];
  await callApi(helper, 'POST', `${postPath}/offers`);
  await callApi(nearbyUser, 'POST', `${postPath}/offers`);
  for (const fields of otherPosts) {
    await createPost(author, fields);
  }
  const page = await openApp({ user: author, path: '/my-posts' });

  await swipeCard(page, getCard(page, otherPosts[0].title), language);
  await captureScreen(page, 'my-posts');

  await getButton(page, t('myPosts.openMenu', { title: post.title })).click();
  await captureScreen(page, 'my-posts-menu');
  await getButton(page, t('actions.cancel')).click();

  await page.context().setOffline(true);
  await captureScreen(page, 'my-posts-offline');

  const emptyPage = await openApp({ user: nearbyUser, path: '/my-posts' });
  await emptyPage.getByText(t('myPosts.empty.noPosts.title')).waitFor();
  await captureScreen(emptyPage, 'my-posts-empty');
  await captureQueryStates(context, emptyPage, 'my-posts', '/me/posts');
});

defineScreenshots('my finished posts', async ({ openApp, captureScreen, t, language }) => {
  const scenario = await createPostScenario(language);
  await assignScenarioHelper(scenario);
  await callApi(scenario.author, 'POST', `${scenario.postPath}/complete`);
  const page = await openApp({ user: scenario.author, path: '/my-posts' });

  await page.getByRole('radio', { name: t('myPosts.segments.done') }).click();
  await getCard(page, scenario.post.title).waitFor();
  await captureScreen(page, 'my-posts-done');

  await page.getByRole('radio', { name: t('myPosts.segments.closed') }).click();
  await page.getByText(t('myPosts.empty.closed.title')).waitFor();
  await captureScreen(page, 'my-posts-empty-segment');
});
