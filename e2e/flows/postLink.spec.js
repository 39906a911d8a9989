import { createClientAddressOptions, signInWithCode } from '../support/account';
import { createNearbyUser, createPhoneNumber, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { HAIFA_POINT } from '../support/webPages';

async function expectPostAboveFeed(page, post) {
  await expect(getButton(page, 'Offer help')).toBeVisible();
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
}

test('the shared link opens a web preview without private data', async ({ openApp }) => {
  const author = await createUser({ homePoint: HAIFA_POINT });
  const post = await createPost(author);
  const page = await openApp({ user: author, path: `/posts/${post.id}` });

  await getButton(page, 'Share').click();
  const [message] = await page.evaluate(() => window.fakeDevice.sharedMessages);
  await page.goto(message.split('\n').at(-1));

  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
  await expect(page.getByText('Haifa')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `neighborlyhelp://p/${post.publicSlug}`,
  );
  const html = await page.content();
  for (const privateValue of [author.phoneE164.slice(-7), HAIFA_POINT.lat, post.point.lat]) {
    expect(html).not.toContain(String(privateValue));
  }
});

test('a post link opens Post Detail for a signed-in user', async ({ openApp }) => {
  const author = await createUser();
  const post = await createPost(author);

  const page = await openApp({
    user: await createNearbyUser(author),
    path: `/p/${post.publicSlug}`,
  });

  await expectPostAboveFeed(page, post);
});

test('a post link opened signed out ends on that post after onboarding', async ({ openApp }) => {
  const post = await createPost(await createUser());
  const page = await openApp({ path: `/p/${post.publicSlug}`, ...createClientAddressOptions() });

  await getButton(page, 'Sign in to help').click();
  await signInWithCode(page, createPhoneNumber());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Avi M.');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use my location').click();

  await expectPostAboveFeed(page, post);
});
