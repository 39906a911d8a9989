import { callApi } from '../support/api';
import { assignScenarioHelper, createPostScenario, POST_CONTENT } from '../support/postContent';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('rate', async (context) => {
  const { openApp, captureScreen, t, language } = context;
  const scenario = await createPostScenario(language);
  const { author, postPath } = scenario;
  const conversation = await assignScenarioHelper(scenario);
  const conversationPath = `/conversations/${conversation.id}`;
  const page = await openApp({ user: author, path: `${conversationPath}/rate` });
  await page.getByText(t('rate.notRatable.title')).waitFor();
  await captureScreen(page, 'rate-not-ratable');

  await callApi(author, 'POST', `${postPath}/complete`);
  await page.reload();
  await page.getByRole('button', { name: t('rate.send') }).click();
  await captureScreen(page, 'rate-without-stars');

  await page.getByRole('radio', { name: t('rate.starCount', { count: 4 }) }).click();
  await page.getByRole('textbox').fill(POST_CONTENT[language].comment);
  await captureScreen(page, 'rate');

  await callApi(author, 'POST', `${postPath}/ratings`, { stars: 4 });
  await page.reload();
  await page.getByText(t('rate.alreadyRated.title')).waitFor();
  await captureScreen(page, 'rate-already-rated');
  await captureQueryStates(context, page, 'rate', conversationPath);
});
