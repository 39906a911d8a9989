import { screen } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import { setAppState } from '../../support/appState';
import { createChatFixture } from '../../support/chat';
import { buildConversation, buildPost } from '../../support/factories';
import { pressAndFlush } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { flushUpdates, runAndFlush } from '../../support/timers';

const SUGGESTION_TITLE = 'Know when a neighbor answers';

function getUploadedTokens(api) {
  return getRequestBodies(api, 'patch', '/me').flatMap((body) => body.pushToken ?? []);
}

async function openInbox(pushOptions, appOptions) {
  const chat = createChatFixture();
  const pushService = createFakePushService(pushOptions);
  const app = await chat.openApp({ url: '/inbox', services: { pushService }, ...appOptions });
  return { ...app, chat, pushService };
}

describe('registration', () => {
  test('uploads the token at start when the permission is granted', async () => {
    const { api, pushService } = await openInbox({ initialStatus: 'granted' });

    expect(getUploadedTokens(api)).toEqual([pushService.token]);
  });

  test('does not prompt at start', async () => {
    const { api } = await openInbox({ initialStatus: 'undetermined', promptResult: 'granted' });

    expect(getUploadedTokens(api)).toEqual([]);
    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });

  test('uploads the token after the permission is granted in the system settings', async () => {
    const { api, pushService } = await openInbox();
    await setAppState('background');
    await pushService.register();

    await setAppState('active');

    expect(getUploadedTokens(api)).toEqual([pushService.token]);
  });

  test('registers on reconnect when no token was available offline', async () => {
    const { api, pushService, setOnline } = await openInbox(
      { initialStatus: 'unavailable' },
      { isOnline: false },
    );
    pushService.register = async () => ({ status: 'granted', token: pushService.token });

    await setOnline(true);
    await flushUpdates();

    expect(getUploadedTokens(api)).toEqual([pushService.token]);
  });
});

describe('the suggestion after an offer', () => {
  async function offerHelp({ isPushAvailable = true } = {}) {
    const post = buildPost();
    const app = await renderApp({
      url: `/posts/${post.id}`,
      services: { pushService: createFakePushService() },
      mockResponses(api) {
        api.onGet('/capabilities').reply(200, { isPushAvailable });
        api.onGet(`/posts/${post.id}`).reply(200, post);
        api.onPost(`/posts/${post.id}/offers`).reply(201, buildConversation());
      },
    });
    await flushUpdates();
    await pressAndFlush('Offer help');
    return app;
  }

  test('prompts and uploads the token when accepted', async () => {
    const { api, services } = await offerHelp();

    await pressAndFlush('Turn on notifications');

    expect(getUploadedTokens(api)).toEqual([services.pushService.token]);
  });

  test('is not repeated once dismissed', async () => {
    const app = await offerHelp();
    await pressAndFlush('Not now');
    app.unmount();

    await offerHelp();

    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });

  test('is not shown when the server sends no push', async () => {
    await offerHelp({ isPushAvailable: false });

    expect(screen.queryByText(SUGGESTION_TITLE)).toBeNull();
  });
});

describe('a notification', () => {
  test('opens its conversation when tapped', async () => {
    const { chat, pushService, getPathname } = await openInbox();

    await runAndFlush(() => pushService.triggerReceive({ path: chat.path, wasTapped: true }));

    expect(getPathname()).toBe(chat.path);
  });

  test('opens its conversation from a cold start', async () => {
    const chat = createChatFixture();
    const pushService = createFakePushService({ launchPath: chat.path });

    const app = await chat.openApp({ url: '/', services: { pushService } });

    expect(app.getPathname()).toBe(chat.path);
  });

  test.each(['https://example.org/posts/1', '/posts/new', undefined])(
    'does not open the path %s',
    async (path) => {
      const { pushService, getPathname } = await openInbox();

      await runAndFlush(() => pushService.triggerReceive({ path, wasTapped: true }));

      expect(getPathname()).toBe('/inbox');
    },
  );

  test('only updates the tab and app icon badges when it is not tapped', async () => {
    const { chat, pushService } = await openInbox();
    chat.server.unreadCount = 4;

    await runAndFlush(() => pushService.triggerReceive({ path: chat.path, wasTapped: false }));

    expect(screen.getByRole('tab', { name: 'Inbox, 4 unread' })).toBeSelected();
    expect(pushService.badgeCount).toBe(4);
  });
});
