import { callApi, createNearbyUser, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createEmailAddress, findMailLink, getNoonTimeZone, waitForMail } from '../support/mail';
import { tapPush, waitForPush, waitForTokenUpload } from '../support/push';

async function subscribeToMovingAlerts(openApp) {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile', timezoneId: getNoonTimeZone() });
  await page.getByRole('button', { name: 'I can help with' }).click();
  await page.getByRole('checkbox', { name: 'Moving' }).click();
  await expect.poll(() => callApi(user, 'GET', '/me/alerts')).toMatchObject({ isEnabled: true });
  return { page, nearbyUser: await createNearbyUser(user) };
}

test('a nearby post sends a push that opens it', async ({ openApp }) => {
  const { page, nearbyUser } = await subscribeToMovingAlerts(openApp);
  const token = await page.evaluate(() => window.fakeDevice.pushService.token);
  const uploadPromise = waitForTokenUpload(page, token);
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await uploadPromise;

  const post = await createPost(nearbyUser);

  const push = await waitForPush(token);
  expect(push.body).toBe(post.title);
  await tapPush(page, push);
  await expect(page.getByRole('button', { name: 'Offer help' })).toBeVisible();
});

test('a nearby post is mailed to an address that was confirmed by its link', async ({
  openApp,
  page: webPage,
}) => {
  const { page, nearbyUser } = await subscribeToMovingAlerts(openApp);
  const email = createEmailAddress();
  await page.getByRole('button', { name: 'Email' }).click();
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();
  await webPage.goto(findMailLink(await waitForMail(email), '/email/confirm'));
  await webPage.getByRole('button', { name: 'Confirm email' }).click();
  await expect(page.getByText('Your email is confirmed')).toBeVisible();

  const post = await createPost(nearbyUser);

  await webPage.goto(findMailLink(await waitForMail(email, 2), `/p/${post.publicSlug}`));
  await expect(webPage.getByRole('heading', { name: post.title })).toBeVisible();
});
