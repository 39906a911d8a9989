import { screen } from '@testing-library/react-native';

import { MAX_BACKOFF_DELAY_MS } from '../../../src/realtime/backoff';
import { buildConversation, buildError, buildPage, buildUser } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { getRequestBodies, getRequests, stallResponse } from '../../support/mockApi';
import { buildOwnPost, createWriteReply, renderPost } from '../../support/postScreens';
import { advanceTime, flushUpdates } from '../../support/timers';

const post = buildOwnPost({ offerCount: 2 });
const POST_PATH = `/posts/${post.id}`;
const offer = buildConversation({ post: { id: post.id } });
const otherOffer = buildConversation({
  post: { id: post.id },
  otherUser: buildUser({ displayName: 'Noa S.' }),
});
const assignedPost = {
  ...post,
  status: 'in_progress',
  helperId: offer.helperId,
  conversationId: offer.id,
};

async function renderWithOffers(ownPost, options) {
  const app = await renderPost(ownPost, {
    mockResponses: (api) => {
      api.onGet('/conversations').reply(200, buildPage([offer, otherOffer]));
      api.onGet(`/conversations/${offer.id}`).reply(200, {
        ...offer,
        post: { ...offer.post, status: ownPost.status },
        isAssignedHelper: ownPost.helperId !== null,
      });
    },
    ...options,
  });
  await screen.findByText(offer.otherUser.displayName);
  return app;
}

function listActionNames() {
  const names = ['Offer help', 'Report', 'Edit', 'Close', 'Post again', 'Delete'];
  return names.filter((name) => screen.queryByRole('button', { name }));
}

test.each([
  ['open', ['Edit', 'Close', 'Delete']],
  ['in_progress', ['Edit', 'Close', 'Delete']],
  ['done', ['Post again', 'Delete']],
  ['closed', ['Post again', 'Delete']],
])('limits the actions in status %s to %j', async (status, expectedNames) => {
  await renderPost({ ...post, status });

  expect(listActionNames()).toEqual(expectedNames);
});

test('closes the post after a confirmation', async () => {
  const { api } = await renderPost(post);
  api.onPost(`${POST_PATH}/close`).reply(createWriteReply(api, { ...post, status: 'closed' }));

  await pressButton('Close');
  await pressButton('Close request');

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

describe('deletion', () => {
  async function deletePost(status, body) {
    const app = await renderPost(post);
    app.api.onDelete(POST_PATH).reply(status, body);
    await pressButton('Delete');
    await pressButton('Delete request');
    return app;
  }

  test('leaves the screen on success', async () => {
    const app = await deletePost(204);

    expect(app.getPathname()).toBe('/');
  });

  test('treats an already removed post as deleted', async () => {
    await deletePost(410, buildError('post_removed'));

    expect(screen.getByText('Request deleted')).toBeOnTheScreen();
  });

  test('shows a failure in the sheet', async () => {
    await deletePost(503, buildError('service_unavailable'));

    expect(screen.getByText(/The service is busy/)).toBeOnTheScreen();
  });

  test('sends nothing when it is not confirmed', async () => {
    const { api } = await renderPost(post);

    await pressButton('Delete');
    await pressButton('Keep it');

    expect(getRequests(api, 'delete', POST_PATH)).toEqual([]);
  });
});

describe('offers', () => {
  test('opens the conversation of an offer', async () => {
    const app = await renderWithOffers(post);

    await pressButton(/Noa S\./);

    expect(app.getPathname()).toBe(`/conversations/${otherOffer.id}`);
  });

  test('shows an offer that was made while the socket was disconnected', async () => {
    const { api, socketServer } = await renderPost({ ...post, offerCount: 0 });
    await flushUpdates();
    socketServer.disconnectSockets();
    api.onGet(POST_PATH).reply(200, { ...post, offerCount: 1 });
    api.onGet('/conversations').reply(200, buildPage([offer]));

    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(await screen.findByText(offer.otherUser.displayName)).toBeOnTheScreen();
  });

  test('loads the next page on request', async () => {
    const { api } = await renderPost(post, {
      mockResponses: (mockApi) =>
        mockApi.onGet('/conversations').reply(200, buildPage([offer], 'next')),
    });
    await screen.findByText('Avi M.');
    api.onGet('/conversations').reply(200, buildPage([otherOffer]));

    await pressButton('Show more offers');

    expect(screen.getByText('Noa S.')).toBeOnTheScreen();
  });

  test('lists the assigned helper once, apart from the other offers', async () => {
    await renderWithOffers(assignedPost);

    expect(screen.getByRole('heading', { name: 'Other offers' })).toBeOnTheScreen();
    expect(screen.getAllByText('Avi M.')).toHaveLength(1);
  });
});

describe('transitions', () => {
  async function openAssignHelperSheet() {
    const app = await renderWithOffers(post, { url: `/conversations/${offer.id}` });
    await pressButton('Choose as helper');
    return app;
  }

  test('shows the safety card before assigning a helper', async () => {
    await openAssignHelperSheet();

    expect(screen.getByText('Never send money or codes')).toBeOnTheScreen();
  });

  test("assigns the conversation's helper after a confirmation", async () => {
    const { api } = await openAssignHelperSheet();
    api.onPut(`${POST_PATH}/helper`).reply(200, assignedPost);

    await pressButton('Yes, choose');

    expect(getRequestBodies(api, 'put', `${POST_PATH}/helper`)).toMatchObject([
      { helperId: offer.helperId },
    ]);
  });

  test('reopens the post when the helper is unassigned', async () => {
    const { api } = await renderWithOffers(assignedPost);
    api.onDelete(`${POST_PATH}/helper`).reply(createWriteReply(api, post));

    await pressButton('Find another helper');
    await pressButton('Reopen request');

    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  test('opens the rating form after Mark done, before the conversation is refetched', async () => {
    const { api } = await renderWithOffers(assignedPost);
    api.onPost(`${POST_PATH}/complete`).reply(200, { ...assignedPost, status: 'done' });
    api.onGet(`/conversations/${offer.id}`).reply(stallResponse);

    await pressButton('Mark done');
    await pressButton('Yes, it’s done');

    expect(screen.getByRole('button', { name: 'Send rating' })).toBeOnTheScreen();
  });

  test.each([
    { hasRated: false, expectedCount: 1 },
    { hasRated: true, expectedCount: 0 },
  ])(
    'shows $expectedCount rating invitations when hasRated is $hasRated',
    async ({ hasRated, expectedCount }) => {
      await renderWithOffers({ ...assignedPost, status: 'done', hasRated });

      expect(screen.queryAllByRole('button', { name: /^Rate .Avi/ })).toHaveLength(expectedCount);
    },
  );
});
