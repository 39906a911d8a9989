import {
  callApi,
  createNearbyUser,
  createOfferScenario,
  createPost,
  createUser,
} from '../support/api';
import { getConversationPath } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getButton, getCard } from '../support/locators';
import { fetchPost, fillNewPost, getLocatedUserOptions, publishPost } from '../support/posts';

async function assignHelper(page) {
  await getButton(page, 'Choose as helper').click();
  await getButton(page, 'Yes, choose').click();
  await expect(getButton(page, 'Mark done')).toBeVisible();
}

async function completePost(page) {
  await getButton(page, 'Mark done').click();
  await getButton(page, 'Yes, it’s done').click();
}

async function sendRating(page, stars) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await getButton(page, 'Send rating').click();
  await expect(page.getByText('Thanks for your rating')).toBeVisible();
}

test("an offer opens Chat and appears in the author's Inbox", async ({ openApp }) => {
  const author = await createUser();
  const post = await createPost(author);
  const helperPage = await openApp(getLocatedUserOptions(await createNearbyUser(author)));

  await getCard(helperPage, post.title).click();
  await getButton(helperPage, 'Offer help').click();

  await expect(helperPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
  const authorPage = await openApp({ user: author, path: '/inbox' });
  await expect(getCard(authorPage, 'Avi M.')).toContainText(post.title);
  expect(await fetchPost(author, post.id)).toMatchObject({ offerCount: 1 });
});

test('the author sees no offer button', async ({ openApp }) => {
  const author = await createUser();
  const post = await createPost(author);

  const page = await openApp({ user: author, path: `/posts/${post.id}` });

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(getButton(page, 'Offer help')).toHaveCount(0);
});

test('assigning a helper removes the post from the Feed', async ({ openApp }) => {
  const { requester, post } = await createOfferScenario();
  const page = await openApp({ user: requester });
  await getCard(page, post.title).click();
  await getCard(page, 'Avi M.').click();

  await assignHelper(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Chosen offer' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No requests nearby yet')).toBeVisible();
  expect(await fetchPost(requester, post.id)).toMatchObject({ status: 'in_progress' });
});

test('a second rating of the same post is refused', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const conversationPath = getConversationPath(conversation);
  const page = await openApp({ user: requester, path: conversationPath });
  await assignHelper(page);
  await completePost(page);
  await sendRating(page, 5);

  await page.goto(`${conversationPath}/rate`);

  await expect(page.getByRole('heading', { name: 'Your rating is in' })).toBeVisible();
  const secondRating = callApi(requester, 'POST', `/posts/${conversation.post.id}/ratings`, {
    stars: 1,
  });
  await expect(secondRating).rejects.toThrow('already_rated');
  expect(await callApi(helper, 'GET', '/me')).toMatchObject({ ratingAverage: 5, ratingCount: 1 });
});

test('two users complete an exchange of help through the UI alone', async ({ openApp }) => {
  const title = 'Two hands to carry a sofa';
  const requester = await createUser();
  const requesterPage = await openApp(getLocatedUserOptions(requester));
  await fillNewPost(requesterPage, title);
  await publishPost(requesterPage);

  const helperPage = await openApp(getLocatedUserOptions(await createNearbyUser(requester)));
  await getCard(helperPage, title).click();
  await getButton(helperPage, 'Offer help').click();
  await helperPage.getByRole('textbox', { name: 'Message' }).fill('I am free at five');
  await getButton(helperPage, 'Send').click();

  await getCard(requesterPage, 'I am free at five').click();
  await assignHelper(requesterPage);
  await completePost(helperPage);
  await sendRating(helperPage, 4);
  await getButton(requesterPage, 'Rate').click();
  await sendRating(requesterPage, 5);

  await getButton(requesterPage, 'Back').click();
  await expect(getCard(requesterPage, 'Avi M.')).toContainText('5.0 (1)');
  await getButton(helperPage, 'Back').click();
  await expect(getCard(helperPage, 'Dana L.')).toContainText('4.0 (1)');
});
