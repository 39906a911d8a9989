import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { getCurrentUser } from '../../src/api/currentUser';
import { createQueryClient } from '../../src/api/queryClient';
import { createSessionManager, CREDENTIALS_KEY } from '../../src/session/sessionManager';
import { createPersistedMeta } from '../../src/storage/queryPersistence';
import { buildCurrentUser, buildError, buildUser } from '../support/factories';
import { createFakeSecureStore } from '../support/fakeServices';
import { createMockApi, getRequests } from '../support/mockApi';

const USER = buildCurrentUser();
const TOKEN = 'first-token';

let api;
let secureStore;

beforeEach(() => {
  jest.useFakeTimers();
  api = createMockApi(USER);
  secureStore = createFakeSecureStore();
});

/** Each call is an app start on the same device. */
async function startManager() {
  const queryClient = createQueryClient();
  const manager = createSessionManager({ secureStore, queryClient });
  await manager.restoreSession();
  return { ...manager, queryClient };
}

function signInAs(manager, user, token) {
  api.onPost('/auth/verify').reply(200, { token, user });
  return manager.signIn({ phone: USER.phoneE164, code: '481902' });
}

async function startSignedInManager() {
  const manager = await startManager();
  await signInAs(manager, USER, TOKEN);
  return manager;
}

function flushBackgroundWork() {
  return jest.advanceTimersByTimeAsync(5000);
}

async function signOutOffline(manager) {
  api.onPost('/auth/logout').networkError();
  await manager.signOut();
  await flushBackgroundWork();
  api.onPost('/auth/logout').reply(204);
  api.resetHistory();
}

function cacheQuery({ queryClient }, name, meta) {
  return queryClient.fetchQuery({ queryKey: [name], queryFn: () => 'cached', meta });
}

describe('sign-in and restart', () => {
  test('stores the token only in the secure store', async () => {
    await startSignedInManager();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(await secureStore.getItem(CREDENTIALS_KEY)).toContain(TOKEN);
    expect(JSON.stringify(storedEntries)).not.toContain(TOKEN);
  });

  test('restores the session', async () => {
    await startSignedInManager();

    expect((await startManager()).getSession()).toMatchObject({ token: TOKEN, user: USER });
  });

  test('restores only the queries that are marked as persisted', async () => {
    const manager = await startSignedInManager();
    await cacheQuery(manager, 'feed', createPersistedMeta());
    await cacheQuery(manager, 'search');
    await flushBackgroundWork();

    const { queryClient } = await startManager();

    expect(queryClient.getQueriesData({})).toEqual([[['feed'], 'cached']]);
  });

  test('does not resume a token that outlived an uninstall', async () => {
    await startSignedInManager();
    await AsyncStorage.clear();

    expect((await startManager()).getSession()).toBeNull();
  });
});

describe('sign-out', () => {
  test('revokes the token once', async () => {
    const manager = await startSignedInManager();

    await manager.signOut();
    await flushBackgroundWork();
    manager.retryPendingLogout();
    await flushBackgroundWork();

    expect(getRequests(api, 'post', '/auth/logout')).toMatchObject([
      { headers: { Authorization: `Token ${TOKEN}` } },
    ]);
  });

  test('erases stored values, including a cache write that was still pending', async () => {
    const manager = await startSignedInManager();
    await manager.getSession().userStore.setValue('draft', 'The gate code is 1234');
    await cacheQuery(manager, 'inbox', createPersistedMeta());

    await signOutOffline(manager);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('erases cached photos', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

    await signOutOffline(await startSignedInManager());

    expect(clearDiskCache).toHaveBeenCalled();
  });

  test('leaves nothing for the next user after an offline sign-out', async () => {
    const manager = await startSignedInManager();
    await manager.getSession().userStore.setValue('outbox', [{ text: 'On my way' }]);
    await cacheQuery(manager, 'inbox', createPersistedMeta());
    await signOutOffline(manager);

    await signInAs(manager, buildUser(), 'second-token');

    expect(manager.getSession().userStore.getValue('outbox')).toBeNull();
    expect(manager.queryClient.getQueriesData({})).toEqual([]);
  });

  test('discards a response that was cached between two sessions', async () => {
    const manager = await startSignedInManager();
    await manager.signOut();
    await cacheQuery(manager, 'emailAddress');

    await signInAs(manager, buildUser(), 'second-token');

    expect(manager.queryClient.getQueriesData({})).toEqual([]);
  });

  test('sends a pending logout before a new sign-in, also after a restart', async () => {
    await signOutOffline(await startSignedInManager());

    await signInAs(await startManager(), USER, 'second-token');

    expect(api.history.post.map(({ url }) => url)).toEqual(['/auth/logout', '/auth/verify']);
  });

  test('does not consume the code while the pending logout fails', async () => {
    const manager = await startSignedInManager();
    await signOutOffline(manager);
    api.onPost('/auth/logout').reply(503, buildError('service_unavailable'));

    await expect(signInAs(manager, USER, 'second-token')).rejects.toThrow();

    expect(getRequests(api, 'post', '/auth/verify')).toEqual([]);
  });

  test('treats a token that is already revoked as logged out', async () => {
    const manager = await startSignedInManager();
    await signOutOffline(manager);
    api.onPost('/auth/logout').reply(401, buildError('not_authenticated'));

    await signInAs(manager, USER, 'second-token');

    expect(manager.getSession().token).toBe('second-token');
  });

  test('ignores a late response that carries the previous user', async () => {
    const manager = await startSignedInManager();
    const nextUser = buildUser();
    await manager.signOut();
    await signInAs(manager, nextUser, 'second-token');

    await manager.setCurrentUser(USER);

    expect(manager.getSession().user).toEqual(nextUser);
  });

  test('deletes the credentials when the server rejects the token', async () => {
    await startSignedInManager();
    api.onGet('/me').reply(401, buildError('not_authenticated'));

    await expect(getCurrentUser()).rejects.toThrow();
    await flushBackgroundWork();

    expect(await secureStore.getItem(CREDENTIALS_KEY)).toBeNull();
  });
});
