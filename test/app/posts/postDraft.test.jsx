import { screen } from '@testing-library/react-native';

import { buildError } from '../../support/factories';
import { enterText, pressButton } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { buildOwnPost, renderFilledEditor, renderPost } from '../../support/postScreens';

const NEW_TITLE = 'Water my plants next week';
const post = buildOwnPost();

function restartEditor(app) {
  app.unmount();
  return renderPost(post, { url: '/posts/new' });
}

describe('draft', () => {
  test('is restored after a restart', async () => {
    await restartEditor(await renderFilledEditor(post));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(post.title);
    expect(screen.getByRole('radio', { name: 'Moving' })).toBeChecked();
  });

  test('is removed after publishing', async () => {
    const app = await renderFilledEditor(post);
    await pressButton('Publish');

    await restartEditor(app);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('is cleared by Start over after a confirmation', async () => {
    await restartEditor(await renderFilledEditor(post));

    await pressButton('Start over');
    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('retry after a lost response', () => {
  async function renderLostResponse(storedOverrides) {
    const app = await renderFilledEditor(post);
    app.api.onPost('/posts').timeout();
    await pressButton('Publish');
    const createdAt = new Date().toISOString();
    app.api.onPost('/posts').reply(200, { ...post, createdAt, ...storedOverrides });
    app.api.onPatch(`/posts/${post.id}`).reply(200, post);
    return app;
  }

  function getClientIds(app) {
    return getRequestBodies(app.api, 'post', '/posts').map((body) => body.clientId);
  }

  function getUpdates(app) {
    return getRequestBodies(app.api, 'patch', `/posts/${post.id}`);
  }

  test('sends the same clientId after a restart', async () => {
    const app = await renderLostResponse();
    const [clientId] = getClientIds(app);

    const restartedApp = await restartEditor(app);
    restartedApp.api.onPost('/posts').reply(200, post);
    await pressButton('Publish');

    expect(getClientIds(restartedApp)).toEqual([clientId]);
  });

  test('applies changed text to the stored post', async () => {
    const app = await renderLostResponse();

    await enterText('Title', NEW_TITLE);
    await pressButton('Publish');

    expect(new Set(getClientIds(app)).size).toBe(1);
    expect(getUpdates(app)).toMatchObject([{ title: NEW_TITLE }]);
  });

  test.each([
    ['has offers', { offerCount: 1 }],
    ['is old', { createdAt: '2020-01-01T00:00:00Z' }],
    ['is closed', { status: 'closed' }],
  ])('publishes a retitled draft separately when the stored post %s', async (_state, overrides) => {
    const app = await renderLostResponse(overrides);

    await enterText('Title', NEW_TITLE);
    await pressButton('Publish');

    expect(new Set(getClientIds(app)).size).toBe(2);
    expect(getUpdates(app)).toEqual([]);
  });

  test('publishes a new post when the stored post was deleted', async () => {
    const app = await renderLostResponse();
    const [firstClientId] = getClientIds(app);
    app.api
      .onPost('/posts')
      .reply(({ data }) =>
        JSON.parse(data).clientId === firstClientId
          ? [410, buildError('post_removed')]
          : [201, post],
      );

    await pressButton('Publish');

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
  });
});

describe('Post again', () => {
  const closedPost = buildOwnPost({ status: 'closed', title: NEW_TITLE, neededBy: '2020-01-01' });

  async function publishCopy() {
    const app = await renderPost(closedPost);
    app.api.onPost('/posts').reply(201, post);
    await pressButton('Post again');
    await pressButton('Publish');
    return app;
  }

  test('publishes a copy without the past date', async () => {
    const app = await publishCopy();

    expect(getRequestBodies(app.api, 'post', '/posts')).toMatchObject([
      { title: NEW_TITLE, body: closedPost.body, point: closedPost.point, neededBy: null },
    ]);
  });

  test('keeps the draft of another post', async () => {
    (await renderFilledEditor(post)).unmount();

    await restartEditor(await publishCopy());

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(post.title);
  });
});
