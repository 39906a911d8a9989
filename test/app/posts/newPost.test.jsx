import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocationService } from '../../../dev/fakes/locationService';
import { createFakePushService } from '../../../dev/fakes/pushService';
import { buildError, HOME_POINT } from '../../support/factories';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies, getRequests, stallResponse } from '../../support/mockApi';
import { buildOwnPost, renderFilledEditor, renderPost } from '../../support/postScreens';
import { pressMap } from '../../support/StaticMapView';
import { advanceTime, resolveAfter } from '../../support/timers';

const OTHER_POINT = { lat: 32.1, lng: 34.8 };
const post = buildOwnPost();

async function publishPost(app) {
  await pressButton('Publish');
  return getRequestBodies(app.api, 'post', '/posts').at(-1);
}

async function selectLocation(optionName) {
  await pressButton(/^Where,/);
  await pressButton(optionName);
}

describe('publishing', () => {
  test('sends the trimmed fields with the home point', async () => {
    const app = await renderFilledEditor(post);
    await enterText('Details', '  Second floor.\n');

    expect(await publishPost(app)).toEqual({
      clientId: expect.any(String),
      category: 'moving',
      title: post.title,
      body: 'Second floor.',
      neededBy: null,
      point: HOME_POINT,
    });
  });

  test('opens Post Detail with an invitation to share', async () => {
    const app = await renderFilledEditor(post);

    await publishPost(app);

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
    expect(screen.getByRole('button', { name: 'Share with neighbors' })).toBeOnTheScreen();
  });

  test('triggers a haptic', async () => {
    const app = await renderFilledEditor(post);

    await publishPost(app);

    expect(app.services.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('suggests the push permission', async () => {
    const pushService = createFakePushService({ initialStatus: 'undetermined' });
    const app = await renderFilledEditor(post, { services: { pushService } });

    await publishPost(app);

    expect(await screen.findByText('Know when a neighbor answers')).toBeOnTheScreen();
  });

  test('ignores a second press while the request is pending', async () => {
    const app = await renderFilledEditor(post);
    app.api.onPost('/posts').reply(stallResponse);

    await publishPost(app);
    await publishPost(app);

    expect(getRequests(app.api, 'post', '/posts')).toHaveLength(1);
  });

  test('shows a failure and keeps the text', async () => {
    const app = await renderFilledEditor(post);
    app.api.onPost('/posts').networkError();

    await publishPost(app);

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(post.title);
  });

  test('is disabled offline, with a notice', async () => {
    await renderFilledEditor(post, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/We’ll keep your draft/)).toBeOnTheScreen();
  });

  test('leads to My Posts at the open post limit', async () => {
    const app = await renderFilledEditor(post);
    app.api.onPost('/posts').reply(409, buildError('open_post_limit'));

    await publishPost(app);
    await pressButton('Go to My Posts');

    expect(app.getPathname()).toBe('/my-posts');
  });
});

describe('validation', () => {
  test('reports each missing field and sends nothing', async () => {
    const app = await renderPost(post, { url: '/posts/new' });

    expect(await publishPost(app)).toBeUndefined();
    expect(screen.getByText('Choose a kind of help.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 5 characters.')).toBeOnTheScreen();
  });

  test('sends a title of 79 letters and one emoji intact', async () => {
    const title = `${'a'.repeat(79)}😀`;
    const app = await renderFilledEditor({ ...post, title });

    expect(await publishPost(app)).toMatchObject({ title });
  });

  test('refuses a title of 80 letters and one emoji', async () => {
    const app = await renderFilledEditor({ ...post, title: `${'a'.repeat(80)}😀` });

    expect(await publishPost(app)).toBeUndefined();
    expect(screen.getByText('Keep it to 80 characters.')).toBeOnTheScreen();
  });

  test('names the date when the server refuses it', async () => {
    const app = await renderFilledEditor(post);
    const fieldErrors = { neededBy: ['date_in_past'] };
    app.api.onPost('/posts').reply(400, buildError('validation_failed', { fieldErrors }));

    await publishPost(app);

    expect(screen.getByText('That date has passed. Pick another.')).toBeOnTheScreen();
  });
});

describe('needed by', () => {
  test.each([
    ['Today', '2031-03-10'],
    ['Tomorrow', '2031-03-11'],
    ['Any time', null],
  ])('sends %s at 00:30 local time as %s', async (optionName, neededBy) => {
    const app = await renderFilledEditor(post);
    jest.setSystemTime(new Date('2031-03-10T00:30'));

    await pressButton(/^Needed by,/);
    await pressControl('radio', optionName);

    expect(await publishPost(app)).toMatchObject({ neededBy });
  });

  test('sends a date from the date picker', async () => {
    const app = await renderFilledEditor(post);

    await pressButton(/^Needed by,/);
    await pressControl('radio', 'Pick a date');
    fireEvent(screen.getByTestId('date-picker'), 'select', new Date('2099-05-20T00:00'));

    expect(await publishPost(app)).toMatchObject({ neededBy: '2099-05-20' });
  });
});

describe('location', () => {
  function renderWithLocation(options) {
    const locationService = createFakeLocationService({ point: OTHER_POINT, ...options });
    return renderFilledEditor(post, { services: { locationService } });
  }

  test('defaults to the current position when permission is granted', async () => {
    const app = await renderWithLocation({ initialStatus: 'granted' });

    expect(await publishPost(app)).toMatchObject({ point: OTHER_POINT });
  });

  test('sends the home point when it is selected', async () => {
    const app = await renderWithLocation({ initialStatus: 'granted' });

    await selectLocation('Near my home');

    expect(await publishPost(app)).toMatchObject({ point: HOME_POINT });
  });

  test('sends a point picked on the map', async () => {
    const app = await renderFilledEditor(post);

    await selectLocation('Pick on the map');
    await pressMap(OTHER_POINT);
    await pressButton('Use this spot');

    expect(await publishPost(app)).toMatchObject({ point: OTHER_POINT });
  });

  test('keeps text that is typed while the position is pending', async () => {
    const positionDelayMs = 2000;
    const app = await renderWithLocation();
    app.services.locationService.getCurrentPoint = () => resolveAfter(positionDelayMs, OTHER_POINT);

    await selectLocation('Where I am now');
    await enterText('Details', 'Second floor.');
    await advanceTime(2 * positionDelayMs);

    expect(await publishPost(app)).toMatchObject({ point: OTHER_POINT, body: 'Second floor.' });
  });

  test('offers the system settings when permission is blocked', async () => {
    await renderWithLocation({ initialStatus: 'blocked' });

    await selectLocation('Where I am now');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

test('keeps the keyboard open when the title is submitted', async () => {
  await renderFilledEditor(post);

  expect(screen.getByLabelText('Title').props).toMatchObject({
    returnKeyType: 'next',
    submitBehavior: 'submit',
  });
});
