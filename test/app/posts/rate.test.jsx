import { screen } from '@testing-library/react-native';

import { buildConversation, buildError } from '../../support/factories';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const conversation = buildConversation({ post: { status: 'done' }, isAssignedHelper: true });
const CONVERSATION_PATH = `/conversations/${conversation.id}`;
const RATINGS_PATH = `/posts/${conversation.post.id}/ratings`;

async function renderRate(overrides) {
  const app = await renderApp({
    url: `${CONVERSATION_PATH}/rate`,
    mockResponses: (api) => {
      api.onGet(CONVERSATION_PATH).reply(200, { ...conversation, ...overrides });
      api.onPost(RATINGS_PATH).reply(201);
    },
  });
  await screen.findByRole('heading');
  return app;
}

async function sendRating(app) {
  await pressButton('Send rating');
  return getRequestBodies(app.api, 'post', RATINGS_PATH);
}

async function renderFilledForm(comment = 'On time.') {
  const app = await renderRate();
  await pressControl('radio', '4 stars');
  await enterText(/Add a few words/, comment);
  return app;
}

test('sends the stars and the trimmed comment', async () => {
  const app = await renderFilledForm(' On time. ');

  expect(await sendRating(app)).toEqual([{ stars: 4, comment: 'On time.' }]);
});

test('leaves the screen after sending', async () => {
  const app = await renderFilledForm();

  await sendRating(app);

  expect(app.getPathname()).toBe('/');
});

test('exposes the selected star as a checked radio button', async () => {
  await renderFilledForm();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 stars');
});

test('triggers a haptic for a star', async () => {
  const app = await renderFilledForm();

  expect(app.services.triggerHaptic).toHaveBeenCalledTimes(1);
});

test('requires a star', async () => {
  const app = await renderRate();

  expect(await sendRating(app)).toEqual([]);
  expect(screen.getByText('Choose 1 to 5 stars first.')).toBeOnTheScreen();
});

test('refuses a comment over 300 characters', async () => {
  const app = await renderFilledForm('a'.repeat(301));

  expect(await sendRating(app)).toEqual([]);
  expect(screen.getByText('Keep it to 300 characters.')).toBeOnTheScreen();
});

test('shows a failure and keeps the comment', async () => {
  const app = await renderFilledForm();
  app.api.onPost(RATINGS_PATH).networkError();

  await sendRating(app);

  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('On time.')).toBeOnTheScreen();
});

test('restores the input after Later', async () => {
  const app = await renderFilledForm();
  await pressButton('Later');
  app.unmount();

  await renderRate();

  expect(screen.getByDisplayValue('On time.')).toBeOnTheScreen();
});

test('replaces the form when the server already has a rating', async () => {
  const app = await renderFilledForm();
  app.api.onPost(RATINGS_PATH).reply(409, buildError('already_rated'));
  app.api.onGet(CONVERSATION_PATH).reply(200, { ...conversation, hasRated: true });

  await sendRating(app);

  expect(screen.getByText('Your rating is in')).toBeOnTheScreen();
});

test.each([
  ['the post is not done', { post: { ...conversation.post, status: 'in_progress' } }],
  ['another helper was assigned', { isAssignedHelper: false }],
])('shows no form when %s', async (_reason, overrides) => {
  await renderRate(overrides);

  expect(screen.getByText('Nothing to rate yet')).toBeOnTheScreen();
});

test('shows the form for a done post that was removed', async () => {
  await renderRate({ post: { ...conversation.post, title: '', isRemoved: true } });

  expect(screen.getByRole('button', { name: 'Send rating' })).toBeOnTheScreen();
});
