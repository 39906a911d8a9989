import en from '../../assets/locales/en';
import he from '../../assets/locales/he';
import { createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getCard } from '../support/locators';
import { fetchPost, swipeCard } from '../support/posts';

async function openMyPosts(openApp, options) {
  const author = await createUser();
  const post = await createPost(author);
  const page = await openApp({ user: author, path: '/my-posts', ...options });
  return { author, post, page, card: getCard(page, post.title) };
}

test('editing only the title does not move the pin', async ({ openApp }) => {
  const title = 'Four hands to carry a piano';
  const { author, post, page, card } = await openMyPosts(openApp);
  await card.click();

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  expect(await fetchPost(author, post.id)).toMatchObject({ title, point: post.point });
});

test('a closed post moves to the Closed segment', async ({ openApp }) => {
  const { page, card } = await openMyPosts(openApp);
  await card.click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Close request').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No open requests')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(card).toBeVisible();
});

test('a deleted post leaves My Posts', async ({ openApp }) => {
  const { page, card } = await openMyPosts(openApp);
  await card.click();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete request').click();

  await expect(page.getByText("You haven't asked for help yet.")).toBeVisible();
});

for (const [language, strings] of Object.entries({ en, he })) {
  test(`a swipe action closes a post (${language})`, async ({ openApp }) => {
    const { author, post, page, card } = await openMyPosts(openApp, { locale: `${language}-IL` });

    await swipeCard(page, card, language);
    await page.getByText(strings.postDetail.actions.close, { exact: true }).last().click();
    await getButton(page, strings.closePost.confirm).click();

    await expect(page.getByText(strings.myPosts.empty.open.title)).toBeVisible();
    expect(await fetchPost(author, post.id)).toMatchObject({ status: 'closed' });
  });
}
