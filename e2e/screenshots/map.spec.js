import { buildNearbyPosts, openNearby, servePosts } from '../support/feedContent';
import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

const MAX_PIN_COUNT = 300;

function selectRadius(page, t, radiusKm) {
  return page.getByRole('radio', { name: t('distance.radius', { radiusKm }) }).click();
}

defineScreenshots('Map', async ({ openApp, captureScreen, t, language }) => {
  const posts = buildNearbyPosts(language);
  const page = await openNearby(openApp, '/map', (newPage) => servePosts(newPage, posts));
  const cluster = page.getByRole('button', { name: t('map.clusterLabel', { count: 2 }) });
  await cluster.waitFor();
  await captureScreen(page, 'map');

  await cluster.click();
  await captureScreen(page, 'map-pin-list');
  await page.getByRole('button', { name: t('actions.close'), exact: true }).click();

  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'map-offline');
});

defineScreenshots('Map notices', async ({ openApp, captureScreen, t, language }) => {
  const page = await openNearby(openApp, '/map', (newPage) => servePosts(newPage, []));
  await page.getByText(t('feed.empty.title')).waitFor();
  await captureScreen(page, 'map-empty');

  const posts = Array.from({ length: MAX_PIN_COUNT }).flatMap(() => buildNearbyPosts(language));
  await servePosts(page, posts.slice(0, MAX_PIN_COUNT), { isTruncated: true });
  await selectRadius(page, t, 5);
  await page.getByText(t('map.truncated', { pinCount: MAX_PIN_COUNT })).waitFor();
  await captureScreen(page, 'map-truncated');

  await failRequests(page, '/posts/pins');
  await selectRadius(page, t, 10);
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'map-error');

  await stallRequests(page, '/posts/pins');
  await selectRadius(page, t, 1);
  await captureScreen(page, 'map-loading');
});
