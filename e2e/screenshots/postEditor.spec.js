import { getButton } from '../support/locators';
import { createPostScenario, POST_CONTENT } from '../support/postContent';
import { getLocatedUserOptions } from '../support/posts';
import { defineScreenshots, failRequests } from '../support/screenshots';

defineScreenshots('new post', async ({ openApp, captureScreen, t, language }) => {
  const { author } = await createPostScenario(language);
  const { title, body } = POST_CONTENT[language];
  const page = await openApp({ ...getLocatedUserOptions(author), path: '/posts/new' });
  const publishButton = getButton(page, t('postEditor.publish'));
  await publishButton.waitFor();
  await captureScreen(page, 'post-editor-empty');

  await publishButton.click();
  await captureScreen(page, 'post-editor-invalid');

  await page.getByRole('radio', { name: t('categories.moving') }).click();
  await page.getByRole('textbox', { name: t('postEditor.titleLabel') }).fill(title);
  await page.getByRole('textbox', { name: t('postEditor.bodyLabel') }).fill(body);
  await captureScreen(page, 'post-editor');

  await page.getByRole('button', { name: t('postEditor.neededBy.label') }).click();
  await captureScreen(page, 'post-editor-needed-by');
  await page.getByRole('radio', { name: t('time.tomorrow') }).click();

  await page.getByRole('button', { name: t('postEditor.location.label') }).click();
  await captureScreen(page, 'post-editor-location');

  await page.reload();
  await publishButton.waitFor();
  await captureScreen(page, 'post-editor-draft');

  await page.context().setOffline(true);
  await captureScreen(page, 'post-editor-offline');
  await page.context().setOffline(false);

  await failRequests(page, '/posts', { status: 409, code: 'open_post_limit' });
  await publishButton.click();
  await getButton(page, t('postEditor.openMyPosts')).waitFor();
  await captureScreen(page, 'post-editor-limit');
});

defineScreenshots('edit post', async ({ openApp, captureScreen, t, language }) => {
  const { author, postPath } = await createPostScenario(language);
  const page = await openApp({ user: author, path: `${postPath}/edit` });

  await page.getByRole('radio', { name: t('categories.other') }).click();
  await getButton(page, t('actions.close')).click();
  await captureScreen(page, 'post-editor-discard');
});
