import { randomInt } from 'node:crypto';

import { API_URL } from '../support/addresses';
import { createNearbyUser, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';

async function submitReport(page) {
  await page.getByRole('radio', { name: 'A scam, or asking for money' }).click();
  await page.getByLabel('What happened?').fill('Asked for a deposit');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeHidden();
}

async function applyDecision(adminPage, { reportedText, decision }) {
  await adminPage.goto(`${API_URL}/admin/moderation/report/`);
  await adminPage.getByLabel('Username').fill('operator');
  await adminPage.getByLabel('Password').fill('operator');
  await adminPage.getByRole('button', { name: 'Log in' }).click();

  await adminPage.getByRole('link', { name: reportedText }).click();
  await expect(adminPage.getByText('Asked for a deposit')).toBeVisible();
  await adminPage.getByRole('button', { name: decision }).click();
  await expect(adminPage.getByRole('heading', { name: `${decision}?` })).toBeVisible();
  await adminPage.getByRole('button', { name: decision }).click();
  await expect(adminPage.getByRole('table').last()).toContainText(reportedText);
}

test('a moderator removes a reported post', async ({ openApp, page: adminPage }) => {
  const author = await createUser();
  const post = await createPost(author, { title: `Send me ${randomInt(1_000_000)} shekels` });
  const page = await openApp({ user: await createNearbyUser(author), path: `/posts/${post.id}` });
  await page.getByRole('button', { name: 'Report' }).click();
  await submitReport(page);

  await applyDecision(adminPage, { reportedText: post.title, decision: 'Remove the post' });

  await page.goto('/');
  await expect(page.getByText('No requests nearby yet')).toBeVisible();
});

test('a moderator suspends a reported user', async ({ openApp, page: adminPage }) => {
  const reportedUser = await createUser({ displayName: `Fast Loans ${randomInt(1_000_000)}` });
  const page = await openApp({ user: await createUser(), path: `/users/${reportedUser.id}` });
  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Report this neighbor' }).click();
  await submitReport(page);

  await applyDecision(adminPage, {
    reportedText: reportedUser.displayName,
    decision: 'Suspend the user',
  });

  const suspendedPage = await openApp({ user: reportedUser });
  await expect(suspendedPage.getByLabel('Your phone number')).toBeVisible();
});
