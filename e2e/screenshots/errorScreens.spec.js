import { buildNearbyPosts, openNearby, servePosts } from '../support/feedContent';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('unknown route', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ path: '/unknown' });
  await page.getByText(t('states.notFoundTitle')).waitFor();
  await captureScreen(page, 'not-found');
});

defineScreenshots('render error', async ({ openApp, captureScreen, t, language }) => {
  const [post] = buildNearbyPosts(language);
  const malformedPost = { ...post, author: null };
  const page = await openNearby(openApp, '/', (newPage) => servePosts(newPage, [malformedPost]));
  await page.getByText(t('states.crashTitle')).waitFor();
  await captureScreen(page, 'crash');
});
