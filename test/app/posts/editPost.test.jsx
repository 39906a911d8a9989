import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildError } from '../../support/factories';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { buildOwnPost, createWriteReply, renderPost } from '../../support/postScreens';

const NEW_TITLE = 'Two hands to carry a bookcase';
const post = buildOwnPost({ neededBy: '2020-01-01' });
const POST_PATH = `/posts/${post.id}`;

async function renderEditor() {
  const app = await renderPost(post);
  app.api.onPatch(POST_PATH).reply(createWriteReply(app.api, { ...post, title: NEW_TITLE }));
  await pressButton('Edit');
  return app;
}

async function renderRetitledEditor() {
  const app = await renderEditor();
  await enterText('Title', NEW_TITLE);
  return app;
}

function getChanges(app) {
  return getRequestBodies(app.api, 'patch', POST_PATH);
}

test('sends a changed title without the point or the past date', async () => {
  const app = await renderRetitledEditor();

  await pressButton('Save');

  expect(getChanges(app)).toEqual([{ title: NEW_TITLE }]);
});

test('sends null for a cleared date', async () => {
  const app = await renderEditor();

  await pressButton(/^Needed by,/);
  await pressControl('radio', 'Any time');
  await pressButton('Save');

  expect(getChanges(app)).toEqual([{ neededBy: null }]);
});

test('shows the saved post in Post Detail', async () => {
  const app = await renderRetitledEditor();

  await pressButton('Save');

  expect(app.getPathname()).toBe(POST_PATH);
  expect(screen.getByRole('heading', { name: NEW_TITLE })).toBeOnTheScreen();
});

test('closes after saving a point that the server fuzzes', async () => {
  const app = await renderEditor();

  await pressButton(/^Where,/);
  await pressButton('Near my home');
  await pressButton('Save');

  expect(app.getPathname()).toBe(POST_PATH);
});

test('shows a refusal and keeps the edits', async () => {
  const app = await renderRetitledEditor();
  app.api.onPatch(POST_PATH).reply(409, buildError('invalid_post_status'));

  await pressButton('Save');

  expect(screen.getByText(/This request has just changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(NEW_TITLE);
});

test('closes without a confirmation when nothing changed', async () => {
  const app = await renderEditor();

  await pressButton('Close');

  expect(app.getPathname()).toBe(POST_PATH);
});

test('keeps unsaved edits when a back action is not confirmed', async () => {
  await renderRetitledEditor();

  await act(async () => router.back());
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(NEW_TITLE);
});

test('prevents the native back swipe while edits are unsaved', async () => {
  await renderRetitledEditor();

  expect(screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true })).not.toHaveLength(0);
});

test('discards unsaved edits after a confirmation', async () => {
  const app = await renderRetitledEditor();

  await pressButton('Close');
  await pressButton('Discard');

  expect(app.getPathname()).toBe(POST_PATH);
  expect(getChanges(app)).toEqual([]);
});
