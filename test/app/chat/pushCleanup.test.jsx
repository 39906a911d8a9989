import { createChatFixture } from '../../support/chat';
import { pressButton } from '../../support/interactions';
import { runAndFlush } from '../../support/timers';

async function openProfileWithNotification() {
  const chat = createChatFixture();
  chat.server.unreadCount = 1;
  const app = await chat.openApp({ url: '/profile' });
  const { pushService } = app.services;
  await runAndFlush(() => pushService.triggerReceive({ path: chat.path, wasTapped: false }));
  return { app, pushService };
}

test('clears the badge and the notifications at sign-out', async () => {
  const { pushService } = await openProfileWithNotification();

  await pressButton('Sign out');
  await pressButton('Sign out everywhere');

  expect(pushService).toMatchObject({ badgeCount: 0, receivedPushes: [] });
});

test('keeps the badge and the notifications when the app unmounts with a session', async () => {
  const { app, pushService } = await openProfileWithNotification();

  app.unmount();

  expect(pushService).toMatchObject({ badgeCount: 1, receivedPushes: [{ wasTapped: false }] });
});
