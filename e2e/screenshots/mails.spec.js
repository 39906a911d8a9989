import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getServerOptions } from '../../scripts/server';
import { callApi, createNearbyUser, createPost, createUser } from '../support/api';
import {
  addEmailAddress,
  confirmEmailAddress,
  getNoonTimeZone,
  waitForMail,
} from '../support/mail';
import { defineScreenshots } from '../support/screenshots';

// The two homes are far enough apart that neither scenario receives the other's alert.
const CONTENT = {
  en: {
    homePoint: { lat: 32.33, lng: 34.857 },
    name: 'Avi M.',
    title: 'Two hands to carry a sofa',
  },
  he: { homePoint: { lat: 31.894, lng: 34.811 }, name: 'אבי מ.', title: 'עזרה בהעלאת ספה' },
};

/** Ages a conversation's messages past the reminder delay, and runs the periodic scan. */
function sendUnreadReminder(conversationId) {
  const script = `
from django.utils import timezone
from neighborly.alerts import reminders, tasks
from neighborly.chat.models import Message

messages = Message.objects.filter(conversation_id="${conversationId}")
messages.update(created_at=timezone.now() - reminders.REMINDER_DELAY)
tasks.enqueue_unread_reminders()
`;
  const options = getServerOptions({ DJANGO_SETTINGS_MODULE: 'dev.e2e_settings' });
  return promisify(execFile)('python', ['manage.py', 'shell', '--command', script], options);
}

defineScreenshots('mails', async ({ openApp, captureScreen, language }) => {
  const { homePoint, name, title } = CONTENT[language];
  const page = await openApp({ path: 'about:blank' });
  const user = await createUser({ homePoint });
  const nearbyUser = await createNearbyUser(user, name);
  await callApi(user, 'PATCH', '/me', { language, timeZone: getNoonTimeZone() });

  const { email, confirmationMail } = await addEmailAddress(user);
  await page.setContent(confirmationMail.html);
  await captureScreen(page, 'mail-confirmation');

  await confirmEmailAddress(confirmationMail);
  await callApi(user, 'PUT', '/me/alerts', {
    isEnabled: true,
    categories: ['moving'],
    radiusKm: 1,
  });
  await createPost(nearbyUser, { title });
  await page.setContent((await waitForMail(email, 2)).html);
  await captureScreen(page, 'mail-nearby-alert');

  const post = await createPost(user, { title });
  const conversation = await callApi(nearbyUser, 'POST', `/posts/${post.id}/offers`);
  await sendUnreadReminder(conversation.id);
  await page.setContent((await waitForMail(email, 3)).html);
  await captureScreen(page, 'mail-unread-reminder');
});
