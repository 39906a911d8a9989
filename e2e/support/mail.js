import { randomInt } from 'node:crypto';

import { callApi, listDevRecords } from './api';
import { expect } from './fixtures';

export function createEmailAddress() {
  return `dana${randomInt(1_000_000)}@example.com`;
}

/** Returns a time zone in which it is noon, because no alert is sent at night. */
export function getNoonTimeZone() {
  // The sign of an Etc zone is the reverse of its UTC offset.
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return hoursAfterNoon < 0 ? `Etc/GMT${hoursAfterNoon}` : `Etc/GMT+${hoursAfterNoon}`;
}

/** Waits until `email` has received `mailCount` mails, and returns the newest. */
export async function waitForMail(email, mailCount = 1) {
  await expect.poll(() => listDevRecords('mail', { to: email })).toHaveLength(mailCount);
  const [mail] = await listDevRecords('mail', { to: email });
  return mail;
}

export function findMailLink(mail, path) {
  return mail.text.match(/http\S+/g).find((url) => new URL(url).pathname === path);
}

/** Adds an unconfirmed address to `user`, and returns it with its confirmation mail. */
export async function addEmailAddress(user) {
  const email = createEmailAddress();
  await callApi(user, 'PUT', '/me/email', { email });
  return { email, confirmationMail: await waitForMail(email) };
}

export function confirmEmailAddress(confirmationMail) {
  return fetch(findMailLink(confirmationMail, '/email/confirm'), { method: 'POST' });
}
