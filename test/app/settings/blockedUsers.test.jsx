import { screen } from '@testing-library/react-native';

import { buildError, buildPage, buildUser } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderBlockedUsers(status, body) {
  return renderApp({
    url: '/settings/blocked-users',
    mockResponses: (api) => api.onGet('/me/blocks').reply(status, body),
  });
}

test('shows the empty state after the last user is unblocked', async () => {
  const user = buildUser();
  const { api } = await renderBlockedUsers(200, buildPage([user]));
  await pressButton('Unblock, Avi M.');
  api.onDelete(`/me/blocks/${user.id}`).reply(204);
  api.onGet('/me/blocks').reply(200, buildPage([]));

  await pressButton('Yes, unblock');

  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('loads the list with "Try again" after an error', async () => {
  const { api } = await renderBlockedUsers(500, buildError('internal_error'));
  await screen.findByText('That didn’t load');
  api.onGet('/me/blocks').reply(200, buildPage([buildUser()]));

  await pressButton('Try again');

  expect(await screen.findByText('Avi M.')).toBeOnTheScreen();
});
