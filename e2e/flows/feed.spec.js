import { offsetPoint } from '../../src/utils/geo';
import { API_URL } from '../support/addresses';
import { createNearbyUser, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';

const MAX_OPEN_POST_COUNT = 10;

/** Publishes "Request 1" to "Request `postCount`" near `user`, oldest first. */
async function createNumberedPosts(user, postCount) {
  let author;
  for (let index = 0; index < postCount; index += 1) {
    if (index % MAX_OPEN_POST_COUNT === 0) {
      author = await createNearbyUser(user);
    }
    await createPost(author, { title: `Request ${index + 1}` });
  }
}

test('a wider radius adds a farther post', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(user, {
    point: offsetPoint(user.homePoint, { northKm: 4.5, eastKm: 0 }),
  });
  const page = await openApp({ user });
  await expect(page.getByText('No requests nearby yet')).toBeVisible();

  await page.getByRole('radio', { name: '5 km' }).click();

  await expect(page.getByRole('button', { name: post.title })).toContainText(/~4\.\d km/);
});

test('a category hides the posts of other categories', async ({ openApp }) => {
  const user = await createUser();
  await createPost(user, { category: 'moving', title: 'Carry a sofa' });
  await createPost(user, { category: 'handyman', title: 'Fix a tap' });
  const page = await openApp({ user });
  await expect(page.getByText('Carry a sofa')).toBeVisible();

  await page.getByRole('radio', { name: 'Handyman' }).click();

  await expect(page.getByText('Carry a sofa')).toBeHidden();
  await expect(page.getByText('Fix a tap')).toBeVisible();
});

test('scrolling loads the posts after the first page', async ({ openApp }) => {
  const user = await createUser();
  await createNumberedPosts(user, 23);
  const page = await openApp({ user });
  await page.getByText('Request 23', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Request 1', { exact: true }).count()).toBe(1);
  }).toPass();
});

for (const [searchQuery, expectedTitle, otherTitle] of [
  ['LADDER', 'Change a light bulb', 'צריך מקדחה לשעה'],
  ['מקדחה', 'צריך מקדחה לשעה', 'Change a light bulb'],
]) {
  test(`a search for ${searchQuery} lists only the matching post`, async ({ openApp }) => {
    const user = await createUser();
    await createPost(user, { title: 'Change a light bulb', body: 'Please bring a ladder.' });
    await createPost(user, { title: 'צריך מקדחה לשעה' });
    const page = await openApp({ user });
    await expect(page.getByText(otherTitle)).toBeVisible();

    await page.getByRole('button', { name: 'Search requests' }).click();
    await page.getByRole('searchbox').fill(searchQuery);

    await expect(page.getByText(otherTitle)).toBeHidden();
    await expect(page.getByText(expectedTitle)).toBeVisible();
  });
}

test('after a restart the cached Feed shows while no request returns', async ({ openApp }) => {
  const user = await createUser();
  const post = await createPost(user);
  const page = await openApp({ user });
  await page.waitForFunction((postId) => JSON.stringify(localStorage).includes(postId), post.id);

  await page.route(`${API_URL}/**`, () => {});
  await page.reload();

  await expect(page.getByText(post.title)).toBeVisible();
});
