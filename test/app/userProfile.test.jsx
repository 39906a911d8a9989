import { fireEvent, screen } from '@testing-library/react-native';

import { buildError, buildPage, buildUser, CURRENT_USER_ID } from '../support/factories';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { getRequestBodies, getRequests } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

function buildRating(comment) {
  const rater = buildUser({ displayName: 'Miriam K.' });
  return { id: rater.id, rater, stars: 4, comment, createdAt: new Date().toISOString() };
}

/** `ratingPages` is indexed by cursor. */
async function renderUserProfile(overrides, ratingPages = [buildPage([])]) {
  const profile = buildUser({
    createdAt: '2026-03-15T10:00:00Z',
    helpedCount: 7,
    isBlockedByMe: false,
    ...overrides,
  });
  const url = `/users/${profile.id}`;
  const app = await renderApp({
    url,
    mockResponses: (api) => {
      api.onGet(url).reply(200, profile);
      api.onGet(`${url}/ratings`).reply(({ params }) => [200, ratingPages[params.cursor ?? 0]]);
    },
  });
  return { ...app, profile };
}

async function selectMenuAction(actionName) {
  await pressButton('Report or block');
  await pressButton(actionName);
}

describe('content', () => {
  test('shows verification, join date, average and times helped', async () => {
    await renderUserProfile({ ratingAverage: 4.5, ratingCount: 2 });

    for (const text of ['Phone verified', 'Member since March 2026', '4.5', '2 ratings', '7']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('states that a user has no ratings', async () => {
    await renderUserProfile();

    expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
  });

  test('shows a Hebrew comment right to left in the English layout', async () => {
    await renderUserProfile({}, [buildPage([buildRating('ה־WiFi עובד')])]);

    expect(await screen.findByText('ה־WiFi עובד')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('loads the next page of ratings at the end of the list', async () => {
    await renderUserProfile({}, [
      buildPage([buildRating('Newer')], '1'),
      buildPage([buildRating('Older')]),
    ]);

    fireEvent(await screen.findByText('Newer'), 'endReached');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test.each([
    ['the current user', { id: CURRENT_USER_ID }, 'This is how neighbors see you.'],
    ['a deleted user', { isDeleted: true, isVerified: false }, 'Former neighbor'],
  ])('offers no report or block for %s', async (_description, overrides, expectedText) => {
    await renderUserProfile(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
  });

  test('explains an unknown user', async () => {
    await renderApp({
      url: '/users/unknown',
      mockResponses: (api) => api.onGet(/^\/users\//).reply(404, buildError('not_found')),
    });

    expect(await screen.findByText(/couldn’t find that/)).toBeOnTheScreen();
  });
});

describe('BlockSheet', () => {
  test('blocks the user and refreshes the profile', async () => {
    const { api, profile } = await renderUserProfile();
    await selectMenuAction('Block this neighbor');
    api.onPut(`/me/blocks/${profile.id}`).reply(204);
    api.onGet(`/users/${profile.id}`).reply(200, { ...profile, isBlockedByMe: true });

    await pressButton('Block');

    expect(screen.getByText(/You blocked this neighbor/)).toBeOnTheScreen();
  });

  test('unblocks a blocked user', async () => {
    const { api, profile } = await renderUserProfile({ isBlockedByMe: true });
    api.onDelete(`/me/blocks/${profile.id}`).reply(204);
    await selectMenuAction('Unblock this neighbor');

    await pressButton('Yes, unblock');

    expect(screen.getByText(/is unblocked/)).toBeOnTheScreen();
  });

  test('stays open with the error when blocking fails', async () => {
    const { api, profile } = await renderUserProfile();
    api.onPut(`/me/blocks/${profile.id}`).networkError();
    await selectMenuAction('Block this neighbor');

    await pressButton('Block');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
  });
});

describe('ReportSheet', () => {
  async function fillReport(details) {
    await selectMenuAction('Report this neighbor');
    await pressControl('radio', 'A scam, or asking for money');
    await enterText('What happened? (optional)', details);
  }

  async function submitReport(details) {
    await fillReport(details);
    await pressButton('Send report');
  }

  test('sends the target, the reason and the trimmed details', async () => {
    const { api, profile } = await renderUserProfile();
    api.onPost('/reports').reply(201);

    await submitReport(' Asked for a deposit ');

    expect(getRequestBodies(api, 'post', '/reports')[0]).toEqual({
      targetType: 'user',
      targetId: profile.id,
      reason: 'scam',
      details: 'Asked for a deposit',
    });
    expect(screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
  });

  test('requires a reason', async () => {
    await renderUserProfile();
    await selectMenuAction('Report this neighbor');

    await pressButton('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason first.');
  });

  test('refuses details over 500 characters', async () => {
    const { api } = await renderUserProfile();

    await submitReport('a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 500 characters.');
    expect(getRequests(api, 'post', '/reports')).toEqual([]);
  });

  test('restores the details after the sheet was dismissed', async () => {
    await renderUserProfile();
    await fillReport('Asked for a deposit');
    await pressButton('Dismiss');

    await selectMenuAction('Report this neighbor');

    expect(screen.getByDisplayValue('Asked for a deposit')).toBeOnTheScreen();
  });

  test('keeps the details when sending fails', async () => {
    const { api } = await renderUserProfile();
    api.onPost('/reports').networkError();

    await submitReport('Asked for a deposit');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
    expect(screen.getByDisplayValue('Asked for a deposit')).toBeOnTheScreen();
  });
});
