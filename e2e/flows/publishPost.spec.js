import { API_URL } from '../support/addresses';
import { callApi, createNearbyUser, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getCard, openTab } from '../support/locators';
import { fetchPost, fillNewPost, getLocatedUserOptions, publishPost } from '../support/posts';

const TITLE = 'Two hands to carry a sofa';

test("a published post is listed in My Posts and in a nearby user's Feed", async ({ openApp }) => {
  const author = await createUser();
  const page = await openApp(getLocatedUserOptions(author));

  await fillNewPost(page, TITLE);
  await publishPost(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'My Posts');

  await expect(page.getByRole('radio', { name: 'Open' })).toBeChecked();
  await expect(getCard(page, TITLE)).toContainText('No offers yet');
  const nearbyUserPage = await openApp(getLocatedUserOptions(await createNearbyUser(author)));
  await expect(getCard(nearbyUserPage, TITLE)).toContainText(/~0\.[12] km/);
});

test('a title of 79 letters and one emoji is stored intact', async ({ openApp }) => {
  const title = `${'a'.repeat(79)}😀`;
  const author = await createUser();
  const page = await openApp(getLocatedUserOptions(author));

  await fillNewPost(page, title);
  const postId = await publishPost(page);

  expect(await fetchPost(author, postId)).toMatchObject({ title });
});

test('today picked at 00:30 in Jerusalem is the same date in New York', async ({ openApp }) => {
  const nextYear = new Date().getFullYear() + 1;
  const author = await createUser();
  const page = await openApp(getLocatedUserOptions(author));
  await fillNewPost(page, TITLE);
  await page.clock.setSystemTime(`${nextYear}-03-10T00:30+02:00`);

  await getButton(page, /^Needed by/).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  const postId = await publishPost(page);

  const newYorkPage = await openApp({
    user: author,
    path: `/posts/${postId}`,
    timezoneId: 'America/New_York',
  });
  await expect(
    newYorkPage.getByText(`By 10 March ${nextYear}`).filter({ visible: true }),
  ).toBeVisible();
});

test('a retry with changed text after a lost response yields one post', async ({ openApp }) => {
  const author = await createUser();
  const page = await openApp(getLocatedUserOptions(author));
  await fillNewPost(page, TITLE);
  await page.route(
    `${API_URL}/posts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/can’t reach the server/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Title' }).fill('Four hands to carry a piano');
  await publishPost(page);

  const { results } = await callApi(author, 'GET', '/me/posts');
  expect(results).toMatchObject([{ title: 'Four hands to carry a piano' }]);
});
