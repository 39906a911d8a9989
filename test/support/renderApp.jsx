import { act, renderRouter } from 'expo-router/testing-library';

import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { AppProviders } from '../../src/providers/AppProviders';
import { CREDENTIALS_KEY } from '../../src/session/sessionManager';
import { openUserStore } from '../../src/storage/userStore';
import { buildCurrentUser } from './factories';
import { createFakeDeviceServices } from './fakeServices';
import { createMockApi } from './mockApi';
import { advanceTime } from './timers';

export const SESSION_TOKEN = 'test-session-token';

async function storeSession(secureStore, user) {
  const userStore = await openUserStore(user.id);
  await userStore.setValue('currentUser', user);
  await secureStore.setItem(
    CREDENTIALS_KEY,
    JSON.stringify({ token: SESSION_TOKEN, userId: user.id }),
  );
}

/**
 * Starts the whole app at `url` with fake services and fake timers.
 * `mockResponses(api)` registers responses before the first request.
 * AsyncStorage is kept within a test, so a second call after `unmount()` is an app restart.
 */
export async function renderApp({
  url = '/',
  user = buildCurrentUser(),
  isSignedIn = true,
  isOnline = true,
  services: serviceOverrides,
  socketServer = createFakeSocketServer({ userId: user.id }),
  mockResponses,
} = {}) {
  const api = createMockApi(user);
  mockResponses?.(api);

  let connectivityListener;
  const services = {
    ...createFakeDeviceServices(),
    createSocket: socketServer.createSocket,
    subscribeToConnectivity(listener) {
      connectivityListener = listener;
      listener(isOnline);
      return () => {};
    },
    ...serviceOverrides,
  };
  if (isSignedIn) {
    await storeSession(services.secureStore, user);
  }

  const { getPathname, unmount } = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);

  return {
    api,
    services,
    socketServer,
    getPathname,
    unmount,
    setOnline: (nextIsOnline) => act(async () => connectivityListener(nextIsOnline)),
  };
}
