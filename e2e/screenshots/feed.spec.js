import { TEXT_LIMITS } from '../../src/constants/limits';
import { buildNearbyPosts, openNearby, servePosts } from '../support/feedContent';
import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

async function openFeed(openApp, posts, location) {
  const page = await openNearby(openApp, '/', (newPage) => servePosts(newPage, posts), location);
  await page.getByText(posts[0].title).waitFor();
  return page;
}

function repeatToLimit(text, { maxLength }) {
  return text.padEnd(maxLength, ` ${text}`);
}

function openAreaSheet(page, t) {
  const [labelPrefix] = t('feed.area.buttonLabel', { areaName: '' }).split(':');
  return page.getByRole('button', { name: labelPrefix }).click();
}

defineScreenshots('Feed', async ({ openApp, captureScreen, t, language }) => {
  const page = await openFeed(openApp, buildNearbyPosts(language));
  await captureScreen(page, 'feed');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: t('feed.filters.title') }).click();
  await captureScreen(page, 'feed-filters-sheet');
  await page.getByRole('button', { name: t('feed.filters.confirm') }).click();

  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'feed-offline');

  await page.getByRole('radio', { name: t('categories.handyman') }).click();
  await captureScreen(page, 'feed-offline-uncached');
});

defineScreenshots('Feed area', async ({ openApp, captureScreen, t, language }) => {
  const page = await openFeed(openApp, buildNearbyPosts(language), { initialStatus: 'blocked' });
  await openAreaSheet(page, t);
  await captureScreen(page, 'feed-area-sheet');

  await page.getByRole('radio', { name: t('feed.area.current') }).click();
  await page.getByText(t('location.notices.blocked')).waitFor();
  await captureScreen(page, 'feed-area-blocked');
});

defineScreenshots('Feed search', async ({ openApp, captureScreen, t, language }) => {
  const posts = buildNearbyPosts(language);
  const page = await openFeed(openApp, posts);
  await page.getByRole('button', { name: t('feed.search.label') }).click();

  await servePosts(page, posts.slice(0, 1));
  await page.getByRole('searchbox').fill({ en: 'sofa', he: 'ספה' }[language]);
  await page.getByText(posts[1].title).waitFor({ state: 'hidden' });
  await page.getByText(posts[0].title).waitFor();
  await captureScreen(page, 'feed-search');

  await servePosts(page, []);
  await page.getByRole('searchbox').fill({ en: 'piano', he: 'פסנתר' }[language]);
  await page.getByText(t('feed.empty.searchTitle')).waitFor();
  await captureScreen(page, 'feed-search-empty');
});

defineScreenshots('Feed without posts', async ({ openApp, captureScreen, t }) => {
  const page = await openNearby(openApp, '/', (newPage) => servePosts(newPage, []));
  await page.getByText(t('feed.empty.title')).waitFor();
  await captureScreen(page, 'feed-empty');

  await page.getByRole('radio', { name: t('categories.handyman') }).click();
  await page.getByRole('button', { name: t('feed.empty.widenRadius', { radiusKm: 10 }) }).click();
  await page.getByText(t('feed.empty.clearCategory')).waitFor();
  await captureScreen(page, 'feed-empty-category');

  await failRequests(page, '/posts');
  await page.getByRole('radio', { name: t('distance.radius', { radiusKm: 5 }) }).click();
  await page.getByText(t('states.errorTitle')).waitFor();
  await captureScreen(page, 'feed-error');

  await stallRequests(page, '/posts');
  await page.getByRole('radio', { name: t('feed.filters.allCategories') }).click();
  await captureScreen(page, 'feed-loading');
});

defineScreenshots('Feed with the longest content', async ({ openApp, captureScreen, language }) => {
  const [post, ...otherPosts] = buildNearbyPosts(language);
  const longestPost = {
    ...post,
    title: repeatToLimit(post.title, TEXT_LIMITS.postTitle),
    body: repeatToLimit(post.body, TEXT_LIMITS.postBody),
    neededBy: `${new Date().getFullYear() + 1}-09-28`,
    author: {
      ...post.author,
      displayName: repeatToLimit(post.author.displayName, TEXT_LIMITS.displayName),
    },
  };
  await captureScreen(await openFeed(openApp, [longestPost, ...otherPosts]), 'feed-longest');
});
