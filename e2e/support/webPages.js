import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { callApi, createPost, createUser } from './api';
import { addEmailAddress, findMailLink } from './mail';

// A named town, outside the feeds that other scenarios show around Tel Aviv.
export const HAIFA_POINT = { lat: 32.815, lng: 34.989 };
const POST_TITLES = { en: 'Two hands to carry a sofa upstairs', he: 'עזרה בהעלאת ספה לקומה שנייה' };

function openUrl(page, language, pathOrUrl) {
  const url = new URL(pathOrUrl, API_URL);
  url.searchParams.set('lang', language);
  return page.goto(url.href);
}

async function openPreview(page, language, changePost) {
  const author = await createUser({ homePoint: HAIFA_POINT });
  const post = await createPost(author, { title: POST_TITLES[language] });
  await changePost?.(author, `/posts/${post.id}`);
  await openUrl(page, language, post.shareUrl);
}

async function openMailLink(page, language, path) {
  const { confirmationMail } = await addEmailAddress(await createUser());
  await openUrl(page, language, findMailLink(confirmationMail, path));
}

async function submitMailLink(page, language, path) {
  await openMailLink(page, language, path);
  const loadPromise = page.waitForEvent('load');
  await page.getByRole('button').click();
  await loadPromise;
}

/** Maps each public page of the server to a function `(page, language)` that opens it. */
export const WEB_PAGE_OPENERS = {
  terms: (page, language) => openUrl(page, language, '/legal/terms'),
  privacy: (page, language) => openUrl(page, language, '/legal/privacy'),
  safety: (page, language) => openUrl(page, language, '/legal/safety'),
  'account-deletion': (page, language) => openUrl(page, language, '/legal/account-deletion'),
  'post-open': (page, language) => openPreview(page, language),
  'post-closed': (page, language) =>
    openPreview(page, language, (author, path) => callApi(author, 'POST', `${path}/close`)),
  'post-removed': (page, language) =>
    openPreview(page, language, (author, path) => callApi(author, 'DELETE', path)),
  'post-not-found': (page, language) => openUrl(page, language, '/p/unknown000'),
  'conversation-link': (page, language) => openUrl(page, language, `/c/${randomUUID()}`),
  'email-confirm': (page, language) => openMailLink(page, language, '/email/confirm'),
  'email-confirmed': (page, language) => submitMailLink(page, language, '/email/confirm'),
  'email-unsubscribe': (page, language) => openMailLink(page, language, '/email/unsubscribe'),
  'email-unsubscribed': (page, language) => submitMailLink(page, language, '/email/unsubscribe'),
  'email-link-invalid': (page, language) => openUrl(page, language, '/email/confirm?token=invalid'),
};
